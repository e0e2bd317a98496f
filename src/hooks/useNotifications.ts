import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { getRetryDelay, hasErrorCode } from '@/api/client'
import { queryClient } from '@/api/queryClient'
import type { Registration } from '@/api/schema.gen'
import { formatNotifierEvent } from '@/i18n/notificationText'
import type { ProfileSettings } from '@/lib/settings'
import { useServices } from '@/services/services'
import { useSettings } from '@/stores/settingsStore'
import { getFollowsKey } from './useFollows'

const RETRY_DELAY_MS = 15_000

/** `off` means that every toggle is off, and `denied` that the device refuses notifications. */
type NotificationStatus = 'checking' | 'on' | 'off' | 'denied'

/** A mutation retries even after its component unmounts, so `signal` withdraws an outdated change. */
type RegistrationChange = { registration: Registration | null; signal: AbortSignal }

function selectRegistration({
  notifyLive,
  notifyGame,
  notifyTitle,
  pollMinutes,
}: ProfileSettings): Registration {
  return { notifyLive, notifyGame, notifyTitle, pollMinutes }
}

export function useNotificationStatus(): NotificationStatus {
  const { notifier } = useServices()
  const hasToggleOn = useSettings(
    (settings) => settings.notifyLive || settings.notifyGame || settings.notifyTitle,
  )
  const { data: isGranted, isPending } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifier.requestPermission,
    enabled: hasToggleOn,
    networkMode: 'always',
    // The viewer may be returning from the device's settings.
    refetchOnWindowFocus: 'always',
  })
  if (!hasToggleOn) return 'off'
  if (isPending) return 'checking'
  return isGranted ? 'on' : 'denied'
}

function useRegistration(accountId: string, status: NotificationStatus): void {
  const { notifier } = useServices()
  const settings = useSettings(useShallow(selectRegistration))
  const { mutate: saveRegistration } = useMutation({
    // Changes reach the server in order.
    scope: { id: 'registration' },
    async mutationFn({ registration, signal }: RegistrationChange) {
      if (!signal.aborted) await notifier.register(accountId, registration)
    },
    retry: (_failureCount, error) => !hasErrorCode(error, 'sign_in_expired'),
    retryDelay: (_failureCount, error) => getRetryDelay(error, RETRY_DELAY_MS),
  })

  const isChecking = status === 'checking'
  const registration = status === 'on' ? settings : null
  useEffect(() => {
    if (isChecking) return
    const controller = new AbortController()
    saveRegistration({ registration, signal: controller.signal })
    return () => controller.abort()
  }, [isChecking, registration, saveRegistration])
}

/** Keeps the server's registration equal to the account's settings, and shows its notifications. */
export function useNotifications(accountId: string): void {
  const { notifier } = useServices()
  const status = useNotificationStatus()
  useRegistration(accountId, status)
  useEffect(() => {
    if (status !== 'on') return
    return notifier.onEvent((event) => {
      const { title, body } = formatNotifierEvent(event)
      notifier.show(title, body, event.notifications[0].avatarUrl)
      if (!event.wasMissed)
        void queryClient.invalidateQueries(
          { queryKey: getFollowsKey(accountId), exact: true },
          { cancelRefetch: false },
        )
    })
  }, [notifier, accountId, status])
}
