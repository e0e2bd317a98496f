import { QueryClientProvider } from '@tanstack/react-query'
import { renderHook } from '@testing-library/react-native'
import type { ReactNode } from 'react'
import { configureHttpClient } from '@/api/client'
import { queryClient } from '@/api/queryClient'
import type { HistoryEntry } from '@/lib/history'
import { GUEST_PROFILE_ID, loadProfile } from '@/stores/profileStore'
import {
  createClipItem,
  createLiveItem,
  createPage,
  createStream,
  createVideoItem,
} from '@/testing/fixtures'
import { createHistoryEntry, seedHistory } from '@/testing/history'
import { advanceTime } from '@/testing/remote'
import { createTestServices, type TestServices } from '@/testing/testServices'
import { useRecentItems } from './useRecentItems'

let services: TestServices
beforeEach(() => {
  services = createTestServices()
  configureHttpClient(services.network)
})

function QueryProvider({ children }: { children: ReactNode }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}

async function listRecentTitles(entries: HistoryEntry[]): Promise<string[]> {
  seedHistory(services.storage, entries)
  await loadProfile(services.storage, GUEST_PROFILE_ID)
  const { result } = renderHook(useRecentItems, { wrapper: QueryProvider })
  await advanceTime(0)
  return result.current.map((item) => item.title)
}

it('merges the three kinds, newest first, with the current title of a stream', async () => {
  services.api.setReply('GET /channels/1/live', createPage([createStream(1, { title: 'Day two' })]))

  const actual = await listRecentTitles([
    createHistoryEntry(createClipItem(1), 10, 1),
    createHistoryEntry(createLiveItem(1), 10, 2),
    createHistoryEntry(createVideoItem(1), 10, 3),
  ])

  expect(actual).toEqual(['Clip 1', 'Day two', 'Video 1'])
})

it('leaves out a channel that is offline', async () => {
  services.api.setReply('GET /channels/1/live', createPage([]))

  expect(await listRecentTitles([createHistoryEntry(createLiveItem(1))])).toEqual([])
})

it('checks at most eight channels', async () => {
  await listRecentTitles(
    Array.from({ length: 20 }, (_, index) => createHistoryEntry(createLiveItem(index))),
  )

  expect(services.api.requests).toHaveLength(8)
})
