import { screen } from '@testing-library/react-native'
import type { Video } from '@/api/schema.gen'
import { WindowedList } from '@/components/primitives/WindowedList'
import { REFRESH_INTERVAL_MS } from '@/hooks/useScreenQuery'
import { createFollowsPage, createSignedInServices } from '@/testing/accounts'
import { createNumbers, getCard, hideChannel } from '@/testing/catalog'
import { pressButton, pressMenuItem } from '@/testing/controls'
import { createChannel, createGame, createPage, createVideo } from '@/testing/fixtures'
import {
  advanceTime,
  getFocusedLabel,
  holdOk,
  moveFocusTo,
  pressBack,
  pressOk,
} from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import type { TestServices } from '@/testing/testServices'

const VIDEOS = 'GET /follows/videos'

let services: TestServices
beforeEach(async () => {
  services = await createSignedInServices()
  services.api.setReply('GET /follows', createFollowsPage([7, 8]))
})

async function openTab() {
  await renderApp(services)
  await pressMenuItem('Following')
}

describe('rows', () => {
  it('focuses the first live channel', async () => {
    await openTab()

    expect(getFocusedLabel()).toMatch(/^Stream 7/)
  })

  it('counts the live channels in the side menu', async () => {
    await openTab()

    await pressBack()

    expect(screen.getByLabelText('2 live')).toBeOnTheScreen()
  })

  it('leaves a hidden channel out of that count', async () => {
    await openTab()
    await hideChannel(8)

    await pressBack()

    expect(screen.getByLabelText('1 live')).toBeOnTheScreen()
  })

  it('has exactly 230 cards for 230 live channels, one of which is listed twice', async () => {
    services.api.setReply('GET /follows', createFollowsPage([...createNumbers(230), 100]))

    await openTab()

    const [liveRow] = screen.UNSAFE_getAllByType(WindowedList)
    expect(liveRow?.props.items).toHaveLength(230)
  })

  it('shows a focused game in the header', async () => {
    services.api.setReply(
      'GET /follows',
      createFollowsPage([7], { games: createPage([createGame(5)]) }),
    )
    await openTab()

    await moveFocusTo(getCard('Game 5'))
    await advanceTime(150)

    expect(screen.getByRole('heading', { name: 'Game 5' })).toBeOnTheScreen()
  })

  it('keeps the live row when another row fails', async () => {
    services.api.setReply('GET /follows', createFollowsPage([7], { games: null }))

    await openTab()

    expect(screen.getByText('This row didn’t load.')).toBeOnTheScreen()
    expect(getFocusedLabel()).toMatch(/^Stream 7/)
  })
})

it('keeps the card menu open when its row loses the last card', async () => {
  const games = createPage([createGame(5)])
  services.api.setReply('GET /follows', createFollowsPage([7], { games }))
  await openTab()
  await holdOk(getCard('Game 5'))
  services.api.setReply('GET /follows', createFollowsPage([7]))

  await advanceTime(REFRESH_INTERVAL_MS)

  expect(getFocusedLabel()).toBe('Go to Game 5')
})

describe('a refresh', () => {
  const games = createPage([createGame(5), createGame(6)])

  it('keeps the cards of a row that fails in it', async () => {
    services.api.setReply('GET /follows', createFollowsPage([7], { games }))
    await openTab()
    services.api.setReply('GET /follows', createFollowsPage([7], { games: null }))

    await advanceTime(REFRESH_INTERVAL_MS)

    expect(getCard('Game 5')).toBeOnTheScreen()
  })

  it.each([
    ['the first channel goes live', [], [7]],
    ['the last channel goes offline', [7], []],
  ])('keeps the focus when %s', async (_change, oldNumbers, newNumbers) => {
    services.api.setReply('GET /follows', createFollowsPage(oldNumbers, { games }))
    await openTab()
    await moveFocusTo(getCard('Game 6'))
    services.api.setReply('GET /follows', createFollowsPage(newNumbers, { games }))

    await advanceTime(REFRESH_INTERVAL_MS)

    expect(getFocusedLabel()).toBe('Game 6')
  })
})

describe('videos', () => {
  function setVideoPages(firstPage: Video[]) {
    services.api.setReply(VIDEOS, ({ params }) =>
      params.cursor ? createPage([createVideo(9)]) : createPage(firstPage, 'page-2'),
    )
  }

  it('requests none before the tab opens', async () => {
    await renderApp(services)

    expect(services.api.getRequests(VIDEOS)).toEqual([])
  })

  it('requests one page while focus is elsewhere', async () => {
    setVideoPages([createVideo(1)])

    await openTab()

    expect(services.api.getRequests(VIDEOS)).toHaveLength(1)
  })

  it('loads the next page when focus nears the end of a row', async () => {
    setVideoPages([createVideo(1)])
    await openTab()

    await moveFocusTo(getCard('Video 1'))
    await advanceTime(100)

    expect(getCard('Video 9')).toBeOnTheScreen()
  })

  it('skips a page without videos', async () => {
    setVideoPages([])

    await openTab()

    expect(getCard('Video 9')).toBeOnTheScreen()
  })

  it('skips a page whose videos are all hidden', async () => {
    setVideoPages([createVideo(1, { channelId: '8' })])
    await openTab()

    await hideChannel(8)

    expect(getCard('Video 9')).toBeOnTheScreen()
  })

  it('keeps highlights out of the past broadcasts', async () => {
    setVideoPages([createVideo(1), createVideo(2, { type: 'highlight' })])

    await openTab()

    const rows = screen.UNSAFE_getAllByType(WindowedList)
    expect(rows[1]?.props.items).toMatchObject([{ id: 'video-1' }])
  })

  it('loads on Retry after an error', async () => {
    services.api.setError(VIDEOS, 502, 'upstream_unavailable')
    await openTab()
    setVideoPages([createVideo(1)])

    await pressOk(screen.getAllByRole('button', { name: 'Retry' })[0])

    expect(getCard('Video 1')).toBeOnTheScreen()
  })
})

describe('states', () => {
  it('says that no followed channel is live', async () => {
    services.api.setReply(
      'GET /follows',
      createFollowsPage([], { channels: createPage([createChannel(7)]) }),
    )

    await openTab()

    expect(screen.getByText('You follow no live channels')).toBeOnTheScreen()
    expect(
      screen.getByText('We’ll tell you when a channel you follow goes live.'),
    ).toBeOnTheScreen()
  })

  it('leads an account without follows to the live streams', async () => {
    services.api.setReply('GET /follows', createFollowsPage())
    await openTab()

    await pressOk()

    expect(getFocusedLabel()).toMatch(/^Stream 1/)
  })

  it('shows the empty state when the only live channel is hidden', async () => {
    services.api.setReply('GET /follows', createFollowsPage([7]))
    await openTab()

    await hideChannel(7)

    expect(getFocusedLabel()).toBe('Browse live streams')
  })

  it('keeps focus on the menu while loading', async () => {
    services.api.setNoReply('GET /follows')

    await openTab()

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Following')
  })

  it('loads the cards on Retry after an error', async () => {
    services.api.setError('GET /follows', 502, 'upstream_unavailable')
    await openTab()
    services.api.setReply('GET /follows', createFollowsPage([7]))

    await pressOk()

    expect(getFocusedLabel()).toMatch(/^Stream 7/)
  })

  it('falls back to the Live tab when the sign-in expires', async () => {
    await openTab()
    services.api.setError('GET /follows', 401, 'sign_in_expired')

    await advanceTime(REFRESH_INTERVAL_MS)
    await pressButton('Not now')

    expect(getFocusedLabel()).toMatch(/^Stream 1/)
  })
})
