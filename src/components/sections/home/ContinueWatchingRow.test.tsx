import { screen, within } from '@testing-library/react-native'
import type { HistoryEntry } from '@/lib/history'
import { getCard } from '@/testing/catalog'
import { createClipItem, createVideoItem } from '@/testing/fixtures'
import { createHistoryEntry, seedHistory } from '@/testing/history'
import { getFocusedLabel, pressOk } from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import { createTestServices, type TestServices } from '@/testing/testServices'

function renderHome(entries: HistoryEntry[]): Promise<TestServices> {
  const services = createTestServices()
  seedHistory(services.storage, entries)
  return renderApp(services)
}

it('shows an unfinished video with its progress', async () => {
  await renderHome([createHistoryEntry(createVideoItem(1))])

  expect(screen.getByRole('heading', { name: 'Continue watching' })).toBeOnTheScreen()
  expect(within(getCard('Video 1')).getByTestId('progress-bar')).toBeOnTheScreen()
})

it('leaves the first focus on the first live card', async () => {
  await renderHome([createHistoryEntry(createVideoItem(1))])

  expect(getFocusedLabel()).toMatch(/^Stream 1/)
})

it('is absent with only finished videos and clips', async () => {
  await renderHome([
    createHistoryEntry(createVideoItem(1), 3600),
    createHistoryEntry(createClipItem(1), 10),
  ])

  expect(screen.queryByText('Continue watching')).toBeNull()
})

it('resumes a video at its position', async () => {
  const { video } = await renderHome([createHistoryEntry(createVideoItem(1), 900)])

  await pressOk(getCard('Video 1'))

  expect(video.getNativePlayer().currentTime).toBe(900)
})
