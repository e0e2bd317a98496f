import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getCardText } from '@/components/features/catalog/cardText'
import { Focusable } from '@/components/primitives/Focusable'
import { Icon } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { useOpenHistoryEntry } from '@/hooks/useOpenHistoryEntry'
import { i18n } from '@/i18n'
import { formatAge } from '@/i18n/format'
import { formatDuration, joinDetails } from '@/lib/format'
import { isResumable, MAX_ENTRIES_PER_KIND, type HistoryEntry } from '@/lib/history'
import { useServices } from '@/services/services'
import { deleteHistoryEntry } from '@/stores/historyStore'
import { createStyles, useScale } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'
import { HistoryThumbnail } from './HistoryThumbnail'

export const HISTORY_ROW_HEIGHT = 92

/** Separates the list indexes of the two columns, so that focus stays in its own after a deletion. */
const DELETE_COLUMN_OFFSET = 2 * MAX_ENTRIES_PER_KIND

type Props = {
  entry: HistoryEntry
  index: number
  onFocus: (entry: HistoryEntry) => void
  onLongPress: (entry: HistoryEntry) => void
}

function formatPosition(entry: HistoryEntry): string {
  const position = formatDuration(entry.positionSec)
  if (entry.durationSec === null) return i18n.t('history.livePosition', { position })
  return isResumable(entry)
    ? i18n.t('history.position', { position, duration: formatDuration(entry.durationSec) })
    : i18n.t('history.watched')
}

export const HistoryRow = memo(function HistoryRow({ entry, index, onFocus, onLongPress }: Props) {
  const { t } = useTranslation()
  const { ScrollSnapItem } = useServices().remote
  const styles = useStyles()
  const scale = useScale()
  const { isOpening, openEntry, cancelOpening } = useOpenHistoryEntry(entry)
  const { item } = entry
  const { title } = getCardText(item)
  const details = joinDetails(
    item.displayName,
    item.kind !== 'vod' && item.gameName,
    formatAge(entry.watchedAt),
  )
  const position = formatPosition(entry)
  return (
    <ScrollSnapItem offset={HISTORY_ROW_HEIGHT * scale} style={styles.row}>
      <Focusable
        label={joinDetails(title, details, position)}
        aria-busy={isOpening}
        listIndex={index}
        focusPriority={index === 0 ? 'default' : undefined}
        onFocus={() => onFocus(entry)}
        onBlur={cancelOpening}
        onPress={openEntry}
        onLongPress={() => onLongPress(entry)}
        style={styles.entry}
      >
        <HistoryThumbnail item={item} />
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {details}
          </Text>
        </View>
        <Text variant="figure">{isOpening ? t('history.opening') : position}</Text>
      </Focusable>
      <Focusable
        label={t('history.deleteEntry', { title })}
        listIndex={DELETE_COLUMN_OFFSET + index}
        onFocus={() => onFocus(entry)}
        onPress={() => deleteHistoryEntry(entry)}
        style={styles.deleteButton}
      >
        <Icon name="trash-2" tone="subtle" />
      </Focusable>
    </ScrollSnapItem>
  )
})

const useStyles = createStyles({
  row: { height: HISTORY_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 10 },
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xs },
  deleteButton: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
})
