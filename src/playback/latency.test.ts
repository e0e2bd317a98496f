import type { FakeNativePlayer } from '@/testing/FakeNativePlayer'
import { advanceSeconds, openPlayback, STREAM } from '@/testing/openPlayback'
import { createLiveEdgeReply, EDGE_DELAY_SEC } from '@/testing/playbackReplies'

async function watchStream(lowLatency = false) {
  const playback = await openPlayback(STREAM, { lowLatency })
  await advanceSeconds(10)
  return playback
}

async function stallRepeatedly(player: FakeNativePlayer, stallCount: number): Promise<void> {
  for (let index = 0; index < stallCount; index += 1) {
    player.stallFor(4000)
    await advanceSeconds(7)
  }
}

it.each([
  [false, 6],
  [true, 2],
])('with lowLatency %s stays %d s from the edge', async (lowLatency, expected) => {
  const { getState } = await watchStream(lowLatency)

  expect(getState()).toMatchObject({
    edgeLatencySec: expected,
    broadcasterLatencySec: expected + EDGE_DELAY_SEC,
  })
})

it('measures the same latency when the device clock is a minute off', async () => {
  const { getState } = await watchStream()

  jest.setSystemTime(Date.now() + 60_000)
  await advanceSeconds(1)

  expect(getState()).toMatchObject({ edgeLatencySec: 6, broadcasterLatencySec: 9 })
})

it('is back at the low-latency target within a minute of three 4 s stalls', async () => {
  const { getState, player } = await watchStream(true)

  await stallRepeatedly(player, 3)
  await advanceSeconds(30)

  expect(getState()).toMatchObject({ lowLatency: true, edgeLatencySec: 2, notice: null })
})

it('removes a small excess by rate, which the chosen speed does not show', async () => {
  const { getState, player } = await watchStream()

  player.stallFor(2000)
  await advanceSeconds(5)
  expect([player.playbackRate, getState().speed]).toEqual([1.1, 1])
  await advanceSeconds(30)

  expect(player.playbackRate).toBe(1)
  expect(getState().edgeLatencySec).toBeCloseTo(6, 0)
})

it('falls back to the normal playlist after a fourth stall', async () => {
  const { getState, player } = await watchStream(true)

  await stallRepeatedly(player, 4)

  expect(player.url).not.toContain('lowLatency')
  expect(getState()).toMatchObject({ notice: 'lowLatencyFallback', edgeLatencySec: 6 })
})

it('falls back to the normal playlist after one stall of over 10 s', async () => {
  const { getState, player } = await watchStream(true)

  player.stallFor(60_000)
  await advanceSeconds(12)

  expect(player.url).toMatch(/\?quality=auto$/)
  expect(getState()).toMatchObject({ notice: 'lowLatencyFallback', status: 'playing' })
})

it('does not catch up during an ad', async () => {
  const { api, getState, player } = await watchStream()
  api.setReply('GET /playback/1/live-edge', () => createLiveEdgeReply({ isAdBreak: true }))
  await advanceSeconds(11)

  player.stallFor(4000)
  await advanceSeconds(15)

  expect(getState().edgeLatencySec).toBe(10)
})

describe('after a pause', () => {
  async function pauseStream(durationSec: number) {
    const playback = await watchStream()
    playback.controller.pause()
    await advanceSeconds(durationSec)
    return playback
  }

  it('shows the growing distance from the edge', async () => {
    const { getState } = await pauseStream(10)

    expect(getState()).toMatchObject({ status: 'paused', isBehindLive: true, edgeLatencySec: 16 })
  })

  it('does not catch up', async () => {
    const { controller, getState } = await pauseStream(10)

    controller.play()
    await advanceSeconds(60)

    expect(getState()).toMatchObject({ status: 'playing', edgeLatencySec: 16 })
  })

  it('keeps the distance through a quality change', async () => {
    const { controller, getState } = await pauseStream(10)
    controller.play()

    controller.setOptions({ quality: '720p60' })
    await advanceSeconds(5)

    expect(getState().edgeLatencySec).toBeGreaterThanOrEqual(16)
    expect(getState().edgeLatencySec).toBeLessThanOrEqual(17)
  })

  it('still offers Go live once low latency is turned on', async () => {
    const { controller, getState } = await pauseStream(10)

    controller.setOptions({ lowLatency: true })
    await advanceSeconds(5)

    expect(getState()).toMatchObject({ status: 'paused', isBehindLive: true })
  })

  it('goes live without a reload', async () => {
    const { controller, getState, player } = await pauseStream(10)

    controller.goLive()
    await advanceSeconds(1)

    expect(getState()).toMatchObject({ status: 'playing', isBehindLive: false, edgeLatencySec: 6 })
    expect(player.loadedUrls).toHaveLength(1)
  })

  it('jumps to the edge with a notice once the position has left the window', async () => {
    const { controller, getState } = await pauseStream(40)

    controller.play()
    await advanceSeconds(1)

    expect(getState()).toMatchObject({ notice: 'jumpedToLive', edgeLatencySec: 6 })
  })

  it('stays paused when the player fails, and reloads on play', async () => {
    const { controller, getState, player, statuses } = await pauseStream(40)

    player.failWith('Source error')
    await advanceSeconds(60)
    controller.play()
    await advanceSeconds(1)

    expect(statuses).toEqual(['playing', 'paused', 'loading', 'playing'])
    expect(getState().notice).toBe('jumpedToLive')
  })
})

it.each([
  [2, false],
  [0.25, true],
])('returns from speed %d to 1 at the end of the window', async (speed, isBehindLive) => {
  const { controller, getState, player } = await watchStream()

  controller.setSpeed(speed)
  await advanceSeconds(60)

  expect(getState()).toMatchObject({ speed: 1, notice: 'speedReset', isBehindLive })
  expect(getState().edgeLatencySec).toBeLessThan(30)
  expect(player.playbackRate).toBe(1)
})
