import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/primitives/Dialog'
import { closeFollowNotice, useFollowNoticeStore } from '@/stores/followNoticeStore'

const TWITCH_URL = 'https://www.twitch.tv'

export function FollowNotice() {
  const { t } = useTranslation()
  const subject = useFollowNoticeStore((state) => state.subject)
  if (!subject) return null
  return (
    <Dialog
      label={t('common.menu.following')}
      title={t('follows.notice.title')}
      body={t(`follows.notice.${subject.kind}Body`, { name: subject.name })}
      qrCodeUrl={
        subject.kind === 'channel'
          ? `${TWITCH_URL}/${encodeURIComponent(subject.login)}`
          : undefined
      }
      actions={[{ label: t('follows.notice.confirm'), onPress: closeFollowNotice }]}
      onClose={closeFollowNotice}
    />
  )
}
