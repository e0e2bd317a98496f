import { screen } from '@testing-library/react-native'
import { REFRESH_INTERVAL_MS } from '@/hooks/useScreenQuery'
import { openHomeTab } from '@/navigation/actions'
import {
  addCatalogReplies,
  createNumbers,
  getCard,
  listCardTitles,
  scrollList,
} from '@/testing/catalog'
import { createGame, createPage } from '@/testing/fixtures'
import {
  advanceTime,
  getFocusedLabel,
  moveFocusTo,
  pressBack,
  pressOk,
  runAction,
} from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import type { TestServices } from '@/testing/testServices'

const LINE_HEIGHT = 211

let services: TestServices
beforeEach(async () => {
  services = await renderApp(addCatalogReplies())
})

/** Each page's cursor is its index. */
function setPages(...pages: number[][]) {
  services.api.setReply('GET /games', ({ params }) => {
    const index = Number(params.cursor ?? 0)
    const nextCursor = index + 1 < pages.length ? String(index + 1) : null
    return createPage(pages[index]?.map(createGame) ?? [], nextCursor)
  })
}

const openGames = () => runAction(() => openHomeTab('games'))

it('opens a game', async () => {
  await openGames()

  await pressOk(getCard('Game 1'))

  expect(screen.getByRole('heading', { name: 'Game 1' })).toBeOnTheScreen()
})

it('returns to the same game on Back', async () => {
  await openGames()
  await pressOk(getCard('Game 3'))

  await pressBack()

  expect(getFocusedLabel()).toBe('Game 3')
})

it('explains an empty list', async () => {
  setPages([])

  await openGames()

  expect(screen.getByText('No games to show')).toBeOnTheScreen()
})

it('keeps focus on its game when earlier games leave the grid', async () => {
  setPages(createNumbers(12))
  await openGames()
  await moveFocusTo(getCard('Game 8'))
  setPages(createNumbers(9, 4))

  await advanceTime(REFRESH_INTERVAL_MS)

  expect(listCardTitles('Game')).toHaveLength(9)
  expect(getFocusedLabel()).toBe('Game 8')
})

it('mounts no more cards at the 900th of 1,000 than at the 120th', async () => {
  setPages(createNumbers(1000))
  await openGames()
  await scrollList(getCard('Game 1'), 20 * LINE_HEIGHT, 167 * LINE_HEIGHT)
  const earlyCount = listCardTitles('Game').length

  await scrollList(getCard('Game 1'), 150 * LINE_HEIGHT, 167 * LINE_HEIGHT)

  const actual = listCardTitles('Game')
  expect(actual).toContain('Game 901')
  expect(actual.length).toBeLessThanOrEqual(earlyCount)
  expect(earlyCount).toBeLessThanOrEqual(66)
})

describe('OK on the selected menu item', () => {
  it('returns to the game that had focus', async () => {
    await openGames()
    await moveFocusTo(getCard('Game 3'))
    await pressBack()

    await pressOk()

    expect(getFocusedLabel()).toBe('Game 3')
  })

  it('returns to a scrolled grid whose first game is unmounted', async () => {
    setPages(createNumbers(300))
    await openGames()
    await scrollList(getCard('Game 1'), 20 * LINE_HEIGHT, 50 * LINE_HEIGHT)
    await moveFocusTo(getCard('Game 121'))
    setPages(createNumbers(300, 31))
    await advanceTime(REFRESH_INTERVAL_MS)
    await pressBack()

    await pressOk()

    expect(getFocusedLabel()).toBe('Game 121')
  })
})

describe('paging', () => {
  it('passes over an empty page and a repeated one', async () => {
    setPages([1, 2], [], [1, 2], [2, 3])
    await openGames()

    await scrollList(getCard('Game 1'), 0, LINE_HEIGHT)

    expect(listCardTitles('Game')).toEqual(['Game 1', 'Game 2', 'Game 3'])
  })

  it('withholds an incomplete line while more pages follow', async () => {
    setPages(createNumbers(8), [9])

    await openGames()

    expect(listCardTitles('Game')).toHaveLength(6)
  })

  it('continues after a page that adds less than a line', async () => {
    setPages(createNumbers(7), [8], [9])
    await openGames()

    await scrollList(getCard('Game 1'), 0, LINE_HEIGHT)

    expect(listCardTitles('Game')).toHaveLength(9)
  })

  it('continues after an empty first page', async () => {
    setPages([], [7])

    await openGames()

    expect(getFocusedLabel()).toBe('Game 7')
  })

  it('stops at a cursor that repeats', async () => {
    services.api.setReply('GET /games', createPage([createGame(1)], 'same'))
    await openGames()

    await scrollList(getCard('Game 1'), 0, LINE_HEIGHT)

    expect(services.api.getRequests('GET /games')).toHaveLength(2)
  })

  it('refreshes the later pages from the first page’s current cursor', async () => {
    setPages([1], [2])
    await openGames()
    await advanceTime(1000)
    await scrollList(getCard('Game 1'), 0, LINE_HEIGHT)
    services.api.setReply('GET /games', ({ params }) =>
      params.cursor ? createPage([createGame(2)]) : createPage([createGame(1)], 'current'),
    )

    await advanceTime(REFRESH_INTERVAL_MS)
    await advanceTime(REFRESH_INTERVAL_MS)

    expect(services.api.getRequests('GET /games').at(-1)?.params).toEqual({ cursor: 'current' })
  })

  it('retries a failed page by itself', async () => {
    setPages([1], [2])
    await openGames()
    services.api.setError('GET /games', 502, 'upstream_unavailable')
    await scrollList(getCard('Game 1'), 0, LINE_HEIGHT)
    setPages([1], [2])

    await advanceTime(5000)

    expect(listCardTitles('Game')).toEqual(['Game 1', 'Game 2'])
  })
})
