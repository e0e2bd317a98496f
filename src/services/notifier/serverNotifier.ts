import { openNotificationSocket, saveRegistration } from '@/api/notifications'
import type { NetworkService } from '@/services/network/types'
import { claimNewNotifications } from '@/stores/notificationStore'
import { useProfileStore } from '@/stores/profileStore'
import type { NotificationDisplay, Notifier } from './types'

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
        const [first, ...others] = claimNewNotifications(notifications)
        if (first) handler({ notifications: [first, ...others], wasMissed })
      })
    },
  }
}
