import { fireEvent, screen } from '@testing-library/react-native'
import { FOCUS_DEBOUNCE_MS } from '@/hooks/useDebouncedCardFocus'
import { REFRESH_INTERVAL_MS } from '@/hooks/useScreenQuery'
import type { ProfileSettings } from '@/lib/settings'
import { openChannel, openHomeTab, openItem } from '@/navigation/actions'
import { getHistoryEntries } from '@/stores/historyStore'
import { updateSettings } from '@/stores/settingsStore'
import { getCard } from '@/testing/catalog'
import { createLivePage, createPage, createStream, createVideoItem } from '@/testing/fixtures'
import { createHistoryEntry, seedHistory } from '@/testing/history'
import {
  advanceTime,
  getFocusedLabel,
  moveFocusTo,
  pressBack,
  pressOk,
  runAction,
} from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import { createTestServices, type TestServices } from '@/testing/testServices'

const listOpenPlayers = () => services.video.nativePlayers.filter((player) => !player.isReleased)

let services: TestServices
beforeEach(() => {
  services = createTestServices()
})

async function waitForPreview(): Promise<void> {
  await advanceTime(1000)
  await advanceTime(10)
}

async function renderPreview(settings: Partial<ProfileSettings> = {}): Promise<void> {
  await renderApp(services)
  await runAction(() => updateSettings(settings))
  await waitForPreview()
}

describe('starting', () => {
  it('plays the focused stream muted, on a surface that the gradients can cover', async () => {
    await renderPreview()

    expect(listOpenPlayers()).toMatchObject([{ playing: true, muted: true }])
    expect(screen.getByTestId('video-view')).toHaveProp('surfaceType', 'textureView')
    expect(screen.getByTestId('preview')).toBeVisible()
  })

  it('leaves the poster visible until the stream plays', async () => {
    services.api.setNoReply('POST /playback')

    await renderPreview()

    expect(screen.getByTestId('preview')).not.toBeVisible()
  })

  it('sends no request while focus is moving', async () => {
    await renderPreview()
    await advanceTime(5000)
    const requestCount = services.api.requests.length

    for (const number of [2, 3, 2, 1, 2, 3, 2, 1]) {
      await moveFocusTo(getCard(`Stream ${number}`))
      await advanceTime(FOCUS_DEBOUNCE_MS)
      await advanceTime(900)
    }

    expect(services.api.requests).toHaveLength(requestCount)
  })

  it('plays only the stream on which focus came to rest', async () => {
    await renderPreview()

    await moveFocusTo(getCard('Stream 2'))
    await advanceTime(FOCUS_DEBOUNCE_MS)
    await waitForPreview()

    expect(listOpenPlayers().map(({ url }) => url)).toEqual([
      expect.stringContaining('/playback/2/'),
    ])
  })

  it('plays nothing while previews are turned off', async () => {
    await renderPreview({ showPreviews: false })

    expect(services.api.getRequests('POST /playback')).toEqual([])
  })

  it('keeps playing when the same stream in another row takes focus before the blur', async () => {
    const streams = createPage([createStream(1, { title: 'Copy' })])
    const gameRows = [{ gameId: '1', gameName: 'Game 1', streams }]
    services.api.setReply('GET /live', { ...createLivePage(), gameRows })
    await renderPreview()

    await runAction(() => fireEvent(getCard('Copy'), 'focus'))
    await runAction(() => fireEvent(getCard('Stream 1'), 'blur'))

    expect(services.video.nativePlayers).toMatchObject([{ isReleased: false }])
  })

  it('keeps playing through a refresh of the list', async () => {
    await renderPreview()
    const page = createLivePage()
    const items = page.items.map((stream) => ({ ...stream, viewerCount: 5 }))
    services.api.setReply('GET /live', { ...page, items })

    await advanceTime(REFRESH_INTERVAL_MS)

    expect(services.video.nativePlayers).toMatchObject([{ isReleased: false }])
  })
})

describe('stopping', () => {
  it.each([
    ['another live card', () => moveFocusTo(getCard('Stream 2'))],
    ['the card of a video of the same channel', () => moveFocusTo(getCard('Video 1'))],
    ['the side menu', pressBack],
    ['another tab', () => runAction(() => openHomeTab('history'))],
    ['another screen', () => runAction(() => openChannel('1'))],
    ['the offline message', () => runAction(() => services.connectivity.setOnline(false))],
  ])('stops for %s', async (_name, leaveCard) => {
    seedHistory(services.storage, [createHistoryEntry(createVideoItem(1))])
    await renderPreview()

    await leaveCard()

    expect(services.video.nativePlayers).toMatchObject([{ isReleased: true }])
  })

  it('stops when the Player opens something else', async () => {
    await renderPreview()

    await runAction(() => openItem(createVideoItem(1)))

    expect(services.video.getNativePlayer(0).isReleased).toBe(true)
  })

  it('stops after five minutes, so that the TV can sleep', async () => {
    await renderPreview()

    await advanceTime(301_000)

    expect(listOpenPlayers()).toEqual([])
  })

  it.each([
    [403, 'region_blocked'],
    [429, 'rate_limited'],
  ] as const)('gives up silently after a %d', async (status, code) => {
    services.api.setError('POST /playback', status, code)
    await renderPreview()

    await advanceTime(60_000)

    expect(services.api.getRequests('POST /playback')).toHaveLength(1)
    expect(listOpenPlayers()).toEqual([])
    expect(getFocusedLabel()).toMatch(/^Stream 1/)
  })
})

describe('OK', () => {
  it.each<Partial<ProfileSettings>>([
    {},
    { defaultQuality: '480p30', lowLatency: true },
    { defaultMode: 'multi' },
  ])(
    'unmutes the same player without a request or a reload, with the settings %j',
    async (settings) => {
      await renderPreview(settings)

      await pressOk()
      await advanceTime(5000)

      expect(services.video.nativePlayers).toMatchObject([
        { isReleased: false, playing: true, muted: false, loadedUrls: [expect.any(String)] },
      ])
      expect(services.api.getRequests('POST /playback')).toHaveLength(1)
    },
  )

  it('plays a preview that the system had paused', async () => {
    await renderPreview()
    services.video.getNativePlayer().pause()
    await advanceTime(2000)

    await pressOk()
    await advanceTime(10)

    expect(listOpenPlayers()).toMatchObject([{ playing: true }])
  })

  it('leaves the player in one view', async () => {
    await renderPreview()

    await pressOk()

    expect(screen.getAllByTestId('video-view', { includeHiddenElements: true })).toHaveLength(1)
  })

  it('does not count the preview as history', async () => {
    await renderPreview()
    await advanceTime(60_000)
    await pressOk()
    await advanceTime(10_000)

    await pressBack()

    expect(getHistoryEntries('live')).toEqual([])
  })

  it('starts a new muted preview after Back', async () => {
    await renderPreview()
    await pressOk()

    await pressBack()
    await waitForPreview()

    expect(services.video.nativePlayers).toMatchObject([
      { isReleased: true },
      { playing: true, muted: true },
    ])
  })
})
