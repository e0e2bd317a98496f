import * as v from 'valibot'
import type { Notification } from '@/api/schema.gen'
import { createPersistedStore } from './persistedStore'

/** The newest notification that the profile was shown. It is saved because an ack can be lost. */
export const useLastNotification = createPersistedStore(
  'lastNotification',
  v.object({ id: v.fallback(v.number(), 0), createdAt: v.fallback(v.number(), 0) }),
)

/** Returns those of `notifications` that were not shown before, and records them as shown. */
export function claimNewNotifications(notifications: Notification[]): Notification[] {
  const last = useLastNotification.getState()
  // Ids start again when the server's database is replaced, and then only createdAt tells.
  const newNotifications = notifications.filter(
    ({ id, createdAt }) => id > last.id || Date.parse(createdAt) > last.createdAt,
  )
  if (newNotifications.length > 0) {
    useLastNotification.setState({
      id: Math.max(...newNotifications.map(({ id }) => id)),
      createdAt: Math.max(...newNotifications.map(({ createdAt }) => Date.parse(createdAt))),
    })
  }
  return newNotifications
}
