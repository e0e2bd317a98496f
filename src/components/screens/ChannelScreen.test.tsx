import { screen } from '@testing-library/react-native'
import type { ChannelDetail } from '@/api/schema.gen'
import { MAX_STACK_DEPTH } from '@/lib/routeStack'
import { navigationRef, openChannel } from '@/navigation/actions'
import { createFollowIds, createSignedInServices } from '@/testing/accounts'
import { createChannelDetail, createNumbers, getCard, scrollList } from '@/testing/catalog'
import { getButton, pressButton } from '@/testing/controls'
import { createChannel, createPage, createVideo } from '@/testing/fixtures'
import {
  getFocusedLabel,
  holdOk,
  moveFocusTo,
  pressBack,
  pressOk,
  runAction,
} from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import { createTestServices, type TestServices } from '@/testing/testServices'

const EMPTY_PAGE = createPage([])

let services: TestServices
beforeEach(() => {
  services = createTestServices()
})

async function renderChannel(overrides?: Partial<ChannelDetail>) {
  services.api.setReply('GET /channels/1', createChannelDetail(overrides))
  await renderApp(services)
  await runAction(() => openChannel('1'))
}

const listHeadings = () => screen.getAllByRole('heading').map(({ props }) => props.children)
const listRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name)

describe('a live channel', () => {
  it('shows its profile', async () => {
    await renderChannel()

    expect(screen.getByText('412K followers · Game 1')).toBeOnTheScreen()
    expect(screen.getByText('Long walks through big games.')).toBeOnTheScreen()
  })

  it('shows its four rows', async () => {
    await renderChannel()

    await scrollList(getCard('Stream 1'), 0, 800)

    expect(listHeadings()).toEqual(['Channel1', 'Live', 'Past broadcasts', 'Highlights', 'Clips'])
  })

  it('plays its stream on Watch live', async () => {
    await renderChannel()

    await pressOk()

    const [request] = services.api.getRequests('POST /playback')
    expect(request?.body).toEqual({ kind: 'live', contentId: '1' })
  })

  it('shows as offline on return from a stream that has ended', async () => {
    await renderChannel()
    await pressOk()
    services.api.setReply('GET /channels/1', createChannelDetail({ live: EMPTY_PAGE }))

    await pressBack()

    expect(screen.getByText('Offline')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Watch the last broadcast')
  })
})

describe('an offline channel', () => {
  it('says when it last broadcast, and starts with the past broadcasts', async () => {
    await renderChannel({ live: EMPTY_PAGE })

    expect(screen.getByText('412K followers · Last broadcast: 3 days ago')).toBeOnTheScreen()
    expect(listHeadings()).toEqual(['Channel1', 'Past broadcasts', 'Highlights', 'Clips'])
  })

  it('plays its last broadcast on OK', async () => {
    await renderChannel({ live: EMPTY_PAGE })

    await pressOk()

    const [request] = services.api.getRequests('POST /playback')
    expect(request?.body).toEqual({ kind: 'vod', contentId: 'video-1' })
  })

  it('explains that there is nothing to watch', async () => {
    await renderChannel({
      live: EMPTY_PAGE,
      broadcasts: EMPTY_PAGE,
      highlights: EMPTY_PAGE,
      clips: EMPTY_PAGE,
    })

    expect(screen.getByText('Nothing to watch yet')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Go back')
  })
})

describe('rows', () => {
  it('pages the highlights by their type', async () => {
    services.api.setReply('GET /channels/1/videos', createPage([createVideo(4)]))
    await renderChannel({ highlights: createPage([createVideo(3)], 'next') })

    await scrollList(getCard('Video 3'), 0, 212)

    const [request] = services.api.getRequests('GET /channels/1/videos')
    expect(request?.params).toEqual({ type: 'highlight', cursor: 'next' })
    expect(getCard('Video 4')).toBeOnTheScreen()
  })

  it('keeps the others when one fails', async () => {
    await renderChannel({ broadcasts: null })

    expect(screen.getByText('This row didn’t load.')).toBeOnTheScreen()
    expect(getCard('Video 3')).toBeOnTheScreen()
  })

  it('does not claim that the channel is offline when its live state fails', async () => {
    await renderChannel({ live: null })

    expect(screen.getByText('This row didn’t load.')).toBeOnTheScreen()
    expect(screen.queryByText('Offline')).toBeNull()
  })

  it('gives way to a notice when the channel is hidden', async () => {
    await renderChannel()

    await pressButton('Hide')

    expect(listHeadings()).toEqual(['Channel1', 'This channel is hidden'])
  })
})

describe('follow controls', () => {
  it('are absent when signed out', async () => {
    await renderChannel()

    expect(screen.queryByRole('button', { name: /^Follow|^Notifications/ })).toBeNull()
  })

  it('show the state of a followed channel', async () => {
    services = await createSignedInServices()
    services.api.setReply('GET /follows/ids', createFollowIds({ channelIds: ['1'] }))

    await renderChannel()

    expect(getButton('Following')).toBeOnTheScreen()
    expect(getButton('Notifications on')).toBeOnTheScreen()
  })
})

describe('navigation', () => {
  it('returns from another channel to the same card', async () => {
    services.api.setReply('GET /channels/2', createChannelDetail({ channel: createChannel(2) }))
    await renderChannel()
    await moveFocusTo(getCard('Video 2'))
    await runAction(() => openChannel('2'))

    await pressBack()

    expect(screen.getByRole('heading', { name: 'Channel1' })).toBeOnTheScreen()
    expect(getFocusedLabel()).toMatch(/^Video 2 /)
  })

  it('does not open the same channel over itself', async () => {
    await renderChannel()
    await holdOk(getCard('Stream 1'))

    await pressButton('Go to Channel1')

    expect(listRouteNames()).toEqual(['Home', 'Channel'])
  })

  it('limits the depth of the stack', async () => {
    await renderChannel()

    for (const number of createNumbers(12, 2)) await runAction(() => openChannel(String(number)))

    expect(listRouteNames()).toHaveLength(MAX_STACK_DEPTH)
  })
})
