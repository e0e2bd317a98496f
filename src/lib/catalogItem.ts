import type { Channel, Clip, Game, Stream, Video } from '@/api/schema.gen'

export type LiveItem = Stream & { kind: 'live' }
export type VideoItem = Video & { kind: 'vod' }
export type ClipItem = Clip & { kind: 'clip' }
export type GameItem = Game & { kind: 'game' }
export type ChannelItem = Channel & { kind: 'channel' }

/** An item that the Player can play. */
export type MediaItem = LiveItem | VideoItem | ClipItem

/** An item that a card can show. */
export type CatalogItem = MediaItem | GameItem | ChannelItem

export type Page<Item> = { items: Item[]; nextCursor: string | null }

/** A list whose first page has arrived with its screen. */
export type PagedList<Item extends CatalogItem = CatalogItem> = {
  /** Identifies the later pages in the query cache. */
  key: readonly unknown[]
  firstPage: Page<Item>
  /** May be omitted when `firstPage` is the whole list. */
  fetchPage?: (cursor: string) => Promise<Page<Item>>
}

export function tagPage<Kind extends CatalogItem['kind'], Item>(
  kind: Kind,
  page: Page<Item>,
): Page<Item & { kind: Kind }> {
  return { items: page.items.map((item) => ({ ...item, kind })), nextCursor: page.nextCursor }
}

export function isMediaItem(item: CatalogItem): item is MediaItem {
  return item.kind !== 'game' && item.kind !== 'channel'
}

/** A live stream is identified by its channel, which outlasts one broadcast. */
export function getContentId(item: CatalogItem): string {
  return item.kind === 'live' ? item.channelId : item.id
}

export function getItemKey(item: CatalogItem): string {
  return `${item.kind}:${getContentId(item)}`
}
