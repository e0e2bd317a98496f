import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/primitives/Dialog'
import { closeFollowNotice, useFollowNoticeStore } from '@/stores/followNoticeStore'

const TWITCH_URL = 'https://www.twitch.tv'

export function FollowNotice() {
  const { t } = useTranslation()
  const target = useFollowNoticeStore((state) => state.target)
  if (!target) return null
  return (
    <Dialog
      label={t('common.menu.following')}
      title={t('follows.notice.title')}
      body={t(`follows.notice.${target.kind}Body`, { name: target.name })}
      qrCodeUrl={
        target.kind === 'channel' ? `${TWITCH_URL}/${encodeURIComponent(target.login)}` : undefined
      }
      actions={[{ label: t('follows.notice.confirm'), onPress: closeFollowNotice }]}
      onClose={closeFollowNotice}
    />
  )
}
