import * as v from 'valibot'
import type { LivePage } from '@/api/schema.gen'
import { streamSchema } from './mediaSchemas'
import { createListSchema } from './storedRecord'

/** Most streams of an older list have ended. */
const MAX_AGE_MS = 6 * 60 * 60 * 1000

const pageFields = { items: createListSchema(streamSchema), nextCursor: v.nullable(v.string()) }

const snapshotSchema = v.object({
  /** The stream-language filter of the request. */
  languages: v.array(v.string()),
  savedAtMs: v.number(),
  page: v.object({
    ...pageFields,
    gameRows: createListSchema(
      v.object({ gameId: v.string(), gameName: v.string(), streams: v.object(pageFields) }),
    ),
  }),
})

export const savedLivePageSchema = v.object({
  snapshot: v.fallback(v.nullable(snapshotSchema), null),
})

type Snapshot = v.InferOutput<typeof snapshotSchema>

/** Returns the saved page if it is recent, has streams and was filtered by the same `languages`. */
export function selectUsablePage(
  snapshot: Snapshot | null,
  languages: string[],
  nowMs: number,
): LivePage | undefined {
  if (!snapshot || snapshot.page.items.length === 0) return undefined
  // The age is negative when the device's clock has been set back.
  const isRecent = Math.abs(nowMs - snapshot.savedAtMs) <= MAX_AGE_MS
  return isRecent && snapshot.languages.join() === languages.join() ? snapshot.page : undefined
}
