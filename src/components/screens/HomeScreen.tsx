import type { ComponentType } from 'react'
import { SignInExpiredDialog } from '@/components/features/accounts/SignInExpiredDialog'
import { Clock } from '@/components/features/status/Clock'
import { UpdateNotice } from '@/components/features/update/UpdateNotice'
import { UpdatePopup } from '@/components/features/update/UpdatePopup'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import type { IconName } from '@/components/primitives/Icon'
import { SideMenu } from '@/components/sections/home/SideMenu'
import { useActiveAccount } from '@/hooks/useActiveAccount'
import type { HomeTab, ScreenProps } from '@/navigation/routes'
import { createStyles } from '@/tokens/styles'
import { fill, layout } from '@/tokens/theme'
import { FollowingTab } from './home/FollowingTab'
import { HistoryTab } from './home/HistoryTab'
import { FeaturedTab } from './home/FeaturedTab'
import { GamesTab } from './home/GamesTab'
import { LiveTab } from './home/LiveTab'
import { SearchTab } from './home/SearchTab'
import { SettingsTab } from './home/SettingsTab'

const TABS: { id: HomeTab; icon: IconName; Content: ComponentType }[] = [
  { id: 'live', icon: 'radio', Content: LiveTab },
  { id: 'featured', icon: 'star', Content: FeaturedTab },
  { id: 'games', icon: 'grid', Content: GamesTab },
  { id: 'following', icon: 'heart', Content: FollowingTab },
  { id: 'history', icon: 'clock', Content: HistoryTab },
  { id: 'search', icon: 'search', Content: SearchTab },
  { id: 'settings', icon: 'settings', Content: SettingsTab },
]

export function HomeScreen({ route }: ScreenProps<'Home'>) {
  const styles = useStyles()
  const isSignedIn = useActiveAccount() !== null
  const tabs = TABS.filter(({ id }) => id !== 'following' || isSignedIn)
  const tab = tabs.find(({ id }) => id === route.params.tab)
  const selectedTab = tab?.id ?? 'live'
  const Content = tab?.Content ?? LiveTab
  return (
    <>
      <FocusGroup key={selectedTab} trap={['up', 'down']} style={styles.content}>
        <Content />
      </FocusGroup>
      <SideMenu tabs={tabs} selectedTab={selectedTab} />
      <Clock />
      <UpdateNotice />
      <UpdatePopup />
      <SignInExpiredDialog />
    </>
  )
}

const useStyles = createStyles({
  content: { ...fill, left: layout.contentLeft - layout.focusInset },
})
