import { fireEvent } from '@testing-library/react-native'
import { REFRESH_INTERVAL_MS } from '@/hooks/useScreenQuery'
import {
  createNumbers,
  getCard,
  getCardTitle,
  listCards,
  listCardTitles,
  scrollList,
} from '@/testing/catalog'
import { createLivePage } from '@/testing/fixtures'
import { advanceTime, getFocusedLabel, moveFocusTo, runAction } from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import { createTestServices, type TestServices } from '@/testing/testServices'

const CARD_COUNT = 1000
const CARD_STRIDE = 212

let services: TestServices
beforeEach(async () => {
  services = createTestServices()
  services.api.setReply('GET /live', createLivePage(createNumbers(CARD_COUNT)))
  await renderApp(services)
})

const scrollToIndex = (index: number) =>
  scrollList(getCard('Stream 1'), index * CARD_STRIDE, CARD_COUNT * CARD_STRIDE)

it('renders two cards again for an arrow key, and mounts one', async () => {
  const earlierProps = new Set(listCards('Stream').map((card) => card.props))

  await moveFocusTo(getCard('Stream 2'))

  const renderedCards = listCards('Stream').filter((card) => !earlierProps.has(card.props))
  expect(renderedCards.map(getCardTitle)).toEqual(['Stream 1', 'Stream 2', 'Stream 7'])
})

it('sends no request while focus is moving', async () => {
  const expected = services.api.requests.length

  for (const card of listCards('Stream')) await moveFocusTo(card)

  expect(services.api.requests).toHaveLength(expected)
})

it('keeps focus on its card when 30 earlier cards leave', async () => {
  await scrollToIndex(100)
  await moveFocusTo(getCard('Stream 101'))
  services.api.setReply('GET /live', createLivePage(createNumbers(CARD_COUNT, 31)))

  await advanceTime(REFRESH_INTERVAL_MS)

  expect(listCardTitles('Stream')).not.toContain('Stream 1')
  expect(getFocusedLabel()).toMatch(/^Stream 101 /)
})

it('mounts no more cards at the 900th of 1,000 than at the 100th', async () => {
  await scrollToIndex(100)
  const earlyCount = listCards('Stream').length

  await scrollToIndex(900)

  const actual = listCardTitles('Stream')
  expect(actual).toContain('Stream 901')
  expect(actual.length).toBeLessThanOrEqual(earlyCount)
  expect(earlyCount).toBeLessThanOrEqual(21)
})

it('mounts the next cards as focus moves, before any scroll event', async () => {
  for (const number of createNumbers(30)) await moveFocusTo(getCard(`Stream ${number}`))

  expect(listCardTitles('Stream')).toEqual(
    createNumbers(11, 25).map((number) => `Stream ${number}`),
  )
})

it('mounts the cards at which a fling ends', async () => {
  const nativeEvent = {
    contentOffset: { x: 100 * CARD_STRIDE, y: 0 },
    layoutMeasurement: { width: 960, height: 200 },
  }

  await runAction(() => fireEvent(getCard('Stream 1'), 'momentumScrollEnd', { nativeEvent }))

  expect(listCardTitles('Stream')).toContain('Stream 101')
})

it('keeps the focused card mounted when a touch scrolls far from it', async () => {
  await scrollToIndex(100)

  expect(getFocusedLabel()).toMatch(/^Stream 1 /)
})
