import { useEffect } from 'react'
import { setToastPlacement, type ToastPlacement } from '@/stores/toastStore'

/** Applies `placement` while the caller is mounted and `isActive` is true. */
export function useToastPlacement(placement: ToastPlacement, isActive: boolean): void {
  useEffect(() => (isActive ? setToastPlacement(placement) : undefined), [placement, isActive])
}
