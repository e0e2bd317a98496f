import type { CatalogItem } from '@/lib/catalogItem'

export type CardSize = { width: number; artHeight: number; height: number }

export const CARD_TEXT_GAP = 10

const MEDIA_SHAPE = { width: 196, aspectRatio: 16 / 9, textHeight: 36 }

const CARD_SHAPES = {
  live: MEDIA_SHAPE,
  vod: MEDIA_SHAPE,
  clip: MEDIA_SHAPE,
  game: { width: 124, aspectRatio: 3 / 4, textHeight: 20 },
  channel: { width: 124, aspectRatio: 124 / 96, textHeight: 36 },
}

export function getCardSize(kind: CatalogItem['kind'], width = CARD_SHAPES[kind].width): CardSize {
  const { aspectRatio, textHeight } = CARD_SHAPES[kind]
  const artHeight = Math.round(width / aspectRatio)
  return { width, artHeight, height: artHeight + CARD_TEXT_GAP + textHeight }
}
