import { renderHook } from '@testing-library/react-native'
import { getContentId, type MediaItem } from '@/lib/catalogItem'
import { getHistoryEntries, saveHistoryEntry } from '@/stores/historyStore'
import { GUEST_PROFILE_ID, loadProfile } from '@/stores/profileStore'
import { createClipItem, createLiveItem, createVideoItem } from '@/testing/fixtures'
import { createHistoryEntry } from '@/testing/history'
import { advanceSeconds, openPlayback } from '@/testing/openPlayback'
import { createMemoryStorage } from '@/testing/testServices'
import { useHistoryRecorder } from './useHistoryRecorder'

/** The fixtures' stream started 2 h 14 min before the tests' clock, and plays 9 s behind it. */
const STREAM_START_POSITION_SEC = 8040 - 9

const stream = createLiveItem(1)
const video = createVideoItem(1)

let storage: ReturnType<typeof createMemoryStorage>
beforeEach(async () => {
  storage = createMemoryStorage()
  await loadProfile(storage, GUEST_PROFILE_ID)
})

async function startWatching(item: MediaItem, { startPositionSec = 0, previewSec = 0 } = {}) {
  const playback = await openPlayback({
    kind: item.kind,
    contentId: getContentId(item),
    startPositionSec,
  })
  await advanceSeconds(previewSec)
  const { rerender, unmount } = renderHook(
    (currentItem: MediaItem) => useHistoryRecorder(currentItem, playback.controller),
    { initialProps: item },
  )
  return { ...playback, rerender, unmount }
}

const listPositions = (kind: MediaItem['kind']) =>
  getHistoryEntries(kind).map((entry) => Math.round(entry.positionSec))

describe('the 30 s rule', () => {
  it.each([
    [29, []],
    [45, [45]],
  ])('after %d s of a video records the positions %j', async (durationSec, expected) => {
    const { unmount } = await startWatching(video)
    await advanceSeconds(durationSec)

    unmount()

    expect(listPositions('vod')).toEqual(expected)
  })

  it('counts neither a seek nor a pause', async () => {
    const { controller, unmount } = await startWatching(video)
    controller.seekTo(1000)
    await advanceSeconds(10)
    controller.pause()
    await advanceSeconds(60)

    unmount()

    expect(listPositions('vod')).toEqual([])
  })

  it('does not count the time that the stream played as a preview', async () => {
    const { unmount } = await startWatching(stream, { previewSec: 60 })
    await advanceSeconds(10)

    unmount()

    expect(listPositions('live')).toEqual([])
  })

  it('keeps counting when the title changes', async () => {
    const { rerender, unmount } = await startWatching(stream)
    await advanceSeconds(20)
    rerender({ ...stream, title: 'New title' })
    await advanceSeconds(20)

    unmount()

    expect(getHistoryEntries('live')).toMatchObject([{ item: { title: 'New title' } }])
  })

  it('records a short clip when it ends', async () => {
    const { player } = await startWatching(createClipItem(1, { durationSec: 12 }))
    player.duration = 12

    await advanceSeconds(13)

    expect(listPositions('clip')).toEqual([12])
  })

  it('updates a resumed video after a few seconds', async () => {
    saveHistoryEntry(createHistoryEntry(video, 900))
    const { unmount } = await startWatching(video, { startPositionSec: 900 })
    await advanceSeconds(5)

    unmount()

    expect(listPositions('vod')).toEqual([905])
  })

  it('keeps the saved position after a few seconds in another part of the video', async () => {
    saveHistoryEntry(createHistoryEntry(video, 900))
    const { unmount } = await startWatching(video, { startPositionSec: 60 })
    await advanceSeconds(5)

    unmount()

    expect(listPositions('vod')).toEqual([900])
  })
})

describe('saving', () => {
  it('records the time into the broadcast of the last frame played', async () => {
    const { controller, unmount } = await startWatching(stream)
    await advanceSeconds(40)
    controller.pause()
    await advanceSeconds(600)

    unmount()

    expect(listPositions('live')).toEqual([STREAM_START_POSITION_SEC + 40])
  })

  it('writes only the small checkpoint record, every 10 s', async () => {
    const setItem = jest.spyOn(storage, 'setItem')
    await startWatching(video)

    await advanceSeconds(65)

    const keys = setItem.mock.calls.map(([key]) => key)
    expect(keys).toEqual(Array(4).fill('profile.guest.history.checkpoints'))
  })

  it('loses under 10 s when the app is killed', async () => {
    await startWatching(video)
    await advanceSeconds(58)

    await loadProfile(storage, GUEST_PROFILE_ID)

    expect(listPositions('vod')).toEqual([50])
  })

  it('saves when another screen covers the Player', async () => {
    const { controller } = await startWatching(video)
    await advanceSeconds(45)

    controller.suspend()

    expect(listPositions('vod')).toEqual([45])
  })

  it('saves a seek that was made while paused', async () => {
    const { controller, unmount } = await startWatching(video)
    await advanceSeconds(45)
    controller.pause()
    controller.seekTo(600)

    unmount()

    expect(listPositions('vod')).toEqual([600])
  })

  it('adds nothing to the profile that replaces the viewer', async () => {
    const { unmount } = await startWatching(video)
    await advanceSeconds(45)
    await loadProfile(storage, 'user-2')

    unmount()

    expect(listPositions('vod')).toEqual([])
  })
})
