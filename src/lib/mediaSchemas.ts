import * as v from 'valibot'
import type { Stream } from '@/api/schema.gen'
import type { MediaItem } from './catalogItem'

export const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
)

export const secondsSchema = v.pipe(v.number(), v.finite(), v.minValue(0))

const mediaFields = {
  id: v.string(),
  channelId: v.string(),
  login: v.string(),
  displayName: v.string(),
  avatarUrl: v.string(),
  title: v.string(),
  thumbnailUrl: v.string(),
}

const gameFields = { gameId: v.string(), gameName: v.string() }

const recordingFields = {
  ...mediaFields,
  durationSec: secondsSchema,
  viewCount: v.number(),
  createdAt: timestampSchema,
}

/** Validates a stream that was read from device storage. */
export const streamSchema = v.object({
  ...mediaFields,
  ...gameFields,
  viewerCount: v.number(),
  startedAt: timestampSchema,
  language: v.string(),
  posterUrl: v.string(),
}) satisfies v.GenericSchema<unknown, Stream>

/** Validates an item that was read from device storage. */
export const mediaItemSchema: v.GenericSchema<unknown, MediaItem> = v.variant('kind', [
  v.object({ ...streamSchema.entries, kind: v.literal('live') }),
  v.object({
    ...recordingFields,
    kind: v.literal('vod'),
    type: v.picklist(['archive', 'highlight']),
    streamId: v.string(),
  }),
  v.object({
    ...recordingFields,
    ...gameFields,
    kind: v.literal('clip'),
    source: v.nullable(v.object({ videoId: v.string(), offsetSec: secondsSchema })),
  }),
])
