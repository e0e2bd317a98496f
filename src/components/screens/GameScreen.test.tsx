import { screen } from '@testing-library/react-native'
import type { GameDetail } from '@/api/schema.gen'
import { navigationRef, openGame } from '@/navigation/actions'
import { updateSettings } from '@/stores/settingsStore'
import { createSignedInServices } from '@/testing/accounts'
import {
  createGameDetail,
  createStreamPage,
  getCard,
  listCardTitles,
  scrollList,
} from '@/testing/catalog'
import { getButton, pressButton } from '@/testing/controls'
import { createClip, createPage } from '@/testing/fixtures'
import { getFocusedLabel, holdOk, pressOk, runAction } from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import { createTestServices, type TestServices } from '@/testing/testServices'

const CLIPS_ROUTE = 'GET /games/1/clips'

let services: TestServices
beforeEach(() => {
  services = createTestServices()
})

async function renderGame(overrides?: Partial<GameDetail>, streamLanguages: string[] = []) {
  services.api.setReply('GET /games/1', createGameDetail(overrides))
  await renderApp(services)
  await runAction(() => updateSettings({ streamLanguages }))
  await runAction(() => openGame('1'))
}

const selectPeriod = (name: string) => pressOk(screen.getByRole('radio', { name }))
const listParams = (route: string) => services.api.getRequests(route).map(({ params }) => params)

function expectPlayerChannels(channelIds: string[]) {
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Player',
    params: { items: channelIds.map((channelId) => ({ channelId })) },
  })
}

describe('live streams', () => {
  it('requests every page in the profile’s languages', async () => {
    services.api.setReply('GET /games/1/streams', createStreamPage([2]))
    await renderGame({ streams: createStreamPage([1], 'next') }, ['de'])

    await scrollList(getCard('Stream 1'), 0, 212)

    expect(listParams('GET /games/1')).toEqual([{ language: ['de'] }])
    expect(listParams('GET /games/1/streams')).toEqual([{ language: ['de'], cursor: 'next' }])
    expect(listCardTitles('Stream')).toEqual(['Stream 1', 'Stream 2'])
  })

  it('focuses the clips when nobody is live', async () => {
    await renderGame({ streams: createPage([]) })

    expect(screen.getByText('Nobody is streaming this right now.')).toBeOnTheScreen()
    expect(getFocusedLabel()).toMatch(/^Clip 1 /)
  })

  it('names the language filter when it leaves no stream', async () => {
    await renderGame({ streams: createPage([]) }, ['de'])

    expect(screen.getByText(/in your languages/)).toBeOnTheScreen()
  })

  it('focuses the period when there are no cards at all', async () => {
    await renderGame({ streams: createPage([]), clips: createPage([]) })

    expect(getFocusedLabel()).toBe('This week')
  })

  it('leaves the clips on screen when it fails', async () => {
    await renderGame({ streams: null })

    expect(getFocusedLabel()).toBe('Retry')
    expect(getCard('Clip 1')).toBeOnTheScreen()
  })
})

describe('Watch the top 4', () => {
  it('opens the first four streams', async () => {
    await renderGame()

    await pressButton('Watch the top 4')

    expectPlayerChannels(['1', '2', '3', '4'])
  })

  it('skips a hidden channel', async () => {
    await renderGame()
    await holdOk(getCard('Stream 2'))
    await pressButton('Hide Channel2')

    await pressButton('Watch the top 4')

    expectPlayerChannels(['1', '3', '4', '5'])
  })

  it('names the count when fewer are live', async () => {
    await renderGame({ streams: createStreamPage([1, 2]) })

    expect(getButton('Watch the top 2')).toBeOnTheScreen()
  })

  it('is absent for a single stream', async () => {
    await renderGame({ streams: createStreamPage([1]) })

    expect(screen.queryByText(/Watch the top/)).toBeNull()
  })
})

describe('top clips', () => {
  it('shows the clips of the selected period', async () => {
    services.api.setReply(CLIPS_ROUTE, createPage([createClip(9)]))
    await renderGame()

    await selectPeriod('All time')

    expect(listCardTitles('Clip')).toEqual(['Clip 9'])
    expect(screen.getByRole('radio', { name: 'All time' })).toBeChecked()
    expect(getFocusedLabel()).toBe('All time')
  })

  it('pages within the selected period', async () => {
    services.api.setReply(CLIPS_ROUTE, createPage([createClip(9)], 'next'))
    await renderGame()
    await selectPeriod('Today')

    await scrollList(getCard('Clip 9'), 0, 212)

    expect(listParams(CLIPS_ROUTE)).toEqual([{ period: 'day' }, { period: 'day', cursor: 'next' }])
  })

  it('shows skeletons instead of the previous period while loading', async () => {
    services.api.setNoReply(CLIPS_ROUTE)
    await renderGame()

    await selectPeriod('Today')

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
    expect(listCardTitles('Clip')).toEqual([])
  })

  it('explains a period without clips', async () => {
    services.api.setReply(CLIPS_ROUTE, createPage([]))
    await renderGame()

    await selectPeriod('Today')

    expect(screen.getByText('There are no clips from this period.')).toBeOnTheScreen()
  })

  it('loads a failed period on Retry', async () => {
    services.api.setError(CLIPS_ROUTE, 502, 'upstream_unavailable')
    await renderGame()
    await selectPeriod('Today')
    services.api.setReply(CLIPS_ROUTE, createPage([createClip(9)]))

    await pressButton('Retry')

    expect(listCardTitles('Clip')).toEqual(['Clip 9'])
  })

  it('counts down while a period is rate limited', async () => {
    services.api.setError(CLIPS_ROUTE, 429, 'rate_limited', { 'retry-after': '20' })
    await renderGame()

    await selectPeriod('Today')

    expect(screen.getByText('Twitch is busy. Trying again in 20 seconds.')).toBeOnTheScreen()
  })
})

describe('Hide', () => {
  it('replaces the rows with a notice', async () => {
    await renderGame()

    await pressButton('Hide')

    expect(screen.getByText('This game is hidden')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Show again')
  })

  it('is undone by a second press', async () => {
    await renderGame()
    await pressButton('Hide')

    await pressOk()

    expect(getCard('Stream 1')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Hide')
  })
})

it('follows the game for a signed-in viewer', async () => {
  services = await createSignedInServices()
  services.api.setReply('PUT /follows/games/1')
  await renderGame()

  await pressButton('Follow')

  expect(services.api.getRequests('PUT /follows/games/1')).toHaveLength(1)
})
