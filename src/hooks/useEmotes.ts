import { useMemo } from 'react'
import type { BadgeImages, Emote } from '@/api/schema.gen'
import { EMOTE_TTL_MS, loadEmotes, type LoadedEmotes } from '@/chat/emoteCache'
import { createEmoteIndex, type EmoteIndex } from '@/lib/chat/emotes'
import { createMessageParser, type MessageParser } from '@/lib/chat/messageParts'
import { useServices } from '@/services/services'
import { useSettings } from '@/stores/settingsStore'
import { useScreenQuery } from './useScreenQuery'

const RETRY_INTERVAL_MS = 30_000

export type ChannelEmotes = {
  /** Includes the sources that are turned off. */
  items: readonly Emote[]
  index: EmoteIndex
  badges: BadgeImages | undefined
  parseMessage: MessageParser
  isLoading: boolean
}

// A list from the device's cache has already used a part of its lifetime.
function getRefetchInterval(emotes: LoadedEmotes | undefined, loadedAt: number): number {
  const remainingMs = emotes ? emotes.fetchedAt + EMOTE_TTL_MS - loadedAt : 0
  return Math.max(RETRY_INTERVAL_MS, remainingMs)
}

/** Returns the emotes of a channel, or of `GLOBAL_SCOPE`. Until they load, there are none. */
export function useEmotes(channelId: string): ChannelEmotes {
  const { storage } = useServices()
  const enabledSources = useSettings((settings) => settings.emoteSources)
  const { data, isFetched } = useScreenQuery({
    queryKey: ['emotes', channelId],
    queryFn: () => loadEmotes(storage, channelId),
    networkMode: 'offlineFirst',
    staleTime: EMOTE_TTL_MS,
    refetchInterval: ({ state }) => getRefetchInterval(state.data, state.dataUpdatedAt),
    // A failed source is skipped until the app has been in the background.
    refetchOnWindowFocus: ({ state }) => (state.data?.failedSources.length ? 'always' : true),
  })
  return useMemo(() => {
    const items = data?.items ?? []
    const index = createEmoteIndex(items, enabledSources)
    const parseMessage = createMessageParser(index)
    return { items, index, parseMessage, badges: data?.badges, isLoading: !isFetched }
  }, [data, isFetched, enabledSources])
}
