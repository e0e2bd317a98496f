import { screen } from '@testing-library/react-native'
import type { SearchResults } from '@/api/schema.gen'
import { openHomeTab } from '@/navigation/actions'
import { createChannel, createGame, createPage, createStream } from './fixtures'
import { typeText } from './keyboard'
import { advanceTime, runAction } from './remote'
import { renderApp } from './renderApp'
import { createTestServices, type TestServices } from './testServices'

export const SEARCH_DELAY_MS = 400

/** Returns one stream, one channel and one game, all with `number`. */
export function createSearchResults(number = 7, overrides?: Partial<SearchResults>): SearchResults {
  return {
    streams: createPage([createStream(number)]),
    channels: createPage([createChannel(number)]),
    games: createPage([createGame(number)]),
    ...overrides,
  }
}

/** Launches the app and opens Search, on a server that answers with `createSearchResults()`. */
export async function renderSearchTab(services = createTestServices()): Promise<TestServices> {
  services.api.setReply('GET /search', createSearchResults())
  await renderApp(services)
  await runAction(() => openHomeTab('search'))
  return services
}

/** Types `text` and waits for the request and its reply. */
export async function searchFor(text: string): Promise<void> {
  await typeText(text)
  await advanceTime(SEARCH_DELAY_MS)
  await advanceTime(0)
}

export function listSearchTexts({ api }: TestServices): unknown[] {
  return api.getRequests('GET /search').map((request) => request.params.q)
}

export function getSearchField() {
  return screen.getByLabelText('Search text')
}
