import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AccentDot } from '@/components/primitives/AccentDot'
import { Artwork } from '@/components/primitives/Artwork'
import { Focusable } from '@/components/primitives/Focusable'
import { FocusRing } from '@/components/primitives/FocusRing'
import { Text } from '@/components/primitives/Text'
import { formatUptime, formatViewerCount } from '@/i18n/format'
import type { LiveItem } from '@/lib/catalogItem'
import { joinDetails } from '@/lib/format'
import { createStyles } from '@/tokens/styles'
import { getCardSize } from './cardSizes'
import { getCardLabel, getCardText } from './cardText'

type Props = { stream: LiveItem; onPress: () => void; onLongPress: () => void }

/** A stream that has a row to itself, with its details beside the thumbnail. */
export function WideStreamCard({ stream, ...pressHandlers }: Props) {
  useTranslation()
  const styles = useStyles()
  const { width, artHeight } = getCardSize('live')
  return (
    <Focusable {...pressHandlers} variant="bare" label={getCardLabel(stream)} style={styles.card}>
      <FocusRing>
        <Artwork
          url={stream.thumbnailUrl}
          width={width}
          height={artHeight}
          fallbackIcon="video"
          isVolatile
        />
      </FocusRing>
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {getCardText(stream).title}
        </Text>
        {stream.gameName !== '' && (
          <Text tone="muted" numberOfLines={1}>
            {stream.gameName}
          </Text>
        )}
        <View style={styles.status}>
          <AccentDot />
          <Text variant="figure" tone="muted">
            {joinDetails(formatViewerCount(stream.viewerCount), formatUptime(stream.startedAt))}
          </Text>
        </View>
      </View>
    </Focusable>
  )
}

const useStyles = createStyles({
  card: { width: 760, flexDirection: 'row', alignItems: 'center', gap: 20 },
  text: { flex: 1, gap: 6 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
