import { screen } from '@testing-library/react-native'
import type { HistoryEntry } from '@/lib/history'
import { navigationRef, openHomeTab } from '@/navigation/actions'
import { showToast } from '@/stores/toastStore'
import { focusTab, getButton, pressButton, pressMenuItem } from '@/testing/controls'
import {
  createClipItem,
  createLiveItem,
  createPage,
  createStream,
  createVideo,
  createVideoItem,
} from '@/testing/fixtures'
import { createHistoryEntry, seedHistory } from '@/testing/history'
import {
  advanceTime,
  getFocusedLabel,
  holdOk,
  moveFocusTo,
  pressBack,
  pressOk,
  runAction,
} from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import { createTestServices, type TestServices } from '@/testing/testServices'

const getTab = (name: string) => screen.getByRole('tab', { name })
const createVideoEntries = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    createHistoryEntry(createVideoItem(index + 1), 900, index),
  )

const listEntryLabels = (): string[] =>
  screen
    .queryAllByRole('button', { name: /^(Stream|Video|Clip) \d/ })
    .map((entry) => entry.props.accessibilityLabel)
const listEntryTitles = () => listEntryLabels().map((label) => label.split(' · ')[0])

let services: TestServices
beforeEach(() => {
  services = createTestServices()
})

async function openHistory(entries: HistoryEntry[]): Promise<void> {
  seedHistory(services.storage, entries)
  await renderApp(services)
  await pressMenuItem('History')
}

describe('lists', () => {
  it('opens on the entry that was watched last', async () => {
    await openHistory([...createVideoEntries(1), createHistoryEntry(createLiveItem(1), 60, 60)])

    expect(getFocusedLabel()).toBe('Video 1 · Channel1 · Today · 15:00 of 1:00:00')
  })

  it.each([
    ['Live', 'Stream 1 · Channel1 · Game 1 · Yesterday · 2:11:08 into the stream'],
    ['Clips', 'Clip 1 · Channel1 · Game 1 · Today · Watched'],
  ])('shows the position under %s', async (tabName, expected) => {
    await openHistory([
      ...createVideoEntries(1),
      createHistoryEntry(createClipItem(1), 28, 60),
      createHistoryEntry(createLiveItem(1), 7868, 86_400),
    ])

    await pressOk(getTab(tabName))

    expect(listEntryLabels()).toEqual([expected])
  })

  it('stays on its tab when focus first enters the tab bar', async () => {
    await openHistory(createVideoEntries(1))

    await focusTab('Live')

    expect(getFocusedLabel()).toBe('Videos')
  })

  it.each([
    ['Live', 'No streams watched yet'],
    ['Videos', 'No videos watched yet'],
    ['Clips', 'No clips watched yet'],
  ])('explains an empty %s tab', async (tabName, expected) => {
    await openHistory([])

    await pressOk(getTab(tabName))

    expect(screen.getByText(expected)).toBeOnTheScreen()
  })

  it('mounts only the first rows of 500', async () => {
    await openHistory(createVideoEntries(500))

    expect(listEntryLabels()).toHaveLength(5)
  })

  it('opens from the offline message', async () => {
    seedHistory(services.storage, createVideoEntries(1))
    services.connectivity.setOnline(false)
    await renderApp(services)

    await pressButton('History')

    expect(getFocusedLabel()).toMatch(/^Video 1/)
    expect(services.api.requests).toEqual([])
  })
})

