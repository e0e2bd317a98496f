import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { DeleteHistoryDialog } from '@/components/features/history/DeleteHistoryDialog'
import { Button } from '@/components/primitives/Button'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { TabBar } from '@/components/primitives/TabBar'
import { HistoryList } from '@/components/sections/history/HistoryList'
import { TabLayout } from '@/components/sections/home/TabLayout'
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible'
import { useToastPlacement } from '@/hooks/useToastPlacement'
import { HISTORY_KINDS, type HistoryEntry } from '@/lib/history'
import { openHomeTab } from '@/navigation/actions'
import { getLastWatchedKind, useHasHistory, useHistoryEntries } from '@/stores/historyStore'
import { createStyles } from '@/tokens/styles'
import { colors, layout, spacing } from '@/tokens/theme'

const EMPTY_STATE_ICONS = { live: 'radio', vod: 'video', clip: 'film' } as const

export function HistoryTab() {
  const { t } = useTranslation()
  const styles = useStyles()
  const [kind, setKind] = useState(getLastWatchedKind)
  const [deletionTarget, setDeletionTarget] = useState<HistoryEntry | 'all' | null>(null)
  const entries = useHistoryEntries(kind)
  const hasHistory = useHasHistory()
  const isDeleteAllVisible = useIsScreenVisible() && hasHistory
  useToastPlacement('besideButton', isDeleteAllVisible)

  return (
    <TabLayout title={t('common.menu.history')}>
      <View style={styles.content}>
        <View style={styles.toolbar}>
          <View style={styles.tabs}>
            <TabBar
              tabs={HISTORY_KINDS.map((id) => ({ id, label: t(`history.tabs.${id}`) }))}
              selectedId={kind}
              onSelect={setKind}
            />
          </View>
          {hasHistory && (
            <View style={styles.deleteAll}>
              <Button
                label={t('history.deleteAll')}
                icon="trash-2"
                onPress={() => setDeletionTarget('all')}
              />
            </View>
          )}
        </View>
        {entries.length > 0 ? (
          <HistoryList key={kind} entries={entries} onEntryLongPress={setDeletionTarget} />
        ) : (
          <StatusMessage
            icon={EMPTY_STATE_ICONS[kind]}
            title={t(`history.empty.${kind}.title`)}
            body={t(`history.empty.${kind}.body`)}
            actions={[
              {
                label: t('history.empty.action'),
                icon: 'radio',
                onPress: () => openHomeTab('live'),
              },
            ]}
          />
        )}
      </View>
      {deletionTarget && (
        <DeleteHistoryDialog target={deletionTarget} onTargetChange={setDeletionTarget} />
      )}
    </TabLayout>
  )
}

const useStyles = createStyles({
  content: { flex: 1, marginLeft: layout.focusInset, marginRight: layout.overscanX },
  toolbar: { height: 45, flexDirection: 'row', marginTop: spacing.sm + 2 },
  tabs: { flex: 1, justifyContent: 'flex-end' },
  deleteAll: { borderBottomWidth: 1, borderColor: colors.hairline },
})
