import { useTranslation } from 'react-i18next'
import { SettingsHeading } from '@/components/features/settings/SettingsHeading'
import { StepperRow } from '@/components/primitives/StepperRow'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { useSettingControl } from '@/hooks/useSettingControl'
import { CHAT_FONT_SIZES, CHAT_LINE_LIMITS } from '@/lib/settings'

const EMOTE_PROVIDERS = [
  { source: 'seventv', name: '7TV' },
  { source: 'ffz', name: 'FrankerFaceZ' },
  { source: 'bttv', name: 'BetterTTV' },
] as const

type OptionName = 'fontSize' | 'timestamps' | 'hideDeleted' | 'lineLimit' | 'animate' | 'sources'

/** In Settings a row has a description, and OK starts editing a stepper. */
type Props = { variant: 'settings' | 'sheet' }

export function ChatOptionRows({ variant }: Props) {
  const { t } = useTranslation()
  const sources = useSettingControl('emoteSources')
  const isInSettings = variant === 'settings'
  const getTexts = (name: OptionName) => ({
    label: t(`chat.options.${name}.label`),
    description: isInSettings ? t(`chat.options.${name}.description`) : undefined,
  })
  return (
    <>
      <StepperRow
        {...useSettingControl('chatFontSize')}
        {...getTexts('fontSize')}
        options={CHAT_FONT_SIZES}
        requiresEditMode={isInSettings}
      />
      <SwitchRow {...useSettingControl('showTimestamps')} {...getTexts('timestamps')} />
      <SwitchRow {...useSettingControl('hideDeletedMessages')} {...getTexts('hideDeleted')} />
      <StepperRow
        {...useSettingControl('chatLineLimit')}
        {...getTexts('lineLimit')}
        options={CHAT_LINE_LIMITS}
        requiresEditMode={isInSettings}
      />
      <SwitchRow {...useSettingControl('animateEmotes')} {...getTexts('animate')} />
      <SettingsHeading variant={variant} title={t('chat.options.sources.label')} />
      {EMOTE_PROVIDERS.map(({ source, name }) => (
        <SwitchRow
          key={source}
          {...getTexts('sources')}
          label={name}
          value={sources.value[source]}
          onChange={(isEnabled) => sources.onChange({ ...sources.value, [source]: isEnabled })}
        />
      ))}
    </>
  )
}
