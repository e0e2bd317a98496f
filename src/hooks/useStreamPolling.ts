import { useEffect, useEffectEvent } from 'react'
import { fetchChannelStream } from '@/api/streams'
import type { LiveItem, MediaItem } from '@/lib/catalogItem'
import { useScreenQuery } from './useScreenQuery'

type Options = {
  /** Null turns polling off. */
  intervalMs: number | null
  onStream: (stream: LiveItem) => void
}

/** Polls the channel of a live `item`, first after one interval. Reports each changed stream. */
export function useStreamPolling(item: MediaItem, { intervalMs, onStream }: Options): void {
  const { data: stream } = useScreenQuery({
    queryKey: ['polledStream', item.kind, item.channelId, intervalMs],
    queryFn: ({ signal }) => fetchChannelStream(item.channelId, signal),
    enabled: item.kind === 'live' && intervalMs !== null,
    initialData: null,
    refetchInterval: intervalMs ?? false,
    gcTime: 0,
  })
  const reportStream = useEffectEvent(onStream)
  useEffect(() => {
    if (stream) reportStream(stream)
  }, [stream])
}
