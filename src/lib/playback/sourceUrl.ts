import type { Playback } from '@/api/schema.gen'
import { listAllowedQualities } from '@/lib/player/quality'

export type SourceOptions = {
  /** `auto`, or a name such as `720p60`. The server falls back to the nearest lower quality. */
  quality: string
  /** Caps the quality. Outside low latency, adaptive switching continues below the cap. */
  maxHeight: number | null
  lowLatency: boolean
}

/** Omits a cap that excludes nothing, so that setting it does not reload the video. */
export function buildSourceUrl(
  { url, qualities }: Pick<Playback, 'url' | 'qualities'>,
  { quality, maxHeight, lowLatency }: SourceOptions,
): string {
  const preferredHeight = quality === 'auto' ? Infinity : parseInt(quality, 10)
  const isCapped =
    maxHeight !== null && maxHeight < Math.min(preferredHeight, qualities[0]?.height ?? 0)
  const [bestQuality] = listAllowedQualities({ qualities, maxHeight })
  // A prefetch segment arrives only as fast as it is encoded. Adaptive switching would take that
  // for a slow network and sink to the lowest quality.
  const isPinned = lowLatency && bestQuality !== undefined && (quality === 'auto' || isCapped)

  const query = new URLSearchParams({ quality: isPinned ? bestQuality.name : quality })
  if (isCapped) query.append('maxHeight', String(maxHeight))
  if (lowLatency) query.append('lowLatency', 'true')
  return `${url}?${query.toString()}`
}
