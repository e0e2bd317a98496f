import { encodeRecord } from '@/lib/storedRecord'
import { createClipItem, createLiveItem, createVideoItem } from '@/testing/fixtures'
import { createHistoryEntry, seedHistory } from '@/testing/history'
import { createMemoryStorage } from '@/testing/testServices'
import {
  clearHistory,
  deleteHistoryEntry,
  getHistoryEntries,
  getResumePositionSec,
  saveHistoryCheckpoint,
  saveHistoryEntry,
} from './historyStore'
import { GUEST_PROFILE_ID, loadProfile } from './profileStore'
import { useToastStore } from './toastStore'

const video = createVideoItem(1)

let storage: ReturnType<typeof createMemoryStorage>
const reloadProfile = () => loadProfile(storage, GUEST_PROFILE_ID)
const failWrites = () => jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'))

beforeEach(async () => {
  storage = createMemoryStorage()
  await reloadProfile()
})

describe('resume position', () => {
  it.each([
    ['the saved position of an unfinished video', video, 900, 900],
    ['0 for a finished video', video, 3600, 0],
    ['0 for a live stream', createLiveItem(1), 900, 0],
  ])('is %s', (_name, item, positionSec, expected) => {
    saveHistoryEntry(createHistoryEntry(item, positionSec))

    expect(getResumePositionSec(item)).toBe(expected)
  })

  it('is not shared with another profile', async () => {
    saveHistoryEntry(createHistoryEntry(video))

    await loadProfile(storage, 'user-1')

    expect(getResumePositionSec(video)).toBe(0)
  })
})

describe('checkpoints', () => {
  it('recovers the position after the app was killed', async () => {
    saveHistoryEntry(createHistoryEntry(video, 100, 60))
    saveHistoryCheckpoint(createHistoryEntry(video, 160))

    await reloadProfile()

    expect(getHistoryEntries('vod')).toEqual([createHistoryEntry(video, 160)])
  })

  it('writes nothing at a launch after a normal exit', async () => {
    saveHistoryEntry(createHistoryEntry(video))
    const setItem = jest.spyOn(storage, 'setItem')

    await reloadProfile()

    expect(setItem).not.toHaveBeenCalled()
  })

  it.each([
    ['deleting it', deleteHistoryEntry],
    ['deleting all', clearHistory],
  ])('leaves no stored trace of an entry after %s', (_name, deleteEntry) => {
    const entry = createHistoryEntry(video)
    saveHistoryEntry(entry)

    deleteEntry(entry)

    expect([...storage.items.values()].join()).not.toContain(video.id)
  })
})

describe('storage', () => {
  it.each([
    ['that is null', () => null],
    ['without an item', () => ({ ...createHistoryEntry(createVideoItem(2)), item: {} })],
    ['with a negative position', () => createHistoryEntry(createVideoItem(2), -1)],
    [
      'with an unreadable date',
      () => ({ ...createHistoryEntry(createVideoItem(2)), watchedAt: '?' }),
    ],
  ])('drops only an entry %s', async (_name, createDamagedEntry) => {
    const intactEntry = createHistoryEntry(video)
    const record = encodeRecord({ entries: [createDamagedEntry(), intactEntry] })
    storage.items.set('profile.guest.history.vod', record)

    await reloadProfile()

    expect(getHistoryEntries('vod')).toEqual([intactEntry])
  })

  it('keeps the other kinds when one list is unreadable', async () => {
    seedHistory(storage, [createHistoryEntry(createClipItem(1))])
    storage.items.set('profile.guest.history.vod', '{"version":1,"data":{"entr')

    await reloadProfile()

    expect(getHistoryEntries('clip')).toHaveLength(1)
  })

  it('keeps a full list of the longest titles under half of Android’s 2 MB row limit', async () => {
    const url = 'u'.repeat(200)
    const fields = { title: '😀'.repeat(140), avatarUrl: url, thumbnailUrl: url, posterUrl: url }
    const createLargeEntry = (number: number) => createHistoryEntry(createLiveItem(number, fields))
    seedHistory(
      storage,
      Array.from({ length: 500 }, (_, index) => createLargeEntry(index)),
    )
    await reloadProfile()

    saveHistoryEntry(createLargeEntry(500))

    const sizes = [...storage.items.values()].map((value) => Buffer.byteLength(value))
    expect(Math.max(...sizes)).toBeLessThan(1_000_000)
  })

  it('reports a failed write once', async () => {
    failWrites()

    saveHistoryEntry(createHistoryEntry(video))
    await jest.advanceTimersByTimeAsync(0)

    expect(useToastStore.getState().queue).toMatchObject([
      { title: 'Your last change wasn’t saved' },
    ])
  })

  it('saves an entry whose write failed with the next one', async () => {
    const setItem = failWrites()
    saveHistoryEntry(createHistoryEntry(video))
    setItem.mockRestore()

    saveHistoryEntry(createHistoryEntry(createClipItem(1)))
    await reloadProfile()

    expect(getResumePositionSec(video)).toBe(900)
  })
})
