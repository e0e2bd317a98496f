import { useTranslation } from 'react-i18next'
import { Button } from '@/components/primitives/Button'
import type { FocusProps } from '@/components/primitives/Focusable'
import { useFollow } from '@/hooks/useFollow'
import type { Subject } from '@/lib/subjects'
import { FilledHeart } from './FilledHeart'

type Props = FocusProps & { subject: Subject; variant?: 'outline' | 'ghost' }

/** Renders nothing when signed out. */
export function FollowButton({ subject, ...buttonProps }: Props) {
  const { t } = useTranslation()
  const follow = useFollow(subject)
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
