import { useTranslation } from 'react-i18next'
import { getCardText } from '@/components/features/catalog/cardText'
import { Dialog } from '@/components/primitives/Dialog'
import type { HistoryEntry } from '@/lib/history'
import { clearHistory, deleteHistoryEntry } from '@/stores/historyStore'

type Props = {
  target: HistoryEntry | 'all'
  /** Null closes the dialog. */
  onTargetChange: (target: 'all' | null) => void
}

export function DeleteHistoryDialog({ target, onTargetChange }: Props) {
  const { t } = useTranslation()
  const closeDialog = () => onTargetChange(null)
  const cancelAction = { label: t('common.cancel'), onPress: closeDialog }

  function deleteTarget() {
    if (target === 'all') clearHistory()
    else deleteHistoryEntry(target)
    closeDialog()
  }

  // The keys return focus to Cancel when one question leads to the other.
  return target === 'all' ? (
    <Dialog
      key="all"
      label={t('common.menu.history')}
      title={t('history.deleteAllDialog.title')}
      body={t('history.deleteAllDialog.body')}
      actions={[
        cancelAction,
        { label: t('history.deleteAll'), icon: 'trash-2', onPress: deleteTarget },
      ]}
      onClose={closeDialog}
    />
  ) : (
    <Dialog
      key="entry"
      label={t('common.menu.history')}
      title={getCardText(target.item).title}
      body={t('history.entryDialogBody')}
      actions={[
        cancelAction,
        { label: t('history.delete'), icon: 'trash-2', onPress: deleteTarget },
        { label: t('history.deleteAll'), onPress: () => onTargetChange('all') },
      ]}
      onClose={closeDialog}
    />
  )
}
