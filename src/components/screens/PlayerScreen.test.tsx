import { focusManager } from '@tanstack/react-query'
import { screen } from '@testing-library/react-native'
import { PLAYER_MODES } from '@/lib/settings'
import { navigationRef, openPlayer } from '@/navigation/actions'
import { getButton, pressButton } from '@/testing/controls'
import { createPage, createStream, createVideo } from '@/testing/fixtures'
import { delayPlaybackReplies, setPlaybackReplies } from '@/testing/playbackReplies'
import {
  createLiveItems,
  endStream,
  listAudibleIds,
  openStream,
  pressControl,
  renderPlayer,
  VIDEO_ITEM,
} from '@/testing/player'
import {
  advanceTime,
  getFocusedLabel,
  holdOk,
  pressBack,
  pressKey,
  pressOk,
  runAction,
} from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import { createTestServices, type TestServices } from '@/testing/testServices'

const listRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name)

describe('opening and leaving', () => {
  it('plays the chosen card beside its chat, for at most four requests', async () => {
    const services = await renderApp()
    const initialRequestCount = services.api.requests.length

    await pressButton(/^Stream 2 /)
    await advanceTime(2000)

    const socketCount = services.sockets.listSockets('/chat').length
    expect(listAudibleIds(services)).toEqual(['2'])
    expect(socketCount).toBe(1)
    expect(services.api.requests.length - initialRequestCount + socketCount).toBeLessThanOrEqual(4)
  })

  it('returns to the same card with Back', async () => {
    await renderApp()
    await pressButton(/^Stream 2 /)

    await pressBack()

    expect(getFocusedLabel()).toMatch(/^Stream 2 /)
  })

  it('plays only the second stream when the first answers after Back', async () => {
    const services = await renderApp()
    delayPlaybackReplies(services.api, 3000)
    await pressButton(/^Stream 1 /)
    await pressBack()
    setPlaybackReplies(services.api)

    await pressButton(/^Stream 2 /)
    await advanceTime(5000)

    expect(listAudibleIds(services)).toEqual(['2'])
    expect(services.video.getNativePlayer(0).isReleased).toBe(true)
  })

  it('drops an earlier Player from the stack', async () => {
    const { video } = await renderPlayer()
    await pressControl('Channel')

    await openStream(2)

    expect(listRouteNames()).toEqual(['Home', 'Channel', 'Player'])
    expect(video.getNativePlayer(0).isReleased).toBe(true)
  })

  it('renders nothing while a stream plays with the overlay hidden', async () => {
    const onCommit = jest.fn()
    await renderApp(createTestServices(), onCommit)
    await pressOk()
    await advanceTime(10_000)
    onCommit.mockClear()

    await advanceTime(20_000)

    expect(onCommit).not.toHaveBeenCalled()
  })

  it('stops the sound in the background', async () => {
    const services = await renderPlayer()

    await runAction(() => focusManager.setFocused(false))

    expect(listAudibleIds(services)).toEqual([])
  })

  it('names the keys the first time', async () => {
    await renderPlayer()

    expect(screen.getByText('Controls')).toBeOnTheScreen()
  })

  it('does not name the keys a second time', async () => {
    await renderPlayer()
    await advanceTime(8000)
    await pressBack()

    await openStream(2)

    expect(screen.queryByText('Controls')).toBeNull()
  })

  it('remembers that chat was turned off', async () => {
    await renderPlayer()
    await pressControl('Chat: On')

    await openStream(2)

    expect(screen.queryByTestId('chat-area')).toBeNull()
  })
})

describe('keys', () => {
  it.each([
    ['right', 110],
    ['left', 90],
    ['fastForward', 110],
    ['rewind', 90],
  ])('%s seeks a video by 10 s', async (key, expectedSec) => {
    const { video } = await renderApp()
    await runAction(() => openPlayer({ items: [VIDEO_ITEM], startPositionSec: 100 }))

    await pressKey(key)

    expect(video.getNativePlayer().currentTime).toBeCloseTo(expectedSec)
  })

  it('a held arrow moves only the indicator, ever faster', async () => {
    const { video } = await renderPlayer([VIDEO_ITEM])

    await pressKey('longRight', 'down')
    await advanceTime(2800)

    expect(screen.getByTestId('seek-indicator')).toHaveTextContent(/^5:50/)
    expect(video.getNativePlayer().currentTime).toBeLessThan(3)
  })

  it('a held arrow seeks on release', async () => {
    const { video } = await renderPlayer([VIDEO_ITEM])
    await pressKey('longRight', 'down')
    await advanceTime(2800)

    await pressKey('longRight', 'up')

    expect(video.getNativePlayer().currentTime).toBeCloseTo(5 * 10 + 5 * 20 + 5 * 40)
  })

  it.each([
    [['pause'], []],
    [['playPause'], []],
    [['pause', 'play'], ['1']],
    [['playPause', 'playPause'], ['1']],
    [['pause', 'fastForward'], ['1']],
  ])('%j leaves %j audible', async (keys, expectedIds) => {
    const services = await renderPlayer()

    for (const key of keys) await pressKey(key)

    expect(listAudibleIds(services)).toEqual(expectedIds)
  })

  it('arrows belong to chat while it is being read', async () => {
    await renderPlayer()
    await holdOk()
    await pressButton('Read chat')

    await pressKey('up')

    expect(getFocusedLabel()).toBe('Resume chat')
  })
})