describe('deleting', () => {
  it('deletes one entry by its button, and focuses the next button', async () => {
    await openHistory(createVideoEntries(3))

    await pressButton('Delete Video 2')

    expect(listEntryTitles()).toEqual(['Video 1', 'Video 3'])
    expect(getFocusedLabel()).toBe('Delete Video 3')
  })

  it('deletes one entry after holding OK, and focuses the nearest entry', async () => {
    await openHistory(createVideoEntries(3))
    await holdOk(getButton(/^Video 3/))

    await pressButton('Delete')

    expect(listEntryTitles()).toEqual(['Video 1', 'Video 2'])
    expect(getFocusedLabel()).toMatch(/^Video 2/)
  })

  it('asks before deleting all, also after holding OK', async () => {
    await openHistory(createVideoEntries(2))
    await holdOk()

    await pressButton('Delete all')

    expect(screen.getByText('Delete all your history?')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Cancel')
  })

  it('keeps everything when OK is pressed twice on Delete all', async () => {
    await openHistory(createVideoEntries(2))
    await pressButton('Delete all')

    await pressOk()

    expect(listEntryTitles()).toEqual(['Video 1', 'Video 2'])
  })

  it('empties the other tabs too once Delete all is confirmed', async () => {
    await openHistory([...createVideoEntries(2), createHistoryEntry(createClipItem(1), 28, 60)])
    await pressButton('Delete all')

    await pressButton('Delete all')
    await pressOk(getTab('Clips'))

    expect(screen.getByText('No clips watched yet')).toBeOnTheScreen()
  })

  it('keeps Delete all while focus passes over an empty tab', async () => {
    await openHistory(createVideoEntries(1))

    await focusTab('Clips')

    expect(getButton('Delete all')).toBeOnTheScreen()
  })

  it('focuses a way forward after the last entry', async () => {
    await openHistory(createVideoEntries(1))

    await pressButton('Delete Video 1')

    expect(getFocusedLabel()).toBe('Find something to watch')
  })

  it('says when the change could not be saved', async () => {
    await openHistory(createVideoEntries(2))
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk is full'))

    await pressButton('Delete Video 1')

    expect(screen.getByText('Your last change wasn’t saved')).toBeOnTheScreen()
  })
})

describe('a video entry', () => {
  it.each([
    ['resumes at its position', 900, 900],
    ['restarts once finished', 3600, 0],
  ])('%s', async (_name, positionSec, expected) => {
    await openHistory([createHistoryEntry(createVideoItem(1), positionSec)])

    await pressOk()

    expect(services.video.getNativePlayer().currentTime).toBeCloseTo(expected, 0)
  })

  it('moves to the top with its focus after it is watched again', async () => {
    await openHistory(createVideoEntries(3))
    await pressButton(/^Video 3/)
    await advanceTime(20_000)

    await pressBack()

    expect(listEntryTitles()).toEqual(['Video 3', 'Video 1', 'Video 2'])
    expect(getFocusedLabel()).toBe('Video 3 · Channel1 · Today · 15:20 of 1:00:00')
  })
})

describe('a live entry', () => {
  const PAST_BROADCAST_ROUTE = {
    name: 'Player',
    params: { items: [{ kind: 'vod', id: 'video-1' }], startPositionSec: 1200 },
  }
  const openLiveHistory = () => openHistory([createHistoryEntry(createLiveItem(1), 1200)])

  beforeEach(() => {
    services.api.setReply('GET /channels/1/live', createPage([]))
    services.api.setReply('GET /channels/1/videos', createPage([createVideo(1)]))
  })

  it('opens the stream while it is still live', async () => {
    services.api.setReply(
      'GET /channels/1/live',
      createPage([createStream(1, { title: 'Renamed' })]),
    )
    await openLiveHistory()

    await pressOk()

    expect(navigationRef.getCurrentRoute()?.params).toMatchObject({
      items: [{ kind: 'live', title: 'Renamed' }],
    })
  })

  it.each([
    ['is offline', []],
    ['has started another broadcast', [createStream(1, { id: 'next' })]],
  ])('opens its past broadcast at the position when the channel %s', async (_name, streams) => {
    services.api.setReply('GET /channels/1/live', createPage(streams))
    await openLiveHistory()

    await pressOk()

    expect(navigationRef.getCurrentRoute()).toMatchObject(PAST_BROADCAST_ROUTE)
  })

  it('finds its past broadcast on a later page', async () => {
    const newerVideo = createVideo(2, { createdAt: new Date().toISOString() })
    const pages = [createPage([newerVideo], 'second'), createPage([createVideo(1)])]
    services.api.setReply('GET /channels/1/videos', () => pages.shift())
    await openLiveHistory()

    await pressOk()

    expect(navigationRef.getCurrentRoute()).toMatchObject(PAST_BROADCAST_ROUTE)
  })

  it('continues where its past broadcast was left', async () => {
    await openHistory([
      createHistoryEntry(createLiveItem(1), 1200),
      createHistoryEntry(createVideoItem(1), 2400),
    ])
    await pressOk(getTab('Live'))

    await pressButton(/^Stream 1/)

    expect(navigationRef.getCurrentRoute()?.params).toMatchObject({ startPositionSec: 2400 })
  })

  it('opens the channel once the search reaches older videos', async () => {
    services.api.setReply('GET /channels/1/videos', createPage([createVideo(2)], 'second'))
    await openLiveHistory()

    await pressOk()

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Channel',
      params: { channelId: '1' },
    })
    expect(services.api.getRequests('GET /channels/1/videos')).toHaveLength(1)
  })

  it('shows that it is opening, and sends one request for two presses', async () => {
    services.api.setNoReply('GET /channels/1/live')
    await openLiveHistory()

    await pressOk()
    await pressOk()

    expect(screen.getByText('Opening…')).toBeOnTheScreen()
    expect(services.api.getRequests('GET /channels/1/live')).toHaveLength(1)
  })

  it('says when the server does not answer', async () => {
    services.api.setNoReply('GET /channels/1/live')
    await openLiveHistory()
    await pressOk()

    await advanceTime(10_000)

    expect(screen.getByRole('alert')).toHaveTextContent(/No connection/)
  })

  it('opens after a rate limit has been reset', async () => {
    services.api.setError('GET /channels/1/live', 429, 'rate_limited', { 'retry-after': '4' })
    await openLiveHistory()
    await pressOk()
    services.api.setReply('GET /channels/1/live', createPage([]))

    await advanceTime(4000)

    expect(navigationRef.getCurrentRoute()).toMatchObject(PAST_BROADCAST_ROUTE)
  })

  it.each([
    ['focus has moved', () => moveFocusTo(getButton('Delete all'))],
    ['another tab has opened', () => runAction(() => openHomeTab('live'))],
  ])('opens nothing when %s before the reply', async (_name, leaveEntry) => {
    services.api.setReply(
      'GET /channels/1/live',
      () => new Promise((resolve) => setTimeout(() => resolve(createPage([])), 500)),
    )
    await openLiveHistory()
    await pressOk()

    await leaveEntry()
    await advanceTime(500)

    expect(navigationRef.getCurrentRoute()?.name).toBe('Home')
  })
})

describe('toasts', () => {
  it('appear to the left of Delete all', async () => {
    await openHistory(createVideoEntries(1))

    await runAction(() => showToast({ title: 'Channel1 is live' }))

    expect(screen.getByRole('alert')).toHaveStyle({ marginRight: 160 })
  })

  it('return to their corner while the Player covers History', async () => {
    await openHistory(createVideoEntries(1))
    await pressOk()

    await runAction(() => showToast({ title: 'Channel1 is live' }))

    expect(screen.getByRole('alert')).not.toHaveStyle({ marginRight: 160 })
  })
})
