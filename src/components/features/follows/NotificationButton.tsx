import { useTranslation } from 'react-i18next'
import { Button } from '@/components/primitives/Button'
import type { FocusProps } from '@/components/primitives/Focusable'
import { useFollow } from '@/hooks/useFollow'
import { useFollowMembership } from '@/hooks/useFollowMembership'
import type { Subject } from '@/lib/subjects'

type Props = FocusProps & { subject: Subject & { kind: 'channel' } }

/** Turns one channel's notifications on or off. Renders nothing unless the account follows it. */
export function NotificationButton({ subject, ...buttonProps }: Props) {
  const { t } = useTranslation()
  const follow = useFollow(subject)
  const mute = useFollowMembership({
    setName: 'mutedChannelIds',
    id: subject.id,
    getFailureTitle: () => t('follows.failure.notifications', { name: subject.name }),
  })
  if (!follow?.isFollowing || !mute) return null
  return (
    <Button
      {...buttonProps}
      label={t(mute.isMember ? 'follows.notificationsOff' : 'follows.notificationsOn')}
      icon={mute.isMember ? 'bell-off' : 'bell'}
      onPress={mute.toggleMembership}
    />
  )
}
