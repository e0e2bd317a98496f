import { useTranslation } from 'react-i18next'
import { formatQuality } from '@/components/features/player/optionText'
import { SettingsHeading } from '@/components/features/settings/SettingsHeading'
import { SettingsList } from '@/components/features/settings/SettingsList'
import { StepperRow } from '@/components/primitives/StepperRow'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { useSettingControl } from '@/hooks/useSettingControl'
import { PIP_CORNERS, PIP_SIZES_PCT, PLAYER_MODES, QUALITIES } from '@/lib/settings'

export function PlayerSettings() {
  const { t } = useTranslation()
  return (
    <SettingsList>
      <StepperRow
        {...useSettingControl('defaultQuality')}
        label={t('settings.quality.label')}
        description={t('settings.quality.description')}
        options={QUALITIES}
        formatValue={formatQuality}
        requiresEditMode
      />
      <SwitchRow
        {...useSettingControl('lowLatency')}
        label={t('settings.lowLatency.label')}
        description={t('settings.lowLatency.description')}
      />
      <StepperRow
        {...useSettingControl('defaultMode')}
        label={t('settings.mode.label')}
        description={t('settings.mode.description')}
        options={PLAYER_MODES}
        formatValue={(mode) => t(`settings.modes.${mode}`)}
        requiresEditMode
      />
      <SwitchRow
        {...useSettingControl('showPreviews')}
        label={t('settings.previews.label')}
        description={t('settings.previews.description')}
      />
      <SettingsHeading title={t('settings.modes.pip')} />
      <StepperRow
        {...useSettingControl('pipCorner')}
        label={t('settings.pipCorner.label')}
        description={t('settings.pipCorner.description')}
        options={PIP_CORNERS}
        formatValue={(corner) => t(`settings.corners.${corner}`)}
        requiresEditMode
      />
      <StepperRow
        {...useSettingControl('pipSizePct')}
        label={t('settings.pipSize.label')}
        description={t('settings.pipSize.description')}
        options={PIP_SIZES_PCT}
        formatValue={(value) => t('settings.percent', { value })}
        requiresEditMode
      />
    </SettingsList>
  )
}
