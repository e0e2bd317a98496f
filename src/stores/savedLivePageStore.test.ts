import { screen } from '@testing-library/react-native'
import type { LivePage } from '@/api/schema.gen'
import { encodeRecord } from '@/lib/storedRecord'
import { listCardTitles } from '@/testing/catalog'
import { createLivePage, createPage, createStream } from '@/testing/fixtures'
import { advanceTime, getFocusedLabel, runAction } from '@/testing/remote'
import { relaunchApp, renderApp } from '@/testing/renderApp'
import type { TestServices } from '@/testing/testServices'
import { updateSettings } from './settingsStore'

const STORAGE_KEY = 'cache.livePage'
const REPLY_DELAY_MS = 500
const HEADER_DELAY_MS = 150

let services: TestServices
beforeEach(async () => {
  services = await renderApp()
  services.api.setNoReply('GET /live')
})

function setDelayedReply(page: LivePage): void {
  services.api.setReply(
    'GET /live',
    () => new Promise((resolve) => setTimeout(() => resolve(page), REPLY_DELAY_MS)),
  )
}

function createPageWithRows(gameIds: string[]): LivePage {
  const streams = createPage([createStream(9)])
  const gameRows = gameIds.map((gameId) => ({ gameId, gameName: `Row ${gameId}`, streams }))
  return { ...createLivePage(), gameRows }
}

it('draws Home at a relaunch before any reply', async () => {
  await relaunchApp(services)

  expect(getFocusedLabel()).toMatch(/^Stream 1/)
})

it('refreshes without reordering the cards under the focus', async () => {
  setDelayedReply(createLivePage([4, 3, 1]))
  await relaunchApp(services)

  await advanceTime(REPLY_DELAY_MS)

  expect(listCardTitles('Stream')).toEqual(['Stream 1', 'Stream 3', 'Stream 4'])
  expect(getFocusedLabel()).toMatch(/^Stream 1/)
})

it('keeps the order of the game rows', async () => {
  services.api.setReply('GET /live', createPageWithRows(['A', 'B']))
  await relaunchApp(services)
  services.api.setReply('GET /live', createPageWithRows(['C', 'B', 'A']))

  await relaunchApp(services)

  expect(screen.getAllByRole('heading', { name: /^Row/ })[0]).toHaveTextContent('Row A')
})

it('saves no cursor', async () => {
  services.api.setReply('GET /live', createLivePage([1], 'expiring-cursor'))

  await relaunchApp(services)

  expect(services.storage.items.get(STORAGE_KEY)).not.toContain('expiring-cursor')
})

it('refreshes the header of the focused card', async () => {
  setDelayedReply({ ...createLivePage(), items: [createStream(1, { title: 'New title' })] })
  await relaunchApp(services)

  await advanceTime(REPLY_DELAY_MS)
  await advanceTime(HEADER_DELAY_MS)

  expect(screen.getByRole('heading', { name: 'New title' })).toBeOnTheScreen()
})

it('gives way to the error when the first request fails', async () => {
  await relaunchApp(services)

  await advanceTime(10_000)

  expect(screen.getByText('No connection')).toBeOnTheScreen()
  expect(getFocusedLabel()).toBe('Retry')
})

it.each([
  ['of other stream languages', () => runAction(() => updateSettings({ streamLanguages: ['de'] }))],
  ['from yesterday', () => jest.setSystemTime(new Date('2027-01-10T20:42:00'))],
  ['dated next year', () => jest.setSystemTime(new Date('2026-01-09T20:42:00'))],
  ['that is cut off', () => services.storage.setItem(STORAGE_KEY, '{"version":1,"data":{"pa')],
])('ignores a list %s', async (_name, invalidateList) => {
  await invalidateList()

  await relaunchApp(services)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

it('drops a damaged stream alone', async () => {
  const page = {
    ...createLivePage(),
    items: [createStream(1, { startedAt: '?' }), createStream(2)],
  }
  await services.storage.setItem(
    STORAGE_KEY,
    encodeRecord({ page, languages: [], fetchedAt: Date.now() }),
  )

  await relaunchApp(services)

  expect(listCardTitles('Stream')).toEqual(['Stream 2'])
})

it('shows the reply and no warning when the list cannot be saved', async () => {
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk is full'))
  services.api.setReply('GET /live', createLivePage([4]))

  await relaunchApp(services)

  expect(listCardTitles('Stream')).toEqual(['Stream 4'])
  expect(screen.queryByRole('alert')).toBeNull()
})
