import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/primitives/Dialog'
import { Text } from '@/components/primitives/Text'
import { useUpdateInfo } from '@/stores/updateStore'

type Props = { onClose: () => void }

export function UpdateInstructions({ onClose }: Props) {
  const { t } = useTranslation()
  const { latestVersion, downloadUrl } = useUpdateInfo()
  return (
    <Dialog
      label={t('settings.about.version', { version: latestVersion })}
      title={t('settings.update.howTo')}
      body={t(downloadUrl ? 'settings.update.scanCode' : 'settings.update.openStore')}
      qrCodeUrl={downloadUrl || undefined}
      actions={[{ label: t('common.close'), onPress: onClose }]}
      onClose={onClose}
    >
      {downloadUrl ? (
        <Text variant="figure" numberOfLines={3}>
          {downloadUrl}
        </Text>
      ) : null}
    </Dialog>
  )
}
