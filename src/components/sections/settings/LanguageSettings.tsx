import { useTranslation } from 'react-i18next'
import { Checkbox } from '@/components/features/settings/Checkbox'
import { SettingsHeading } from '@/components/features/settings/SettingsHeading'
import { SettingsList } from '@/components/features/settings/SettingsList'
import { Focusable } from '@/components/primitives/Focusable'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { OptionRow } from '@/components/primitives/OptionRow'
import { StepperRow } from '@/components/primitives/StepperRow'
import { Text } from '@/components/primitives/Text'
import { useSettingControl } from '@/hooks/useSettingControl'
import { LANGUAGE_NAMES } from '@/i18n/languageNames'
import { LANGUAGE_SETTINGS } from '@/lib/settings'
import { updateGlobalSettings, useGlobalSettings } from '@/stores/settingsStore'
import { createStyles } from '@/tokens/styles'
import { spacing } from '@/tokens/theme'

export function LanguageSettings() {
  const { t } = useTranslation()
  const styles = useStyles()
  const appLanguage = useGlobalSettings((settings) => settings.language)
  const { value: selectedCodes, onChange: setSelectedCodes } = useSettingControl('streamLanguages')

  function toggleCode(code: string) {
    setSelectedCodes(
      selectedCodes.includes(code)
        ? selectedCodes.filter((selectedCode) => selectedCode !== code)
        : [...selectedCodes, code],
    )
  }

  return (
    <SettingsList>
      <StepperRow
        label={t('settings.appLanguage.label')}
        description={t('settings.appLanguage.description')}
        options={LANGUAGE_SETTINGS}
        value={appLanguage}
        formatValue={(code) => LANGUAGE_NAMES[code] ?? t('settings.appLanguage.device')}
        onChange={(language) => updateGlobalSettings({ language })}
        requiresEditMode
      />
      <SettingsHeading title={t('settings.streamLanguages.title')} />
      <OptionRow
        role="checkbox"
        aria-checked={selectedCodes.length === 0}
        label={t('settings.streamLanguages.all')}
        description={t('settings.streamLanguages.description')}
        onPress={() => setSelectedCodes([])}
      >
        <Checkbox isChecked={selectedCodes.length === 0} />
      </OptionRow>
      <FocusGroup trap={['right']} style={styles.grid}>
        {Object.entries(LANGUAGE_NAMES).map(([code, name]) => (
          <Focusable
            key={code}
            role="checkbox"
            aria-checked={selectedCodes.includes(code)}
            label={name}
            onPress={() => toggleCode(code)}
            style={styles.cell}
          >
            <Checkbox isChecked={selectedCodes.includes(code)} />
            <Text numberOfLines={1}>{name}</Text>
          </Focusable>
        ))}
      </FocusGroup>
    </SettingsList>
  )
}

const useStyles = createStyles({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.sm },
  cell: {
    width: 148,
    height: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
})
