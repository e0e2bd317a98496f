import * as v from 'valibot'
import { create } from 'zustand'
import type { Subject } from '@/lib/subjects'
import { createPersistedStore } from './persistedStore'

export const useFollowNoticeRecord = createPersistedStore(
  'followNotice',
  v.object({ wasShown: v.fallback(v.boolean(), false) }),
)

/** `subject` is null while the notice is closed. */
export const useFollowNoticeStore = create<{ subject: Subject | null }>(() => ({
  subject: null,
}))

/** Explains, once for each profile, that a follow in Tallylight does not reach Twitch. */
export function showFollowNoticeOnce(subject: Subject): void {
  if (useFollowNoticeRecord.getState().wasShown) return
  useFollowNoticeRecord.setState({ wasShown: true })
  useFollowNoticeStore.setState({ subject })
}

export function closeFollowNotice(): void {
  useFollowNoticeStore.setState({ subject: null })
}
