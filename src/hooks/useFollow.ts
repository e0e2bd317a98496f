import { useTranslation } from 'react-i18next'
import { queryClient } from '@/api/queryClient'
import type { Subject } from '@/lib/subjects'
import { showFollowNoticeOnce } from '@/stores/followNoticeStore'
import { useFollowMembership } from './useFollowMembership'
import { getFollowsKey } from './useFollows'
import { getLaterPagesKey } from './usePagedItems'

type Follow = { isFollowing: boolean; toggleFollow: () => void }

/** Returns null when signed out. The caller may unmount as soon as it has called `toggleFollow`. */
export function useFollow(subject: Subject): Follow | null {
  const { t } = useTranslation()
  const membership = useFollowMembership({
    setName: subject.kind === 'channel' ? 'channelIds' : 'gameIds',
    id: subject.id,
    getFailureTitle: (isFollowing) =>
      t(`follows.failure.${isFollowing ? 'follow' : 'unfollow'}`, { name: subject.name }),
    onSaved(accountId) {
      const queryKey = getFollowsKey(accountId)
      void queryClient.invalidateQueries({ queryKey })
      void queryClient.invalidateQueries({ queryKey: getLaterPagesKey(queryKey) })
      showFollowNoticeOnce(subject)
    },
  })
  return (
    membership && { isFollowing: membership.isMember, toggleFollow: membership.toggleMembership }
  )
}
