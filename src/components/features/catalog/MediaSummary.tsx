import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/primitives/Avatar'
import { Text } from '@/components/primitives/Text'
import { formatAge, formatUptime, formatViewerCount } from '@/i18n/format'
import { LANGUAGE_NAMES } from '@/i18n/languageNames'
import type { MediaItem } from '@/lib/catalogItem'
import { formatDuration, joinDetails } from '@/lib/format'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'
import { LiveTag } from './LiveTag'

type Props = { item: MediaItem }

/** An item's status, title and channel in large type. Its height does not depend on the title. */
export const MediaSummary = memo(function MediaSummary({ item }: Props) {
  useTranslation()
  const styles = useStyles()
  const isLive = item.kind === 'live'
  return (
    <View style={styles.summary}>
      <View style={[styles.line, styles.status]}>
        {isLive && <LiveTag />}
        <Text variant="figure" tone="muted">
          {isLive
            ? joinDetails(formatViewerCount(item.viewerCount), formatUptime(item.startedAt))
            : joinDetails(formatAge(item.createdAt), formatDuration(item.durationSec))}
        </Text>
      </View>
      <Text variant="display" role="heading" numberOfLines={2}>
        {item.title || item.displayName}
      </Text>
      <View style={styles.line}>
        <Avatar url={item.avatarUrl} size={36} />
        <View style={styles.channel}>
          <Text variant="bodyMedium" numberOfLines={1}>
            {item.displayName}
          </Text>
          {isLive && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {joinDetails(item.gameName, LANGUAGE_NAMES[item.language])}
            </Text>
          )}
        </View>
      </View>
    </View>
  )
})

const useStyles = createStyles({
  // The height fits a title of two lines.
  summary: { height: 154, gap: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  status: { height: 18 },
  channel: { flex: 1 },
})
