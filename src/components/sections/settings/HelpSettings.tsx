import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SettingsList } from '@/components/features/settings/SettingsList'
import { SettingsNote } from '@/components/features/settings/SettingsNote'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { OptionRow } from '@/components/primitives/OptionRow'
import { TabBar } from '@/components/primitives/TabBar'
import { createStyles } from '@/tokens/styles'
import { RemoteHelp } from './RemoteHelp'

const TOPICS = ['remote', 'readouts', 'setup'] as const

const READOUTS = [
  'latency',
  'broadcasterLatency',
  'resolution',
  'bitrate',
  'droppedFrames',
  'buffer',
  'network',
] as const

const SETUP_STEPS = [
  { id: 'signIn', icon: 'user-plus' },
  { id: 'household', icon: 'users' },
  { id: 'chat', icon: 'message-square' },
  { id: 'multistream', icon: 'grid' },
  { id: 'notifications', icon: 'bell' },
  { id: 'stutter', icon: 'sliders' },
] as const

export function HelpSettings() {
  const { t } = useTranslation()
  const styles = useStyles()
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>('remote')
  return (
    <View style={styles.column}>
      <TabBar
        tabs={TOPICS.map((id) => ({ id, label: t(`help.topics.${id}`) }))}
        selectedId={topic}
        onSelect={setTopic}
      />
      <FocusGroup key={topic} style={styles.column}>
        {topic === 'remote' && <RemoteHelp />}
        {topic === 'readouts' && (
          <SettingsList>
            {READOUTS.map((id) => (
              <OptionRow
                key={id}
                role="listitem"
                label={t(`player.readouts.${id}`)}
                description={t(`help.readouts.${id}`)}
              />
            ))}
            <SettingsNote text={t('help.missingReadout')} />
          </SettingsList>
        )}
        {topic === 'setup' && (
          <SettingsList>
            {SETUP_STEPS.map(({ id, icon }) => (
              <OptionRow
                key={id}
                role="listitem"
                icon={icon}
                label={t(`help.setup.${id}.label`)}
                description={t(`help.setup.${id}.description`)}
              />
            ))}
          </SettingsList>
        )}
      </FocusGroup>
    </View>
  )
}

const useStyles = createStyles({ column: { flex: 1, gap: 10 } })
