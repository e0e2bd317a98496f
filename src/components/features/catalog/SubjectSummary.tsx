import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/primitives/Text'
import type { ChannelItem, GameItem } from '@/lib/catalogItem'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'
import { CardArt } from './CardArt'
import { getCardSize } from './cardSizes'
import { getCardText } from './cardText'

const CARD_WIDTHS = { channel: 180, game: 105 }

type Props = { item: ChannelItem | GameItem }

/** A channel's or a game's artwork and name in large type. */
export function SubjectSummary({ item }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { title, details } = getCardText(item)
  return (
    <View style={styles.summary}>
      <CardArt item={item} size={getCardSize(item.kind, CARD_WIDTHS[item.kind])} />
      <View style={styles.text}>
        <Text variant="label" tone="muted">
          {t(`catalog.kinds.${item.kind}`)}
        </Text>
        <Text variant="display" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {details !== '' && (
          <Text tone="muted" numberOfLines={1}>
            {details}
          </Text>
        )}
      </View>
    </View>
  )
}

const useStyles = createStyles({
  summary: { width: 720, flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  text: { flex: 1, gap: spacing.sm },
})
