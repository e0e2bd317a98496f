import { openNotificationSocket, saveRegistration } from '@/api/notifications'
import type { Notification } from '@/api/schema.gen'
import type { NetworkService } from '@/services/network/types'
import { useHiddenStore } from '@/stores/hiddenStore'
import { claimNewNotifications } from '@/stores/notificationStore'
import { useProfileStore } from '@/stores/profileStore'
import type { NotificationDisplay, Notifier } from './types'

/** A notification has its game's name, but not its id. */
function isVisible({ channelId, gameName }: Notification): boolean {
  const { subjects } = useHiddenStore.getState()
  return !subjects.some(({ kind, id, name }) =>
    kind === 'channel' ? id === channelId : name === gameName,
  )
}

/** Creates the `Notifier` whose events come from the server's notification socket. */
export function createServerNotifier(
  network: NetworkService,
  display: NotificationDisplay,
): Notifier {
  return {
    ...display,
    register: saveRegistration,
    onEvent(handler) {
      const { profileId } = useProfileStore.getState()
      return openNotificationSocket(network, profileId, (notifications, wasMissed) => {
        const [first, ...others] = claimNewNotifications(notifications).filter(isVisible)
        if (first) handler({ notifications: [first, ...others], wasMissed })
      })
    },
  }
}
