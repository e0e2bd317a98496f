import { useCallback, useEffect, useRef } from 'react'
import { FlatList } from 'react-native'
import { HISTORY_ROW_HEIGHT, HistoryRow } from '@/components/features/history/HistoryRow'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { LIST_PROPS } from '@/components/primitives/listProps'
import { getItemKey } from '@/lib/catalogItem'
import type { HistoryEntry } from '@/lib/history'
import { createStyles, useScale } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'

const VISIBLE_ROW_COUNT = 5

type Props = {
  entries: HistoryEntry[]
  /** Must keep its identity between renders, or every row renders again. */
  onEntryLongPress: (entry: HistoryEntry) => void
}

const getEntryKey = (entry: HistoryEntry) => getItemKey(entry.item)

export function HistoryList({ entries, onEntryLongPress }: Props) {
  const styles = useStyles()
  const rowHeight = HISTORY_ROW_HEIGHT * useScale()
  const listRef = useRef<FlatList<HistoryEntry>>(null)
  const focusedKeyRef = useRef('')
  const recordFocus = useCallback((entry: HistoryEntry) => {
    focusedKeyRef.current = getEntryKey(entry)
  }, [])

  // An entry that was just watched moves to the top, and keeps its focus.
  useEffect(() => {
    const index = entries.findIndex((entry) => getEntryKey(entry) === focusedKeyRef.current)
    if (index === -1) return
    listRef.current?.scrollToOffset({ offset: Math.max(0, index - 1) * rowHeight, animated: false })
  }, [entries, rowHeight])

  return (
    <FocusGroup trap={['down', 'right']} style={styles.group}>
      <FlatList
        {...LIST_PROPS.vertical}
        ref={listRef}
        data={entries}
        renderItem={({ item, index }) => (
          <HistoryRow
            entry={item}
            index={index}
            onFocus={recordFocus}
            onLongPress={onEntryLongPress}
          />
        )}
        keyExtractor={getEntryKey}
        getItemLayout={(_entries, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        initialNumToRender={VISIBLE_ROW_COUNT}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
    </FocusGroup>
  )
}

const useStyles = createStyles({
  group: { flex: 1, marginTop: spacing.sm + 2 },
  content: { paddingBottom: layout.overscanY },
})