describe('failures', () => {
  function renderRefusal(...error: Parameters<TestServices['api']['setError']>) {
    const services = createTestServices()
    services.api.setError(...error)
    return renderPlayer(createLiveItems(1), { services })
  }

  it.each(PLAYER_MODES)(
    'in mode %s shows the channel of a stream that is offline',
    async (defaultMode) => {
      const services = createTestServices()
      services.api.setError('POST /playback', 409, 'channel_offline')

      await renderPlayer(createLiveItems(1), { services, settings: { defaultMode } })

      expect(listRouteNames()).toEqual(['Home', 'Channel'])
    },
  )

  it.each([
    ['subscriber_only', /subscribers/],
    ['region_blocked', /your region/],
    ['playback_refused', /doesn’t allow/],
  ] as const)('gives the cause of %s', async (code, expectedCause) => {
    await renderRefusal('POST /playback', 403, code)

    expect(screen.getByText('This video cannot be played')).toBeOnTheScreen()
    expect(screen.getByText(expectedCause)).toBeOnTheScreen()
  })

  it('plays after Retry', async () => {
    const services = await renderRefusal('POST /playback', 502, 'upstream_unavailable')
    setPlaybackReplies(services.api)

    await pressOk()

    expect(listAudibleIds(services)).toEqual(['1'])
    expect(getFocusedLabel()).toBe('Video: Channel1')
  })

  it('gives focus to a failure that occurred under the overlay', async () => {
    const { video } = await renderPlayer()
    await pressOk()
    await runAction(() => video.getNativePlayer().failWith('Decoder init failed'))

    await pressBack()

    expect(getFocusedLabel()).toBe('Retry')
  })

  it('leaves focus in a chat that is being read', async () => {
    const { video } = await renderPlayer()
    await holdOk()
    await pressButton('Read chat')

    await runAction(() => video.getNativePlayer().failWith('Decoder init failed'))

    expect(getFocusedLabel()).toBe('Resume chat')
  })

  it('counts down while rate limited', async () => {
    await renderRefusal('POST /playback', 429, 'rate_limited', { 'retry-after': '20' })

    expect(screen.getByText('Trying again in 20 seconds.')).toBeOnTheScreen()
  })

  it('says Reconnecting while a playlist fails', async () => {
    const { video } = await renderPlayer()

    await runAction(() => video.getNativePlayer().failWith('Response code: 503'))

    expect(screen.getByRole('status', { name: 'Reconnecting' })).toBeOnTheScreen()
  })

  it('says that the stream is paused while offline', async () => {
    const { connectivity } = await renderPlayer()

    await runAction(() => connectivity.setOnline(false))

    expect(screen.getByText(/^The stream is paused/)).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Retry')
  })
})

describe('endings', () => {
  async function renderEndedStream(): Promise<TestServices> {
    const services = await renderPlayer()
    await endStream(services, '1', [createVideo(1)])
    return services
  }

  it('offers to wait when a stream has ended', async () => {
    await renderEndedStream()

    expect(screen.getByText('The stream has ended')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Wait')
  })

  it('plays the channel again when it returns during Wait', async () => {
    const services = await renderEndedStream()
    await pressButton('Wait')
    services.api.setReply('GET /channels/1/live', createPage([createStream(1)]))

    await advanceTime(20_000)
    await advanceTime(0)

    expect(listAudibleIds(services)).toEqual(['1'])
  })

  it('plays the broadcast of a stream that has ended', async () => {
    const services = await renderEndedStream()

    await pressButton('Watch the broadcast')

    expect(listAudibleIds(services)).toEqual(['video-1'])
  })

  it.each(['left', 'right'])('leaves %s to the buttons of a finished video', async (key) => {
    const { video } = await renderPlayer([VIDEO_ITEM])
    await runAction(() => video.getNativePlayer().playToEnd())

    await pressKey(key)

    expect(getButton('Watch again')).toBeOnTheScreen()
  })

  it('plays a finished video again from the start', async () => {
    const { video } = await renderPlayer([VIDEO_ITEM])
    await advanceTime(5000)
    await runAction(() => video.getNativePlayer().playToEnd())

    await pressButton('Watch again')

    expect(video.getNativePlayer().playing).toBe(true)
    expect(video.getNativePlayer().currentTime).toBeLessThan(1)
  })
})
