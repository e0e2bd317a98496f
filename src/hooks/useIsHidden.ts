import { includesSubject, type Subject } from '@/lib/subjects'
import { useHiddenStore } from '@/stores/hiddenStore'

export function useIsHidden(subject: Subject): boolean {
  return useHiddenStore((state) => includesSubject(state.subjects, subject))
}
