import { focusManager, onlineManager } from '@tanstack/react-query'
import type { ErrorCode } from '@/api/schema.gen'
import { createPage, createStream } from '@/testing/fixtures'
import { advanceSeconds, openPlayback, STREAM, VIDEO } from '@/testing/openPlayback'
import { createLiveEdgeReply, setPlaybackReplies } from '@/testing/playbackReplies'
import { createTestServices } from '@/testing/testServices'

const LIVE_EDGE_ROUTE = 'GET /playback/1/live-edge'
const CHANNEL_ROUTE = 'GET /channels/1/live'

function openWithError(status: number, code: ErrorCode, headers?: Record<string, string>) {
  const services = createTestServices()
  services.api.setError('POST /playback', status, code, headers)
  return openPlayback(STREAM, {}, services)
}

describe('on opening', () => {
  it.each([
    [404, 'channel_offline', 'channelOffline'],
    [404, 'not_found', 'notFound'],
    [403, 'subscriber_only', 'subscriberOnly'],
    [403, 'region_blocked', 'regionBlocked'],
    [403, 'playback_refused', 'refused'],
    [502, 'upstream_unavailable', 'unreachable'],
  ] as const)('%d %s fails as %s, without a retry', async (status, code, cause) => {
    const { api, getState } = await openWithError(status, code)

    await advanceSeconds(60)

    expect(getState()).toMatchObject({ status: 'failed', failure: { cause } })
    expect(api.requests).toHaveLength(1)
  })

  it('a timeout is retried on request', async () => {
    const services = createTestServices()
    services.api.setNoReply('POST /playback')
    const { controller, getState } = await openPlayback(STREAM, {}, services)
    await advanceSeconds(10)
    expect(getState().failure).toEqual({ cause: 'unreachable' })

    setPlaybackReplies(services.api)
    controller.retry()
    await advanceSeconds(0)

    expect(getState()).toMatchObject({ status: 'playing', failure: null })
  })

  it('a 429 is retried at its reset time', async () => {
    const { api, getState } = await openWithError(429, 'rate_limited', { 'retry-after': '20' })
    setPlaybackReplies(api)

    await advanceSeconds(19)
    expect(getState().failure).toEqual({ cause: 'rateLimited', retryAt: Date.now() + 1000 })
    await advanceSeconds(2)
    expect(getState().status).toBe('playing')
  })

  it('a 429 is not retried on request before its reset time', async () => {
    const { api, controller, getState } = await openWithError(429, 'rate_limited', {
      'retry-after': '20',
    })

    controller.retry()
    await advanceSeconds(19)

    expect(api.requests).toHaveLength(1)
    expect(getState().failure).toEqual({ cause: 'rateLimited', retryAt: Date.now() + 1000 })
  })

  it('a failure is retried by play', async () => {
    const { api, controller, getState } = await openWithError(502, 'upstream_unavailable')
    setPlaybackReplies(api)

    controller.play()
    await advanceSeconds(0)

    expect(getState().status).toBe('playing')
  })
})

describe.each([STREAM, VIDEO])('when the connection returns, $kind content', (content) => {
  it('stays paused after a deliberate pause', async () => {
    const { controller, getState, player } = await openPlayback(content)
    controller.pause()

    onlineManager.setOnline(false)
    onlineManager.setOnline(true)
    await advanceSeconds(5)

    expect([getState().status, player.playing]).toEqual(['paused', false])
  })

  it('plays on request after a deliberate pause', async () => {
    const { controller, player } = await openPlayback(content)
    controller.pause()
    onlineManager.setOnline(false)
    onlineManager.setOnline(true)

    controller.play()
    await advanceSeconds(1)

    expect(player.playing).toBe(true)
  })

  it('resumes although Pause was pressed while offline', async () => {
    const { controller, player } = await openPlayback(content)
    onlineManager.setOnline(false)
    controller.pause()

    onlineManager.setOnline(true)
    await advanceSeconds(1)

    expect(player.playing).toBe(true)
  })
})

