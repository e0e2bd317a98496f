import { create } from 'zustand'
import type { IconName } from '@/components/primitives/Icon'

/** More would outlast the shortest poll interval, and the queue would grow with each poll. */
const MAX_NOTIFICATION_COUNT = 20

type Toast = {
  title: string
  body?: string
  icon?: IconName
  imageUrl?: string
  /** A notification waits behind every other toast. */
  isNotification?: boolean
}

/** Toasts use the top right corner, unless a screen has a row or a single button there. */
export type ToastPlacement = 'corner' | 'belowRow' | 'besideButton'

type ToastState = { queue: Toast[]; placement: ToastPlacement }

/** The first toast of the queue is on screen. */
export const useToastStore = create<ToastState>(() => ({ queue: [], placement: 'corner' }))

/** Applies `placement` until the returned function is called. */
export function setToastPlacement(placement: ToastPlacement): () => void {
  useToastStore.setState({ placement })
  return () => {
    // The next screen can set its placement before the previous screen unmounts.
    const isCurrent = useToastStore.getState().placement === placement
    if (isCurrent) useToastStore.setState({ placement: 'corner' })
  }
}

export function showToast(toast: Toast): void {
  const { queue } = useToastStore.getState()
  if (queue.some(({ title, body }) => title === toast.title && body === toast.body)) return
  const toasts = [...queue, toast]
  const feedback = toasts.filter(({ isNotification }) => !isNotification)
  const notifications = toasts.filter(({ isNotification }) => isNotification)
  useToastStore.setState({ queue: [...feedback, ...notifications.slice(-MAX_NOTIFICATION_COUNT)] })
}

export function dismissToast(): void {
  useToastStore.setState(({ queue }) => ({ queue: queue.slice(1) }))
}

export function clearToasts(): void {
  useToastStore.setState({ queue: [] })
}
