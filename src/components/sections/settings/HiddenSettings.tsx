import { useTranslation } from 'react-i18next'
import { SettingsList } from '@/components/features/settings/SettingsList'
import { SettingsNote } from '@/components/features/settings/SettingsNote'
import { createBrowseAction } from '@/components/features/status/commonActions'
import { Icon } from '@/components/primitives/Icon'
import { OptionRow } from '@/components/primitives/OptionRow'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { Text } from '@/components/primitives/Text'
import { getSubjectKey } from '@/lib/subjects'
import { setSubjectHidden, useHiddenStore } from '@/stores/hiddenStore'

export function HiddenSettings() {
  const { t } = useTranslation()
  const subjects = useHiddenStore((state) => state.subjects)
  if (subjects.length === 0) {
    return (
      <StatusMessage
        icon="eye-off"
        title={t('catalog.hidden.empty.title')}
        body={t('catalog.hidden.empty.body')}
        actions={[createBrowseAction()]}
      />
    )
  }
  return (
    <SettingsList>
      {subjects.map((subject, index) => (
        <OptionRow
          key={getSubjectKey(subject)}
          label={subject.name}
          description={t(`catalog.kinds.${subject.kind}`)}
          icon={subject.kind === 'channel' ? 'user' : 'grid'}
          aria-valuetext={t('catalog.hidden.show')}
          listIndex={index}
          onPress={() => setSubjectHidden(subject, false)}
        >
          <Text variant="figure">{t('catalog.hidden.show')}</Text>
          <Icon name="eye" />
        </OptionRow>
      ))}
      <SettingsNote text={t('catalog.hidden.note')} />
    </SettingsList>
  )
}
