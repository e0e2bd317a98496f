import { createMessages, createReplayPage } from '@/testing/chatFixtures'
import type { RecordedRequest } from '@/testing/FakeApi'
import { advanceSeconds, openPlayback, VIDEO } from '@/testing/openPlayback'
import { ReplayChatFeed } from './ReplayChatFeed'

const ROUTE = 'GET /chat/video-1'

/** Starts the chat of a video that plays from 100 s. */
async function startFeed(reply: (request: RecordedRequest) => unknown = createReplayPage) {
  const { api, controller, getState } = await openPlayback(VIDEO)
  api.setReply(ROUTE, reply)
  const feed = new ReplayChatFeed({
    videoId: 'video-1',
    offsetSec: 0,
    playbackStore: controller.store,
  })
  const stopFeed = feed.start()
  await advanceSeconds(0)
  return {
    api,
    controller,
    feed,
    stopFeed,
    getPositionSec: () => Math.floor(getState().positionSec),
    listOffsets: () => feed.store.getState().entries.map(({ offsetSec }) => offsetSec),
    listRequestOffsets: () => api.getRequests(ROUTE).map(({ params }) => params.from),
  }
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index)
}

it('starts with the 15 s before the play position', async () => {
  const { listOffsets } = await startFeed()

  expect(listOffsets()).toEqual(listIntegers(85, 100))
})

it.each([
  [0.5, 115],
  [1, 130],
  [2, 160],
])('at speed %d shows each message up to %i s once', async (speed, expectedOffsetSec) => {
  const { controller, listOffsets } = await startFeed()

  controller.setSpeed(speed)
  await advanceSeconds(30)

  expect(listOffsets()).toEqual(listIntegers(85, expectedOffsetSec))
})

it('adds and requests nothing while the video is paused', async () => {
  const { controller, listOffsets, listRequestOffsets } = await startFeed()

  controller.pause()
  await advanceSeconds(60)

  expect(listOffsets().at(-1)).toBe(100)
  expect(listRequestOffsets()).toEqual([85, 105])
})

it.each([
  [5, 0],
  [90, 75],
  [110, 85],
  [2000, 1985],
])('after a seek to %i s shows the messages from %i s', async (positionSec, expectedFirstSec) => {
  const { controller, listOffsets } = await startFeed()

  controller.seekTo(positionSec)
  await advanceSeconds(0)

  expect(listOffsets()).toEqual(listIntegers(expectedFirstSec, positionSec))
})

it('discards a page that arrives after a later seek', async () => {
  const { controller, listOffsets } = await startFeed()

  controller.seekTo(1000)
  controller.seekTo(500)
  await advanceSeconds(0)

  expect(listOffsets()).toEqual(listIntegers(485, 500))
})

it('requests nothing after the last page', async () => {
  const { listRequestOffsets } = await startFeed((request) => ({
    ...createReplayPage(request),
    nextOffsetSec: null,
  }))

  await advanceSeconds(60)

  expect(listRequestOffsets()).toEqual([85])
})

it('closes, and requests no more, when the video no longer exists', async () => {
  const { api, feed, listRequestOffsets } = await startFeed()
  api.setError(ROUTE, 404, 'not_found')

  await advanceSeconds(60)

  expect(listRequestOffsets()).toEqual([85, 105, 125])
  expect(feed.store.getState().status).toBe('closed')
})

it('requests the play position again after an empty page’s delay', async () => {
  const { listRequestOffsets } = await startFeed(() => ({
    items: [],
    nextOffsetSec: null,
    retryAfterSec: 10.5,
  }))

  await advanceSeconds(15)

  expect(listRequestOffsets()).toEqual([85, 110])
})

describe('when 80 comments share one second and the next page is refused', () => {
  async function refuseSecondPage() {
    const items = createMessages(80).map((message) => ({ ...message, offsetSec: 105 }))
    const replay = await startFeed(() => ({ items, nextOffsetSec: 106 }))
    replay.api.setError(ROUTE, 429, 'rate_limited', { 'retry-after': '19.5' })
    await advanceSeconds(15)
    return replay
  }

  it('shows each comment once and waits while the video goes on', async () => {
    const { feed, getPositionSec, listOffsets, listRequestOffsets } = await refuseSecondPage()

    expect(listOffsets()).toHaveLength(80)
    expect(listRequestOffsets()).toEqual([85, 106])
    expect(feed.store.getState().status).toBe('reconnecting')
    expect(getPositionSec()).toBe(115)
  })

  it('retries from the play position', async () => {
    const { api, feed, listOffsets } = await refuseSecondPage()

    api.setReply(ROUTE, createReplayPage)
    await advanceSeconds(7)

    expect(listOffsets().slice(79)).toEqual([105, 120, 121, 122])
    expect(feed.store.getState().status).toBe('connected')
  })

  it('does not retry once it is stopped', async () => {
    const { listRequestOffsets, stopFeed } = await refuseSecondPage()

    stopFeed()
    await advanceSeconds(60)

    expect(listRequestOffsets()).toEqual([85, 106])
  })
})
