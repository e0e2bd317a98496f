import { focusManager } from '@tanstack/react-query'
import { advanceSeconds, openPlayback, STREAM, VIDEO } from '@/testing/openPlayback'
import { delayPlaybackReplies, setPlaybackReplies } from '@/testing/playbackReplies'
import { createTestServices } from '@/testing/testServices'

describe('opening', () => {
  it('plays a stream after one request', async () => {
    const { api, statuses, player } = await openPlayback(STREAM)

    expect(statuses).toEqual(['playing'])
    expect(player.playing).toBe(true)
    expect(api.requests).toMatchObject([{ route: 'POST /playback', body: STREAM }])
  })

  it('starts a video at its start position', async () => {
    const { getState } = await openPlayback(VIDEO)

    await advanceSeconds(5)

    expect(getState()).toMatchObject({ positionSec: 105, durationSec: 3600, edgeLatencySec: null })
  })

  it('starts muted', async () => {
    const { player } = await openPlayback(STREAM, { muted: true })

    expect(player.muted).toBe(true)
  })

  it('unmutes without a reload', async () => {
    const { controller, player } = await openPlayback(STREAM, { muted: true })

    controller.setMuted(false)

    expect(player.muted).toBe(false)
    expect(player.loadedUrls).toHaveLength(1)
  })
})

describe('readouts', () => {
  it('are null until the player supplies them', async () => {
    const { getState } = await openPlayback(STREAM)

    expect(getState()).toMatchObject({
      track: null,
      bufferSec: null,
      networkHealth: null,
      droppedFrameCount: null,
      broadcasterLatencySec: null,
    })
  })

  it('change the state once a second', async () => {
    const { controller } = await openPlayback(STREAM)
    const handleChange = jest.fn()
    controller.store.subscribe(handleChange)

    await advanceSeconds(60)

    expect(handleChange).toHaveBeenCalledTimes(60)
  })

  it('count neither seeks, pauses nor stalls as played', async () => {
    const { controller, getState, player } = await openPlayback(VIDEO)
    await advanceSeconds(5)

    controller.seekTo(1000)
    player.stallFor(3000)
    await advanceSeconds(5)
    controller.pause()
    await advanceSeconds(60)

    expect(getState().playedSec).toBe(7)
  })

  it('rate the network poor for 30 s after a stall', async () => {
    const { getState, player } = await openPlayback(VIDEO)
    await advanceSeconds(5)

    player.stallFor(1000)

    await advanceSeconds(31)
    expect(getState().networkHealth).toBe('poor')
    await advanceSeconds(1)
    expect(getState().networkHealth).toBe('good')
  })

  it('do not take the buffering of a seek for a stall', async () => {
    const { controller, getState, player } = await openPlayback(VIDEO)
    await advanceSeconds(5)

    controller.seekTo(1000)
    player.stallFor(3000)
    await advanceSeconds(5)

    expect(getState().networkHealth).toBe('good')
  })

  it('give a notice after 10 s of dropped frames', async () => {
    const { getState, player } = await openPlayback(STREAM)

    player.droppedFramesPerSec = 7
    await advanceSeconds(12)

    expect(getState().notice).toBe('droppedFrames')
  })

  it('do not repeat a dismissed notice of dropped frames', async () => {
    const { controller, getState, player } = await openPlayback(STREAM)
    player.droppedFramesPerSec = 7
    await advanceSeconds(12)

    controller.dismissNotice()
    await advanceSeconds(60)

    expect(getState().notice).toBeNull()
  })
})

describe('quality', () => {
  it('keeps a preference that the stream lacks', async () => {
    const services = createTestServices()
    setPlaybackReplies(services.api, {
      qualities: [{ name: '720p30', height: 720, frameRate: 30 }],
    })

    const { getState, player } = await openPlayback(STREAM, { quality: '1080p60' }, services)

    expect(player.url).toContain('quality=1080p60')
    expect(getState()).toMatchObject({ status: 'playing', quality: '1080p60' })
  })

  it('changes at the same position and speed, without a request', async () => {
    const { api, controller, getState } = await openPlayback(VIDEO)
    controller.setSpeed(2)
    await advanceSeconds(10)

    controller.setOptions({ quality: '480p30' })
    await advanceSeconds(1)

    expect(getState()).toMatchObject({ positionSec: 122, track: { height: 480 } })
    expect(api.requests).toHaveLength(1)
  })

  it('leaves a paused video paused', async () => {
    const { controller, player } = await openPlayback(VIDEO)
    controller.pause()

    controller.setOptions({ quality: '480p30' })
    await advanceSeconds(1)

    expect(player.playing).toBe(false)
  })

  it('does not reload for options without effect', async () => {
    const { controller, player } = await openPlayback(VIDEO, { quality: '480p30' })

    controller.setOptions({ quality: '480p30', maxHeight: 720, lowLatency: true })

    expect(player.loadedUrls).toHaveLength(1)
  })
})

