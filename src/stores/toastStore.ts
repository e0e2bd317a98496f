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

type ToastState = { queue: Toast[]; isLowered: boolean; isInset: boolean }

/** The first toast of the queue is on screen. */
export const useToastStore = create<ToastState>(() => ({
  queue: [],
  isLowered: false,
  isInset: false,
}))

/** Moves toasts below a row of buttons in their corner, until the returned function is called. */
export function lowerToasts(): () => void {
  useToastStore.setState({ isLowered: true })
  return () => useToastStore.setState({ isLowered: false })
}

/** Moves toasts to the left of one button in their corner, until the returned function is called. */
export function insetToasts(): () => void {
  useToastStore.setState({ isInset: true })
  return () => useToastStore.setState({ isInset: false })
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
