import { onlineManager } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Layer } from '@/components/primitives/Layer'
import { Scrim } from '@/components/primitives/Scrim'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { useIsOnline } from '@/hooks/useIsOnline'
import { openHomeTab } from '@/navigation/actions'
import { useServices } from '@/services/services'
import { createHistoryAction, createRetryAction } from './commonActions'

type Props = {
  body?: string
  /** Lets a paused video show through. Cards and text would compete with the message. */
  isTranslucent?: boolean
}

/** Covers the screen while the device is offline. The screen keeps its scroll position and focus. */
export function OfflineLayer({ body, isTranslucent = false }: Props) {
  const { t } = useTranslation()
  const { connectivity } = useServices()
  if (useIsOnline()) return null

  async function checkConnection() {
    onlineManager.setOnline(await connectivity.checkIsOnline())
  }

  return (
    <Layer>
      <Scrim isOpaque={!isTranslucent}>
        <StatusMessage
          icon="wifi-off"
          title={t('common.noConnection.title')}
          body={body ?? t('common.noConnection.offlineBody')}
          actions={[
            createRetryAction(checkConnection),
            createHistoryAction(),
            {
              label: t('common.menu.settings'),
              icon: 'settings',
              onPress: () => openHomeTab('settings'),
            },
          ]}
        />
      </Scrim>
    </Layer>
  )
}
