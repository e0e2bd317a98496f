import { includesSubject, type Subject } from '@/lib/hiddenSubjects'
import { useHiddenStore } from '@/stores/hiddenStore'

export function useIsHidden(subject: Subject): boolean {
  return useHiddenStore((state) => includesSubject(state.subjects, subject))
}
