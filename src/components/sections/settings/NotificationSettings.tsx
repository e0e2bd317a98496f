import { useTranslation } from 'react-i18next'
import { PermissionBanner } from '@/components/features/follows/PermissionBanner'
import { SettingsList } from '@/components/features/settings/SettingsList'
import { SettingsNote } from '@/components/features/settings/SettingsNote'
import { StepperRow } from '@/components/primitives/StepperRow'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { useNotificationStatus } from '@/hooks/useNotifications'
import { useSettingControl } from '@/hooks/useSettingControl'
import { POLL_MINUTES } from '@/lib/settings'

export function NotificationSettings() {
  const { t } = useTranslation()
  const status = useNotificationStatus()
  return (
    <SettingsList>
      {status === 'denied' && <PermissionBanner />}
      <KindSwitch name="notifyLive" />
      <KindSwitch name="notifyGame" />
      <KindSwitch name="notifyTitle" />
      <StepperRow
        {...useSettingControl('pollMinutes')}
        label={t('notifications.settings.interval.label')}
        description={t('notifications.settings.interval.hint')}
        options={POLL_MINUTES}
        formatValue={(value) => t('notifications.settings.interval.value', { value })}
        requiresEditMode
      />
      <SettingsNote text={t('notifications.settings.note')} />
    </SettingsList>
  )
}

function KindSwitch({ name }: { name: 'notifyLive' | 'notifyGame' | 'notifyTitle' }) {
  const { t } = useTranslation()
  return (
    <SwitchRow
      {...useSettingControl(name)}
      label={t(`notifications.settings.${name}.label`)}
      description={t(`notifications.settings.${name}.hint`)}
    />
  )
}