describe('a video', () => {
  it.each([
    [-5, 0],
    [9999, 3600],
  ])('clamps a seek to %d at %d', async (positionSec, expected) => {
    const { controller, getState } = await openPlayback(VIDEO)
    await advanceSeconds(1)

    controller.seekTo(positionSec)

    expect(getState().positionSec).toBe(expected)
  })

  it('starts at the position of a seek during its load', async () => {
    const services = createTestServices()
    delayPlaybackReplies(services.api, 3000)
    const { controller, player } = await openPlayback(VIDEO, {}, services)

    controller.seekTo(500)
    await advanceSeconds(3)

    expect(player.currentTime).toBeCloseTo(500)
  })

  it('ends at its duration', async () => {
    const { getState } = await openPlayback({ ...VIDEO, startPositionSec: 3597 })

    await advanceSeconds(5)

    expect(getState()).toMatchObject({ status: 'ended', positionSec: 3600 })
  })

  it('plays from the start after its end', async () => {
    const { controller, getState } = await openPlayback({ ...VIDEO, startPositionSec: 3597 })
    await advanceSeconds(5)

    controller.play()
    await advanceSeconds(0)

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 0 })
  })
})

describe('suspension', () => {
  it('unloads a video', async () => {
    const { controller, player } = await openPlayback(VIDEO)

    controller.suspend()
    await advanceSeconds(60)

    expect(player).toMatchObject({ url: null, playing: false })
  })

  it('keeps the position of a video', async () => {
    const { controller, getState } = await openPlayback(VIDEO)
    await advanceSeconds(10)
    controller.suspend()
    await advanceSeconds(60)

    controller.resume()
    await advanceSeconds(1)

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 111 })
  })

  it('sends no request in the background', async () => {
    const { api } = await openPlayback(STREAM)

    focusManager.setFocused(false)
    await advanceSeconds(300)

    expect(api.requests).toHaveLength(1)
  })

  it('returns a stream to the edge in the foreground', async () => {
    const { getState } = await openPlayback(STREAM)
    focusManager.setFocused(false)
    await advanceSeconds(300)

    focusManager.setFocused(true)
    await advanceSeconds(1)

    expect(getState()).toMatchObject({ status: 'playing', edgeLatencySec: 6 })
  })

  it('ends the pause of a stream', async () => {
    const { controller, getState } = await openPlayback(STREAM)
    controller.pause()

    controller.suspend()
    controller.resume()
    await advanceSeconds(1)

    expect(getState()).toMatchObject({ status: 'playing', isBehindLive: false })
  })

  it('stays silent under another screen when the app returns to the foreground', async () => {
    const { controller, player } = await openPlayback(STREAM)
    controller.suspend()

    focusManager.setFocused(false)
    focusManager.setFocused(true)
    controller.play()
    await advanceSeconds(1)

    expect(player.playing).toBe(false)
  })
})

describe('release', () => {
  it('leaves only the second stream audible when the first opens late', async () => {
    const services = createTestServices()
    delayPlaybackReplies(services.api, 3000)
    const first = await openPlayback(STREAM, {}, services)

    first.controller.release()
    setPlaybackReplies(services.api)
    const second = await openPlayback({ kind: 'live', contentId: '2' }, {}, services)
    await advanceSeconds(5)

    expect(first.player).toMatchObject({ isReleased: true, playing: false, loadedUrls: [] })
    expect(second.player).toMatchObject({ playing: true, muted: false })
  })

  it('stops every timer', async () => {
    const { controller } = await openPlayback(STREAM)

    controller.release()
    await advanceSeconds(60)

    expect(jest.getTimerCount()).toBe(0)
  })

  it('ignores later commands', async () => {
    const { api, controller } = await openPlayback(STREAM)
    controller.release()

    controller.retry()
    controller.release()
    await advanceSeconds(60)

    expect(api.requests).toHaveLength(1)
  })
})
