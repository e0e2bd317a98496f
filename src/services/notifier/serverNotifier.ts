import { openNotificationSocket, saveRegistration } from '@/api/notifications'
import type { Notification } from '@/api/schema.gen'
import { includesSubject } from '@/lib/hiddenSubjects'
import type { NetworkService } from '@/services/network/types'
import { useHiddenStore } from '@/stores/hiddenStore'
import { claimNewNotifications } from '@/stores/notificationStore'
import { useProfileStore } from '@/stores/profileStore'
import type { NotificationDisplay, Notifier } from './types'

function isChannelVisible({ channelId }: Notification): boolean {
  return !includesSubject(useHiddenStore.getState().subjects, { kind: 'channel', id: channelId })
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
        const [first, ...others] = claimNewNotifications(notifications).filter(isChannelVisible)
        if (first) handler({ notifications: [first, ...others], wasMissed })
      })
    },
  }
}
