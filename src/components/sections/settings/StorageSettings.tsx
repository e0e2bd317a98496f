import { useMutation, useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { ActionRow } from '@/components/features/settings/ActionRow'
import { SettingsCard } from '@/components/features/settings/SettingsCard'
import { SettingsList } from '@/components/features/settings/SettingsList'
import { SettingsNote } from '@/components/features/settings/SettingsNote'
import { UsageBar } from '@/components/features/settings/UsageBar'
import { formatBytes } from '@/i18n/format'
import { DATA_BUDGET_BYTES, IMAGE_BUDGET_BYTES } from '@/lib/storageBudget'
import { cleanStorage, measureStorage, STORAGE_USAGE_KEY } from '@/maintenance/storageCleaning'
import { useServices } from '@/services/services'

export function StorageSettings() {
  const { t } = useTranslation()
  const services = useServices()
  const usage = useQuery({
    queryKey: STORAGE_USAGE_KEY,
    queryFn: () => measureStorage(services),
    networkMode: 'always',
    staleTime: 0,
  })
  const cleaning = useMutation({ mutationFn: () => cleanStorage(services), networkMode: 'always' })

  function getCleaningStatus(): string | undefined {
    if (cleaning.isPending) return t('settings.storage.cleaning')
    if (cleaning.isError) return t('settings.storage.cleanFailed')
    if (!cleaning.isSuccess) return undefined
    return cleaning.data > 0
      ? t('settings.storage.freed', { size: formatBytes(cleaning.data) })
      : t('settings.storage.nothingToClean')
  }

  const placeholder = t(usage.isError ? 'settings.storage.unknown' : 'settings.storage.measuring')
  return (
    <SettingsList>
      <SettingsCard title={t('settings.storage.title')}>
        <UsageBar
          label={t('settings.storage.images.label')}
          description={t('settings.storage.images.description')}
          usedBytes={usage.data?.imageBytes}
          budgetBytes={IMAGE_BUDGET_BYTES}
          placeholder={placeholder}
        />
        <UsageBar
          label={t('settings.storage.data.label')}
          description={t('settings.storage.data.description')}
          usedBytes={usage.data?.dataBytes}
          budgetBytes={DATA_BUDGET_BYTES}
          placeholder={placeholder}
        />
      </SettingsCard>
      <ActionRow
        label={t('settings.storage.clean.label')}
        description={t('settings.storage.clean.description')}
        icon="trash-2"
        status={getCleaningStatus()}
        isBusy={cleaning.isPending}
        hasFailed={cleaning.isError}
        onPress={() => cleaning.mutate()}
      />
      <SettingsNote text={t('settings.storage.note')} />
    </SettingsList>
  )
}
