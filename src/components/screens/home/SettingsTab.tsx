import { useRef, useState, type ComponentType } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SectionTab } from '@/components/features/settings/SectionTab'
import type { FocusHandle } from '@/components/primitives/Focusable'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import type { IconName } from '@/components/primitives/Icon'
import { TabLayout } from '@/components/sections/home/TabLayout'
import { AboutSettings } from '@/components/sections/settings/AboutSettings'
import { HelpSettings } from '@/components/sections/settings/HelpSettings'
import { HiddenSettings } from '@/components/sections/settings/HiddenSettings'
import { LanguageSettings } from '@/components/sections/settings/LanguageSettings'
import { ChatSettings } from '@/components/sections/settings/ChatSettings'
import { NotificationSettings } from '@/components/sections/settings/NotificationSettings'
import { PlayerSettings } from '@/components/sections/settings/PlayerSettings'
import { StorageSettings } from '@/components/sections/settings/StorageSettings'
import { UserSettings } from '@/components/sections/settings/UserSettings'
import { useActiveAccount } from '@/hooks/useActiveAccount'
import { useBackKey } from '@/hooks/useRemote'
import type { Messages } from '@/i18n/en'
import { createStyles } from '@/tokens/styles'
import { layout, spacing } from '@/tokens/theme'

type Section = {
  id: keyof Messages['settings']['sections']
  icon: IconName
  Content: ComponentType
}

const SECTIONS: [Section, ...Section[]] = [
  { id: 'users', icon: 'users', Content: UserSettings },
  { id: 'player', icon: 'play', Content: PlayerSettings },
  { id: 'chat', icon: 'message-square', Content: ChatSettings },
  { id: 'notifications', icon: 'bell', Content: NotificationSettings },
  { id: 'language', icon: 'globe', Content: LanguageSettings },
  { id: 'hidden', icon: 'eye-off', Content: HiddenSettings },
  { id: 'storage', icon: 'hard-drive', Content: StorageSettings },
  { id: 'help', icon: 'help-circle', Content: HelpSettings },
  { id: 'about', icon: 'info', Content: AboutSettings },
]

export function SettingsTab() {
  const { t } = useTranslation()
  const styles = useStyles()
  const isSignedIn = useActiveAccount() !== null
  const sections = SECTIONS.filter(({ id }) => id !== 'notifications' || isSignedIn)
  const [selectedId, setSelectedId] = useState(SECTIONS[0].id)
  const selected = sections.find(({ id }) => id === selectedId) ?? SECTIONS[0]
  const [hasPaneFocus, setHasPaneFocus] = useState(false)
  const selectedTabRef = useRef<FocusHandle>(null)
  const paneRef = useRef<FocusHandle>(null)
  useBackKey(hasPaneFocus ? () => selectedTabRef.current?.requestFocus() : undefined)

  function selectSection(section: Section) {
    setSelectedId(section.id)
    // A row that unmounts while it has focus sends no blur event.
    setHasPaneFocus(false)
  }

  return (
    <TabLayout title={t('common.menu.settings')}>
      <View style={styles.columns}>
        <FocusGroup role="tablist" trap={['up', 'down']} style={styles.tabs}>
          {sections.map((section) => (
            <SectionTab
              key={section.id}
              ref={section === selected ? selectedTabRef : undefined}
              label={t(`settings.sections.${section.id}`)}
              icon={section.icon}
              isSelected={section === selected}
              focusPriority={section === selected ? 'default' : undefined}
              onFocus={() => selectSection(section)}
              onPress={() =>
                section === selected ? paneRef.current?.requestFocus() : selectSection(section)
              }
            />
          ))}
        </FocusGroup>
        <FocusGroup
          key={selected.id}
          ref={paneRef}
          role="tabpanel"
          trap={['up', 'down']}
          onFocus={() => setHasPaneFocus(true)}
          onBlur={() => setHasPaneFocus(false)}
          style={styles.pane}
        >
          <selected.Content />
        </FocusGroup>
      </View>
    </TabLayout>
  )
}

const useStyles = createStyles({
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xxl,
    paddingTop: layout.focusInset,
    paddingLeft: layout.focusInset,
    paddingRight: layout.overscanX,
  },
  tabs: { width: 196, gap: 2 },
  pane: { flex: 1 },
})
