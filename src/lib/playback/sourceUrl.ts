import type { Playback } from '@/api/schema.gen'

export type SourceOptions = {
  /** `auto`, or a name such as `720p60`. The server falls back to the nearest lower quality. */
  quality: string
  /** Caps the quality, and keeps adaptive switching below the cap. */
  maxHeight: number | null
  lowLatency: boolean
}

/** Omits a cap that excludes nothing, so that setting it does not reload the video. */
export function buildSourceUrl(
  { url, qualities }: Pick<Playback, 'url' | 'qualities'>,
  { quality, maxHeight, lowLatency }: SourceOptions,
): string {
  const query = new URLSearchParams({ quality })
  const preferredHeight = quality === 'auto' ? Infinity : parseInt(quality, 10)
  if (maxHeight !== null && maxHeight < Math.min(preferredHeight, qualities[0]?.height ?? 0)) {
    query.append('maxHeight', String(maxHeight))
  }
  if (lowLatency) query.append('lowLatency', 'true')
  return `${url}?${query.toString()}`
}
