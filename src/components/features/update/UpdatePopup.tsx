import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/primitives/Dialog'
import { useAvailableVersion } from '@/hooks/useAvailableVersion'
import { useServices } from '@/services/services'
import { dismissUpdate, useUpdateInfo } from '@/stores/updateStore'
import { UpdateInstructions } from './UpdateInstructions'

/** Announces each new version once. While another screen covers its own, it waits. */
export function UpdatePopup() {
  const { t } = useTranslation()
  const { appVersion } = useServices()
  const version = useAvailableVersion()
  const { releaseNotes, dismissed } = useUpdateInfo()
  const [showsInstructions, setShowsInstructions] = useState(false)

  function openInstructions() {
    dismissUpdate()
    setShowsInstructions(true)
  }

  if (showsInstructions) return <UpdateInstructions onClose={() => setShowsInstructions(false)} />
  if (version === null || dismissed) return null
  return (
    <Dialog
      label={t('settings.update.label')}
      title={t('settings.update.available', { version })}
      body={`${releaseNotes} ${t('settings.update.installed', { version: appVersion })}`.trim()}
      actions={[
        { label: t('settings.update.howTo'), icon: 'download', onPress: openInstructions },
        { label: t('settings.update.later'), onPress: dismissUpdate },
      ]}
      onClose={dismissUpdate}
    />
  )
}
