import { useTranslation } from 'react-i18next'
import { Button } from '@/components/primitives/Button'
import type { FocusProps } from '@/components/primitives/Focusable'
import { useFollow } from '@/hooks/useFollow'
import type { Subject } from '@/lib/hiddenSubjects'
import { FilledHeart } from './FilledHeart'

type Props = FocusProps & { target: Subject; variant?: 'outline' | 'ghost' }

/** Renders nothing when signed out. */
export function FollowButton({ target, ...buttonProps }: Props) {
  const { t } = useTranslation()
  const follow = useFollow(target)
  if (!follow) return null
  return (
    <Button
      {...buttonProps}
      label={t(follow.isFollowing ? 'follows.following' : 'follows.follow')}
      icon={follow.isFollowing ? <FilledHeart /> : 'heart'}
      onPress={follow.toggleFollow}
    />
  )
}
