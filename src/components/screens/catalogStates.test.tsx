import { screen } from '@testing-library/react-native'
import { openChannel, openGame, openHomeTab } from '@/navigation/actions'
import { addCatalogReplies } from '@/testing/catalog'
import { advanceTime, getFocusedLabel, pressOk, runAction } from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import type { TestServices } from '@/testing/testServices'

let services: TestServices
beforeEach(async () => {
  services = await renderApp(addCatalogReplies())
})

describe.each([
  {
    name: 'Featured',
    route: 'GET /featured',
    openScreen: () => openHomeTab('featured'),
    loadingLabel: 'Featured',
    loadedLabel: /^Stream 11 /,
  },
  {
    name: 'Games',
    route: 'GET /games',
    openScreen: () => openHomeTab('games'),
    loadingLabel: 'Games',
    loadedLabel: /^Game 1$/,
  },
  {
    name: 'Game',
    route: 'GET /games/1',
    openScreen: () => openGame('1'),
    loadingLabel: 'Go back',
    loadedLabel: /^Stream 1 /,
  },
  {
    name: 'Channel',
    route: 'GET /channels/1',
    openScreen: () => openChannel('1'),
    loadingLabel: 'Go back',
    loadedLabel: /^Watch live$/,
  },
])('$name', ({ route, openScreen, loadingLabel, loadedLabel }) => {
  it('costs one request', async () => {
    const earlierCount = services.api.requests.length

    await runAction(openScreen)

    const actual = services.api.requests.slice(earlierCount).map((request) => request.route)
    expect(actual).toEqual([route])
    expect(getFocusedLabel()).toMatch(loadedLabel)
  })

  it('shows skeletons and keeps a focus while loading', async () => {
    services.api.setNoReply(route)

    await runAction(openScreen)

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe(loadingLabel)
  })

  it('focuses Retry after an error', async () => {
    services.api.setError(route, 502, 'upstream_unavailable')

    await runAction(openScreen)

    expect(screen.getByText('This didn’t load')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Retry')
  })

  it('loads on Retry', async () => {
    services.api.setError(route, 502, 'upstream_unavailable')
    await runAction(openScreen)
    addCatalogReplies(services)

    await pressOk()

    expect(getFocusedLabel()).toMatch(loadedLabel)
  })

  it('counts down without a request while rate limited', async () => {
    services.api.setError(route, 429, 'rate_limited', { 'retry-after': '20' })
    await runAction(openScreen)

    await advanceTime(1000)

    expect(screen.getByText('Trying again in 19 seconds.')).toBeOnTheScreen()
    expect(services.api.getRequests(route)).toHaveLength(1)
  })

  it('loads by itself when the rate limit resets', async () => {
    services.api.setError(route, 429, 'rate_limited', { 'retry-after': '2' })
    await runAction(openScreen)
    addCatalogReplies(services)

    await advanceTime(2000)

    expect(getFocusedLabel()).toMatch(loadedLabel)
  })

  it('shows "No connection" while offline', async () => {
    await runAction(openScreen)

    await runAction(() => services.connectivity.setOnline(false))

    expect(screen.getByText('No connection')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Retry')
  })

  it('loads when the connection returns', async () => {
    await runAction(() => services.connectivity.setOnline(false))
    await runAction(openScreen)

    await runAction(() => services.connectivity.setOnline(true))

    expect(getFocusedLabel()).toMatch(loadedLabel)
  })
})

describe.each([
  { title: 'We can’t find this game', openScreen: () => openGame('unknown') },
  { title: 'We can’t find this channel', openScreen: () => openChannel('unknown') },
])('an unknown id', ({ title, openScreen }) => {
  it(`shows "${title}" with a way back`, async () => {
    await runAction(openScreen)

    expect(screen.getByText(title)).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Go back')
  })
})
