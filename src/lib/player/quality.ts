import type { Quality } from '@/api/schema.gen'

type QualityState = {
  /** The viewer's preference: `auto` or a name, which the stream may lack. */
  quality: string
  /** Highest first. */
  qualities: Quality[]
  maxHeight: number | null
  track: { height: number } | null
}

/** Returns the qualities within the cap, or the lowest when all of them exceed it. */
export function listAllowedQualities({
  qualities,
  maxHeight,
}: Pick<QualityState, 'qualities' | 'maxHeight'>): Quality[] {
  const allowed = qualities.filter(({ height }) => height <= (maxHeight ?? Infinity))
  return allowed.length > 0 ? allowed : qualities.slice(-1)
}

/** Returns the preference, or the quality that plays in its place. */
export function getEffectiveQuality(state: QualityState): string {
  const { quality, track } = state
  const allowed = listAllowedQualities(state)
  if (quality === 'auto' || allowed.some(({ name }) => name === quality)) return quality
  return allowed.find(({ height }) => height === track?.height)?.name ?? quality
}

export function findLowerQuality({ qualities, track }: QualityState): string | null {
  return qualities.find(({ height }) => height < (track?.height ?? 0))?.name ?? null
}
