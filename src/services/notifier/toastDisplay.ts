import { showToast } from '@/stores/toastStore'
import type { NotificationDisplay } from './types'

/** A TV shows no system notifications, so there they are toasts, which need no permission. */
export const toastDisplay: NotificationDisplay = {
  requestPermission: () => Promise.resolve(true),
  show: (title, body, imageUrl) =>
    showToast({ icon: 'bell', title, body, imageUrl, isNotification: true }),
}
