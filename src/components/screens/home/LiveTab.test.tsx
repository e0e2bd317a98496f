import { screen } from '@testing-library/react-native'
import { HeroHeader } from '@/components/sections/home/HeroHeader'
import { FOCUS_DEBOUNCE_MS } from '@/hooks/useDebouncedCardFocus'
import { REFRESH_INTERVAL_MS } from '@/hooks/useScreenQuery'
import { createNumbers, getCard, listCardTitles } from '@/testing/catalog'
import { createLivePage, createPage, createStream } from '@/testing/fixtures'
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

let services: TestServices
beforeEach(() => {
  services = createTestServices()
})

describe('content', () => {
  it('focuses the first card', async () => {
    await renderApp(services)

    expect(getFocusedLabel()).toBe('Stream 1 · Channel1 · Game 1 · 48.2K watching')
  })

  it('shows the focused card in the header', async () => {
    await renderApp(services)

    await moveFocusTo(getCard('Stream 2'))
    await advanceTime(FOCUS_DEBOUNCE_MS)

    expect(screen.getByRole('heading', { name: 'Stream 2' })).toBeOnTheScreen()
  })

  it('leaves the header alone while focus passes over cards', async () => {
    await renderApp(services)

    await moveFocusTo(getCard('Stream 2'))
    await advanceTime(100)
    await moveFocusTo(getCard('Stream 3'))
    await advanceTime(100)

    expect(screen.getByRole('heading', { name: 'Stream 1' })).toBeOnTheScreen()
  })

  it('does not render the header again for a card that focus passes', async () => {
    await renderApp(services)
    await moveFocusTo(getCard('Stream 2'))
    const expected = screen.UNSAFE_getByType(HeroHeader).props

    await moveFocusTo(getCard('Stream 3'))

    expect(screen.UNSAFE_getByType(HeroHeader).props).toBe(expected)
  })

  it('commits once for an arrow key while the next page loads', async () => {
    const onCommit = jest.fn()
    services.api.setReply('GET /live', createLivePage(createNumbers(12), 'page-2'))
    await renderApp(services, onCommit)
    services.api.setNoReply('GET /live')
    for (const number of [2, 3, 4]) await moveFocusTo(getCard(`Stream ${number}`))
    onCommit.mockClear()

    await moveFocusTo(getCard('Stream 5'))

    expect(onCommit).toHaveBeenCalledTimes(1)
  })

  it('shows the last card in the header when focus leaves it at once for the menu', async () => {
    await renderApp(services)
    await moveFocusTo(getCard('Stream 2'))

    await pressBack()
    await advanceTime(FOCUS_DEBOUNCE_MS)

    expect(screen.getByRole('heading', { name: 'Stream 2' })).toBeOnTheScreen()
  })

  it('shows a row for each game', async () => {
    const gameRows = [{ gameId: '7', gameName: 'Chess', streams: createPage([createStream(9)]) }]
    services.api.setReply('GET /live', { ...createLivePage(), gameRows })

    await renderApp(services)

    expect(screen.getByRole('heading', { name: 'Chess' })).toBeOnTheScreen()
    expect(getCard('Stream 9')).toBeOnTheScreen()
  })
})

describe('refresh', () => {
  it('keeps the order of the cards under the focus', async () => {
    await renderApp(services)
    services.api.setReply('GET /live', createLivePage([4, 3, 2, 1]))

    await advanceTime(REFRESH_INTERVAL_MS)

    expect(listCardTitles('Stream')).toEqual(['Stream 1', 'Stream 2', 'Stream 3', 'Stream 4'])
  })

  it('moves focus to the nearest card when the focused stream ends', async () => {
    await renderApp(services)
    await moveFocusTo(getCard('Stream 2'))
    services.api.setReply('GET /live', createLivePage([1, 3]))

    await advanceTime(REFRESH_INTERVAL_MS)

    expect(getFocusedLabel()).toMatch(/^Stream 3/)
  })

  it('keeps the cards when it fails', async () => {
    await renderApp(services)
    services.api.setError('GET /live', 502, 'upstream_unavailable')

    await advanceTime(REFRESH_INTERVAL_MS)

    expect(listCardTitles('Stream')).toHaveLength(3)
  })
})

describe('states', () => {
  it('keeps focus on the menu while loading', async () => {
    services.api.setNoReply('GET /live')

    await renderApp(services)

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Live')
  })

  it('explains an empty list', async () => {
    services.api.setReply('GET /live', createLivePage([]))

    await renderApp(services)

    expect(screen.getByText('Nobody is live right now')).toBeOnTheScreen()
  })

  it('loads the cards on Retry after an error', async () => {
    services.api.setError('GET /live', 502, 'upstream_unavailable')
    await renderApp(services)
    services.api.setReply('GET /live', createLivePage())

    await pressOk()

    expect(getFocusedLabel()).toMatch(/^Stream 1/)
  })

  it('treats 10 s without a reply as no connection', async () => {
    services.api.setNoReply('GET /live')
    await renderApp(services)

    await advanceTime(10_000)

    expect(screen.getByText('No connection')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Retry')
  })

  it('counts down without a request while rate limited', async () => {
    services.api.setError('GET /live', 429, 'rate_limited', { 'retry-after': '20' })
    await renderApp(services)

    await advanceTime(1000)

    expect(screen.getByText('Trying again in 19 seconds.')).toBeOnTheScreen()
    expect(services.api.getRequests('GET /live')).toHaveLength(1)
  })

  it('retries by itself at the reset time', async () => {
    services.api.setError('GET /live', 429, 'rate_limited', { 'retry-after': '20' })
    await renderApp(services)
    services.api.setReply('GET /live', createLivePage())

    await advanceTime(20_000)

    expect(getCard('Stream 1')).toBeOnTheScreen()
  })

  it('covers the screen while offline', async () => {
    await renderApp(services)

    await runAction(() => services.connectivity.setOnline(false))

    expect(screen.getByText('No connection')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Retry')
  })

  it('returns to the same card when the connection returns', async () => {
    await renderApp(services)
    await moveFocusTo(getCard('Stream 3'))
    await runAction(() => services.connectivity.setOnline(false))

    await runAction(() => services.connectivity.setOnline(true))

    expect(getFocusedLabel()).toMatch(/^Stream 3/)
  })
})
