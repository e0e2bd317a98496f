import type { NetworkService } from '@/services/network/types'
import { openEventSocket } from './eventSocket'
import type {
  Notification,
  NotificationClientEvent,
  NotificationServerEvent,
  Registration,
} from './schema.gen'
import { getAccessToken, recordTokenRefusal, sendAccountRequest } from './session'

/** A null `registration` deletes this device's registration. */
export function saveRegistration(
  accountId: string,
  registration: Registration | null,
): Promise<void> {
  const config = registration ? { method: 'PUT', data: registration } : { method: 'DELETE' }
  return sendAccountRequest(accountId, '/notifications/registration', config)
}

/** Delivers each notification at least once. The returned function closes the socket. */
export function openNotificationSocket(
  network: NetworkService,
  accountId: string,
  onNotifications: (notifications: Notification[], wasMissed: boolean) => void,
): () => void {
  const socket = openEventSocket<NotificationClientEvent, NotificationServerEvent>({
    network,
    path: '/notifications',
    // If no token is available, the server closes the socket and the next connection tries again.
    onOpen: () => void Promise.allSettled([sendToken()]),
    onEvents: (events) => events.forEach(handleEvent),
  })

  async function sendToken() {
    socket.send({ type: 'authenticate', accessToken: await getAccessToken(accountId) })
  }

  function handleEvent(event: NotificationServerEvent) {
    if (event.type === 'summary') {
      onNotifications(event.notifications, true)
      socket.send({ type: 'ack', id: event.id })
    } else if (event.type === 'notification') {
      onNotifications([event.notification], false)
      socket.send({ type: 'ack', id: event.notification.id })
    } else if (event.type === 'error') {
      recordTokenRefusal(accountId, event.code)
    }
  }

  return socket.close
}
