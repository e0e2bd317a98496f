import * as v from 'valibot'
import type { LivePage } from '@/api/schema.gen'
import { streamSchema } from './mediaSchemas'
import { createListSchema } from './storedRecord'

/** Most streams of an older list have ended. */
const MAX_AGE_MS = 6 * 60 * 60 * 1000

const pageFields = { items: createListSchema(streamSchema), nextCursor: v.nullable(v.string()) }

const livePageSchema = v.object({
  ...pageFields,
  gameRows: createListSchema(
    v.object({ gameId: v.string(), gameName: v.string(), streams: v.object(pageFields) }),
  ),
})

export const savedLivePageSchema = v.object({
  page: v.fallback(v.nullable(livePageSchema), null),
  /** The stream-language filter of the request. */
  languages: v.fallback(v.nullable(v.array(v.string())), null),
  fetchedAt: v.fallback(v.number(), 0),
})

/** Returns the saved page if it is recent, has streams and was filtered by the same `languages`. */
export function selectUsablePage(
  saved: v.InferOutput<typeof savedLivePageSchema>,
  languages: string[],
  nowMs: number,
): LivePage | undefined {
  if (!saved.page?.items.length) return undefined
  // The age is negative when the device's clock has been set back.
  const isRecent = Math.abs(nowMs - saved.fetchedAt) <= MAX_AGE_MS
  return isRecent && saved.languages?.join() === languages.join() ? saved.page : undefined
}

/** A cursor expires long before the page is too old to draw. */
export function removeCursors({ items, gameRows }: LivePage): LivePage {
  return {
    items,
    nextCursor: null,
    gameRows: gameRows.map((row) => ({ ...row, streams: { ...row.streams, nextCursor: null } })),
  }
}

/** Returns `page` with the game rows that `shownPage` also has first, in that page's order. */
export function pinRowOrder(page: LivePage, shownPage: LivePage | undefined): LivePage {
  const shownRows = (shownPage?.gameRows ?? []).flatMap(
    ({ gameId }) => page.gameRows.find((row) => row.gameId === gameId) ?? [],
  )
  return { ...page, gameRows: [...new Set([...shownRows, ...page.gameRows])] }
}
