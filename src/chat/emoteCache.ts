import { millisecondsInDay } from 'date-fns/constants'
import * as v from 'valibot'
import { fetchEmotes } from '@/api/chat'
import type { EmoteList } from '@/api/schema.gen'
import { GLOBAL_SCOPE, RESOLUTION_ORDER } from '@/lib/chat/emotes'
import { createListSchema, decodeRecord, encodeRecord } from '@/lib/storedRecord'
import type { ListableStorage } from '@/services/storage/types'

export const EMOTE_TTL_MS = millisecondsInDay
/** In characters, nearly all of which take one byte. */
export const MAX_EMOTE_CACHE_SIZE = 2_000_000
const MAX_AGE_MS = 7 * millisecondsInDay

const KEY_PREFIX = 'cache.emotes.'

const scopeSchema = v.object({
  fetchedAt: v.fallback(v.number(), 0),
  items: createListSchema(
    v.object({
      source: v.picklist(RESOLUTION_ORDER),
      scope: v.string(),
      code: v.string(),
      imageUrl: v.pipe(v.string(), v.regex(/^https?:\/\//)),
      staticPath: v.optional(v.string()),
      aspectRatio: v.optional(v.number()),
      isZeroWidth: v.optional(v.boolean()),
    }),
  ),
  badges: v.fallback(v.object({ baseUrl: v.string(), paths: v.record(v.string(), v.string()) }), {
    baseUrl: '',
    paths: {},
  }),
})

export type LoadedEmotes = EmoteList & { fetchedAt: number }

/** Returns a channel's emotes from the device while they are fresh, or when the server fails. */
export async function loadEmotes(
  storage: ListableStorage,
  channelId: string,
): Promise<LoadedEmotes> {
  // The server has the same data, so a storage failure costs only a request.
  const cached = await readCache(storage, channelId).catch(() => null)
  if (cached && getAgeMs(cached.fetchedAt) < EMOTE_TTL_MS) return cached
  try {
    const emotes = { ...(await fetchEmotes(channelId)), fetchedAt: Date.now() }
    if (emotes.failedSources.length === 0) writeCache(storage, channelId, emotes).catch(() => null)
    return emotes
  } catch (error) {
    if (cached) return cached
    throw error
  }
}

/** Removes the scopes older than 7 days, then the oldest ones until the rest fit the size cap. */
export async function removeStaleEmoteCaches(storage: ListableStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX))
  const records = await Promise.all(
    keys.map(async (key) => {
      const text = (await storage.getItem(key)) ?? ''
      // Parsing megabytes of JSON for one field would delay key handling.
      const fetchedAt = Number(/"fetchedAt":(\d+)/.exec(text)?.[1] ?? 0)
      return { key, size: text.length, ageMs: getAgeMs(fetchedAt) }
    }),
  )
  let totalSize = 0
  for (const { key, size, ageMs } of records.sort((first, second) => first.ageMs - second.ageMs)) {
    totalSize += size
    if (ageMs > MAX_AGE_MS || totalSize > MAX_EMOTE_CACHE_SIZE) await storage.removeItem(key)
  }
}

// Absolute, so that a record saved under a wrong future date also expires.
function getAgeMs(fetchedAt: number): number {
  return Math.abs(Date.now() - fetchedAt)
}

async function readCache(
  storage: ListableStorage,
  channelId: string,
): Promise<LoadedEmotes | null> {
  const readScope = async (scope: string) =>
    decodeRecord(scopeSchema, await storage.getItem(KEY_PREFIX + scope))
  const [channel, global] = await Promise.all([readScope(channelId), readScope(GLOBAL_SCOPE)])
  const fetchedAt = Math.min(channel.fetchedAt, global.fetchedAt)
  if (fetchedAt === 0) return null

  const emotes = channelId === GLOBAL_SCOPE ? global.items : [...channel.items, ...global.items]
  const items = RESOLUTION_ORDER.flatMap((source) =>
    emotes.filter((emote) => emote.source === source),
  )
  return { items, badges: channel.badges, failedSources: [], fetchedAt }
}

async function writeCache(
  storage: ListableStorage,
  channelId: string,
  { items, badges, fetchedAt }: LoadedEmotes,
): Promise<void> {
  for (const scope of new Set([channelId, GLOBAL_SCOPE])) {
    const scopeItems = items.filter((emote) => emote.scope === scope)
    await storage.setItem(
      KEY_PREFIX + scope,
      encodeRecord({ fetchedAt, items: scopeItems, badges }),
    )
  }
  await removeStaleEmoteCaches(storage)
}
