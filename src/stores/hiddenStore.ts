import { getSubjectKey, hiddenSubjectsSchema, type Subject } from '@/lib/subjects'
import { createPersistedStore } from './persistedStore'

/** The channels and games that the active profile has hidden, newest first. */
export const useHiddenStore = createPersistedStore('hidden', hiddenSubjectsSchema)

export function setSubjectHidden(subject: Subject, isHidden: boolean): void {
  useHiddenStore.setState(({ subjects }) => {
    const others = subjects.filter((other) => getSubjectKey(other) !== getSubjectKey(subject))
    return { subjects: isHidden ? [subject, ...others] : others }
  })
}
