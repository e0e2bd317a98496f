import { createClipItem, createLiveItem, createVideoItem } from '@/testing/fixtures'
import { createHistoryEntry } from '@/testing/history'
import { getWatchedFraction, shouldRecordPlayback, upsertEntry } from './history'

const stream = createLiveItem(1)
const video = createVideoItem(1)
const shortHighlight = createVideoItem(2, { durationSec: 20 })
const clip = createClipItem(1)

describe('shouldRecordPlayback', () => {
  const defaults = { hasEnded: false, isResumed: false }

  it.each([
    ['a stream after 30 s', stream, { playedSec: 30 }],
    ['a video after 30 s', video, { playedSec: 30 }],
    ['a short clip at its end', clip, { playedSec: 28, hasEnded: true }],
    ['a short highlight at its end', shortHighlight, { playedSec: 20, hasEnded: true }],
    ['a resumed video at once', video, { playedSec: 1, isResumed: true }],
  ])('records %s', (_name, item, progress) => {
    expect(shouldRecordPlayback(item, { ...defaults, ...progress })).toBe(true)
  })

  it.each([
    ['a video before 30 s', video, { playedSec: 29.9 }],
    ['a clip that was left early', clip, { playedSec: 20 }],
    ['a stream that ends before 30 s', stream, { playedSec: 10, hasEnded: true }],
    ['a long video that was skipped to its end', video, { playedSec: 5, hasEnded: true }],
    ['a resumed video that never played', video, { playedSec: 0, isResumed: true }],
  ])('ignores %s', (_name, item, progress) => {
    expect(shouldRecordPlayback(item, { ...defaults, ...progress })).toBe(false)
  })
})

describe('upsertEntry', () => {
  it('moves the entry of the same content to the front', () => {
    const other = createHistoryEntry(createVideoItem(2))
    const updated = createHistoryEntry(video, 200)

    const actual = upsertEntry([other, createHistoryEntry(video, 100)], updated)

    expect(actual).toEqual([updated, other])
  })

  it('keeps one entry for all broadcasts of a channel', () => {
    const nextBroadcast = createHistoryEntry(createLiveItem(1, { id: 'next' }))

    expect(upsertEntry([createHistoryEntry(stream)], nextBroadcast)).toEqual([nextBroadcast])
  })

  it('drops the oldest entry above 500', () => {
    const entries = Array.from({ length: 500 }, (_, index) =>
      createHistoryEntry(createVideoItem(index)),
    )
    const newest = createHistoryEntry(createVideoItem(500))

    expect(upsertEntry(entries, newest)).toEqual([newest, ...entries.slice(0, 499)])
  })
})

describe('getWatchedFraction', () => {
  it.each([
    ['a quarter of a video', video, 900, 0.25],
    ['the last 30 s of a video as finished', video, 3570, 1],
    ['half of a clip shorter than 30 s as unfinished', clip, 14, 0.5],
    ['a video of no length as finished', createVideoItem(1, { durationSec: 0 }), 0, 1],
  ])('counts %s', (_name, item, positionSec, expected) => {
    expect(getWatchedFraction(createHistoryEntry(item, positionSec))).toBe(expected)
  })

  it('measures against the new length of a video that has grown', () => {
    const grownVideo = createVideoItem(1, { durationSec: 7200 })

    expect(getWatchedFraction(createHistoryEntry(video, 3600), grownVideo)).toBe(0.5)
  })
})
