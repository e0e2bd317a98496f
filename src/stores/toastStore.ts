import { create } from 'zustand'
import type { IconName } from '@/components/primitives/Icon'

export type Toast = { title: string; body?: string; icon?: IconName; imageUrl?: string }

type ToastState = { queue: Toast[]; isLowered: boolean }

/** The first toast of the queue is on screen. */
export const useToastStore = create<ToastState>(() => ({ queue: [], isLowered: false }))

/** Moves toasts below a row of buttons in their corner, until the returned function is called. */
export function lowerToasts(): () => void {
  useToastStore.setState({ isLowered: true })
  return () => useToastStore.setState({ isLowered: false })
}

export function showToast(toast: Toast): void {
  const { queue } = useToastStore.getState()
  const isQueued = queue.some(({ title, body }) => title === toast.title && body === toast.body)
  if (!isQueued) useToastStore.setState({ queue: [...queue, toast] })
}

export function dismissToast(): void {
  useToastStore.setState(({ queue }) => ({ queue: queue.slice(1) }))
}

export function clearToasts(): void {
  useToastStore.setState({ queue: [] })
}
