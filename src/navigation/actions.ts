import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native'
import type { CatalogItem } from '@/lib/catalogItem'
import { pushRoute } from '@/lib/routeStack'
import type { HomeTab, RouteParams } from './routes'

export const navigationRef = createNavigationContainerRef<RouteParams>()

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack()
}

export function openHomeTab(tab: HomeTab): void {
  navigationRef.dispatch(StackActions.popTo('Home', { tab }))
}

export function openUserSelect(): void {
  navigationRef.navigate('UserSelect')
}

export function openAddAccount(): void {
  navigationRef.navigate('AddAccount')
}

function pushScreen<Name extends 'Channel' | 'Game'>(
  name: Name,
  params: RouteParams[Name],
  { replacesCurrent = false } = {},
): void {
  navigationRef.dispatch((state) => {
    const routes = pushRoute(replacesCurrent ? state.routes.slice(0, -1) : state.routes, {
      name,
      params,
    })
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
  })
}

export function openChannel(channelId: string): void {
  pushScreen('Channel', { channelId })
}

/** Closes the current screen and shows the channel, which may be the screen under it. */
export function replaceWithChannel(channelId: string): void {
  pushScreen('Channel', { channelId }, { replacesCurrent: true })
}

export function openGame(gameId: string): void {
  pushScreen('Game', { gameId })
}

/** Removes any earlier Player from the stack, so that only one holds decoders. */
export function openPlayer(params: RouteParams['Player']): void {
  navigationRef.dispatch((state) => {
    const routes = state.routes.filter(({ name }) => name !== 'Player')
    return CommonActions.reset({
      ...state,
      routes: [...routes, { name: 'Player', params }],
      index: routes.length,
    })
  })
}

export function openItem(item: CatalogItem): void {
  if (item.kind === 'game') openGame(item.id)
  else if (item.kind === 'channel') openChannel(item.id)
  else openPlayer({ items: [item] })
}
