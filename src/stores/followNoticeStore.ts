import * as v from 'valibot'
import { create } from 'zustand'
import type { Subject } from '@/lib/hiddenSubjects'
import { createPersistedStore } from './persistedStore'

export const useFollowNoticeRecord = createPersistedStore(
  'followNotice',
  v.object({ wasShown: v.fallback(v.boolean(), false) }),
)

/** `target` is the subject of the open notice. */
export const useFollowNoticeStore = create<{ target: Subject | null }>(() => ({
  target: null,
}))

/** Explains, once for each profile, that a follow in Tallylight does not reach Twitch. */
export function showFollowNoticeOnce(target: Subject): void {
  if (useFollowNoticeRecord.getState().wasShown) return
  useFollowNoticeRecord.setState({ wasShown: true })
  useFollowNoticeStore.setState({ target })
}

export function closeFollowNotice(): void {
  useFollowNoticeStore.setState({ target: null })
}
