import { createContext, memo, use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/primitives/Avatar'
import { Focusable } from '@/components/primitives/Focusable'
import { Text } from '@/components/primitives/Text'
import type { CatalogItem } from '@/lib/catalogItem'
import type { FocusPriority } from '@/lib/FocusTracker'
import { createStyles, useScale } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'
import { CardArt } from './CardArt'
import { CardFocusReporter } from './CardFocusReporter'
import { CARD_TEXT_GAP, getCardSize } from './cardSizes'
import { getCardLabel, getCardText } from './cardText'

export const CARD_GAP = spacing.lg

/** True where every card belongs to one channel, so that none repeats its name and avatar. */
export const IsChannelScreenContext = createContext(false)

type Props = {
  item: CatalogItem
  index: number
  width?: number
  focusPriority?: FocusPriority
  onFocus: (item: CatalogItem) => void
  onPress: (item: CatalogItem) => void
  onLongPress?: (item: CatalogItem) => void
}

export const CatalogCard = memo(function CatalogCard({
  item,
  index,
  width,
  focusPriority,
  onFocus,
  onPress,
  onLongPress,
}: Props) {
  useTranslation()
  const styles = useStyles()
  const scale = useScale()
  const size = getCardSize(item.kind, width)
  const omitsChannel = use(IsChannelScreenContext)
  const { title, details } = getCardText(item, omitsChannel)
  const align = item.kind === 'channel' ? 'center' : 'left'
  return (
    <Focusable
      variant="bare"
      label={getCardLabel(item)}
      listIndex={index}
      focusPriority={focusPriority}
      onFocus={() => onFocus(item)}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={{ width: size.width * scale, height: size.height * scale }}
    >
      <CardFocusReporter item={item} />
      <CardArt item={item} size={size} />
      <View style={styles.footer}>
        {!omitsChannel && (item.kind === 'live' || item.kind === 'vod') && (
          <Avatar url={item.avatarUrl} size={28} />
        )}
        <View style={styles.text}>
          <Text variant="bodyMedium" align={align} numberOfLines={1}>
            {title}
          </Text>
          {details !== '' && (
            <Text variant="caption" tone="muted" align={align} numberOfLines={1}>
              {details}
            </Text>
          )}
        </View>
      </View>
    </Focusable>
  )
})

const useStyles = createStyles({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: CARD_TEXT_GAP },
  text: { flex: 1 },
})
