import type { ComponentType } from 'react'
import { Clock } from '@/components/features/status/Clock'
import { UpdateNotice } from '@/components/features/update/UpdateNotice'
import { UpdatePopup } from '@/components/features/update/UpdatePopup'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import type { IconName } from '@/components/primitives/Icon'
import { SideMenu } from '@/components/sections/home/SideMenu'
import type { HomeTab, ScreenProps } from '@/navigation/routes'
import { createStyles } from '@/tokens/styles'
import { fill, layout } from '@/tokens/theme'
import { HistoryTab } from './home/HistoryTab'
import { LiveTab } from './home/LiveTab'
import { SettingsTab } from './home/SettingsTab'

const TABS: { id: HomeTab; icon: IconName; Content: ComponentType }[] = [
  { id: 'live', icon: 'radio', Content: LiveTab },
  { id: 'history', icon: 'clock', Content: HistoryTab },
  { id: 'settings', icon: 'settings', Content: SettingsTab },
]

export function HomeScreen({ route }: ScreenProps<'Home'>) {
  const styles = useStyles()
  const selectedTab = route.params.tab
  const Content = TABS.find(({ id }) => id === selectedTab)?.Content ?? LiveTab
  return (
    <>
      <FocusGroup key={selectedTab} trap={['up', 'down']} style={styles.content}>
        <Content />
      </FocusGroup>
      <SideMenu tabs={TABS} selectedTab={selectedTab} />
      <Clock />
      <UpdateNotice />
      <UpdatePopup />
    </>
  )
}

const useStyles = createStyles({
  content: { ...fill, left: layout.contentLeft - layout.focusInset },
})