describe('a stream', () => {
  it('reconnects, and never ends, while its playlist fails for 20 s', async () => {
    const { api, player, statuses } = await openPlayback(STREAM)
    api.setReply(CHANNEL_ROUTE, createPage([createStream(1)]))
    api.setError(LIVE_EDGE_ROUTE, 502, 'upstream_unavailable')

    player.failWith('Source error Response code: 502')
    await advanceSeconds(20)
    api.setReply(LIVE_EDGE_ROUTE, () => createLiveEdgeReply())
    await advanceSeconds(6)

    expect(statuses).toEqual(['playing', 'reconnecting', 'playing'])
  })

  it('reuses its playback after a long stall and a quality change, so an ad plays once', async () => {
    const { api, controller, player } = await openPlayback(STREAM)

    player.stallFor(60_000)
    await advanceSeconds(15)
    controller.setOptions({ quality: '480p30' })
    await advanceSeconds(1)

    expect(player.loadedUrls).toHaveLength(3)
    expect(api.getRequests('POST /playback')).toHaveLength(1)
  })

  it('ends only once the API confirms that the channel is offline', async () => {
    const { api, getState, player } = await openPlayback(STREAM)
    api.setError('POST /playback', 404, 'channel_offline')
    api.setReply(CHANNEL_ROUTE, createPage([createStream(1)]))

    player.playToEnd()
    await advanceSeconds(30)
    expect(getState().status).toBe('reconnecting')
    api.setReply(CHANNEL_ROUTE, createPage([]))
    await advanceSeconds(5)

    expect(getState().status).toBe('ended')
    expect(player.loadedUrls).toHaveLength(1)
  })

  it('does not end while the API fails too', async () => {
    const { api, getState, player } = await openPlayback(STREAM)
    api.setNoReply(LIVE_EDGE_ROUTE)
    api.setNoReply(CHANNEL_ROUTE)

    player.failWith('Source error')
    await advanceSeconds(300)

    expect(getState().status).toBe('reconnecting')
  })

  it('pauses while offline', async () => {
    const { getState, player } = await openPlayback(STREAM)

    onlineManager.setOnline(false)
    await advanceSeconds(60)

    expect([getState().status, player.playing]).toEqual(['offline', false])
  })

  it('resumes at the edge when the connection returns', async () => {
    const { getState } = await openPlayback(STREAM)
    onlineManager.setOnline(false)
    await advanceSeconds(60)

    onlineManager.setOnline(true)
    await advanceSeconds(1)

    expect(getState()).toMatchObject({ status: 'playing', edgeLatencySec: 6 })
  })

  it('replaces an expired playback after waking, once the network returns', async () => {
    const { api, getState } = await openPlayback(STREAM)
    focusManager.setFocused(false)
    onlineManager.setOnline(false)
    api.setError(LIVE_EDGE_ROUTE, 404, 'not_found')

    focusManager.setFocused(true)
    await advanceSeconds(5)
    onlineManager.setOnline(true)
    await advanceSeconds(1)

    expect(getState().status).toBe('playing')
    expect(api.getRequests('POST /playback')).toHaveLength(2)
  })

  it('fails at once when the device has no free decoder', async () => {
    const { getState, player } = await openPlayback(STREAM)

    player.failWith('MediaCodecVideoRenderer error Decoder init failed: c2.android.avc.decoder')

    expect(getState()).toMatchObject({ status: 'failed', failure: { cause: 'noDecoder' } })
  })
})

describe('a video', () => {
  it('continues at its position on a new playback when the old one has expired', async () => {
    const { api, player } = await openPlayback(VIDEO)
    await advanceSeconds(10)
    api.setError('GET /playback/video-1', 404, 'not_found')

    player.failWith('Source error Response code: 404')
    await advanceSeconds(1)

    expect(player.currentTime).toBeCloseTo(110.5)
    expect(api.getRequests('POST /playback')).toHaveLength(2)
  })

  it('fails when every reload fails', async () => {
    const { getState, player } = await openPlayback(VIDEO)
    player.loadErrorMessage = 'Source error Response code: 403'

    player.failWith(player.loadErrorMessage)
    await advanceSeconds(30)

    expect(getState()).toMatchObject({ failure: { cause: 'unplayable' }, positionSec: 100 })
  })
})
