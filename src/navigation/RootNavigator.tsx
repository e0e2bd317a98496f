import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Screen } from '@/components/primitives/Screen'
import { AddAccountScreen } from '@/components/screens/AddAccountScreen'
import { ChannelScreen } from '@/components/screens/ChannelScreen'
import { GameScreen } from '@/components/screens/GameScreen'
import { HomeScreen } from '@/components/screens/HomeScreen'
import { PlayerScreen } from '@/components/screens/PlayerScreen'
import { UserSelectScreen } from '@/components/screens/UserSelectScreen'
import { useProfileStore } from '@/stores/profileStore'
import { colors } from '@/tokens/theme'
import { navigationRef } from './actions'
import type { RouteParams } from './routes'
import { StackLayout } from './StackLayout'

const Stack = createNativeStackNavigator<RouteParams>()

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.canvas },
}

export function RootNavigator() {
  const { profileId, initialRouteName } = useProfileStore()
  return (
    // The key discards every screen of the previous profile.
    <NavigationContainer key={profileId} ref={navigationRef} theme={NAVIGATION_THEME}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false, animation: 'none' }}
        layout={(props) => <StackLayout {...props} />}
        screenLayout={({ children }) => <Screen>{children}</Screen>}
      >
        <Stack.Screen name="Home" component={HomeScreen} initialParams={{ tab: 'live' }} />
        <Stack.Screen name="Channel" component={ChannelScreen} />
        <Stack.Screen name="Game" component={GameScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="UserSelect" component={UserSelectScreen} />
        <Stack.Screen name="AddAccount" component={AddAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
