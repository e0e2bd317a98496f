import type { Page } from '@playwright/test'
import type { ChannelDetail } from '../../src/api/schema.gen'
import type { MediaItem } from '../../src/lib/catalogItem'
import type { HistoryEntry, HistoryKind } from '../../src/lib/history'
import { API_URL } from './environment'
import { seedGuestRecord } from './fixtures'

const ENTRY_INTERVAL_MS = 13 * 60 * 60 * 1000
const WATCHED_FRACTIONS = [0.42, 0.004, 0.8, 1]
export const LIVE_POSITION_SEC = 600

async function fetchItem(page: Page, kind: HistoryKind, channelId: number): Promise<MediaItem> {
  const response = await page.request.get(`${API_URL}/channels/${channelId}`)
  const { live, broadcasts, clips } = (await response.json()) as ChannelDetail
  const [stream] = live?.items ?? []
  // The first video is the one of the current broadcast.
  const [, video] = broadcasts?.items ?? []
  const [clip] = clips?.items ?? []
  if (kind === 'live' && stream) return { ...stream, kind }
  if (kind === 'vod' && video) return { ...video, kind }
  if (kind === 'clip' && clip) return { ...clip, kind }
  throw new Error(`channel ${channelId} has no item of kind ${kind}`)
}

/** Before the launch, gives the guest one entry of `kind` for each channel, newest first. */
export async function seedHistory(
  page: Page,
  kind: HistoryKind,
  channelIds: number[],
): Promise<void> {
  const items = await Promise.all(channelIds.map((channelId) => fetchItem(page, kind, channelId)))
  const entries = items.map((item, index): HistoryEntry => {
    const durationSec = item.kind === 'live' ? null : item.durationSec
    const fraction = WATCHED_FRACTIONS[index % WATCHED_FRACTIONS.length] ?? 0
    return {
      item,
      positionSec: durationSec === null ? LIVE_POSITION_SEC : durationSec * fraction,
      durationSec,
      watchedAt: new Date(Date.now() - index * ENTRY_INTERVAL_MS).toISOString(),
    }
  })
  await seedGuestRecord(page.context(), `history.${kind}`, { entries })
}
