import type { Playback } from '@/api/types'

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
  const highestQuality = qualities.find(({ name }) => name === quality) ?? qualities[0]
  if (maxHeight !== null && highestQuality && highestQuality.height > maxHeight) {
    query.append('maxHeight', String(maxHeight))
  }
  if (lowLatency) query.append('lowLatency', 'true')
  return `${url}?${query.toString()}`
}
