import type { Notification, Registration } from '@/api/schema.gen'

export type NotifierEvent = {
  /** One notification as it happens, or with `wasMissed` one for each channel, newest first. */
  notifications: [Notification, ...Notification[]]
  wasMissed: boolean
}

/** The part of a `Notifier` that differs between a TV and a phone. */
export type NotificationDisplay = {
  /** Resolves to whether `show` is allowed. It prompts the viewer at most once for each launch. */
  requestPermission: () => Promise<boolean>
  show: (title: string, body: string, imageUrl?: string) => void
}

export type Notifier = NotificationDisplay & {
  /** Makes the server poll the account's follows for this device, or with null stops it. */
  register: (accountId: string, registration: Registration | null) => Promise<void>
  /** Passes each event of the active account to `handler` once, until the returned function runs. */
  onEvent: (handler: (event: NotifierEvent) => void) => () => void
}
