import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useLayoutEffect, useState } from 'react'
import { queryClient } from '@/api/queryClient'
import { AccountSession } from '@/components/features/accounts/AccountSession'
import { ErrorBoundary } from '@/components/features/status/ErrorBoundary'
import { Frame } from '@/components/primitives/Frame'
import { LayerHost } from '@/components/primitives/LayerHost'
import { ToastHost } from '@/components/sections/ToastHost'
import { applyLanguage } from '@/i18n'
import { initializeApp } from '@/initializeApp'
import { startMaintenance } from '@/maintenance/schedule'
import { RootNavigator } from '@/navigation/RootNavigator'
import { ServicesContext, type Services } from '@/services/services'
import { useGlobalSettings } from '@/stores/settingsStore'

type Props = { services: Services }

export function App({ services }: Props) {
  const [isReady, setIsReady] = useState(false)
  useEffect(() => {
    void initializeApp(services).finally(() => setIsReady(true))
  }, [services])
  useEffect(() => (isReady ? startMaintenance(services) : undefined), [isReady, services])

  const language = useGlobalSettings((settings) => settings.language)
  useLayoutEffect(
    () => applyLanguage(language, services.getDeviceLanguages()),
    [language, services],
  )

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <Frame>
          {isReady && (
            <ErrorBoundary>
              <RootNavigator />
              <AccountSession />
              <LayerHost />
              <ToastHost />
            </ErrorBoundary>
          )}
        </Frame>
      </QueryClientProvider>
    </ServicesContext>
  )
}
