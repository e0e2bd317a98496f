import type { BadgeImages, ChatMessage, Emote } from '@/api/schema.gen'
import type { ProfileSettings } from '../settings'

export const GLOBAL_SCOPE = 'global'
const PROVIDERS = ['seventv', 'ffz', 'bttv'] as const
export const RESOLUTION_ORDER = ['platform', ...PROVIDERS] as const

export type EmoteImage = Omit<Emote, 'source' | 'scope'>

/** The emotes of the enabled sources, by code. */
export type EmoteIndex = ReadonlyMap<string, Emote>

/** `emotes` must be in resolution order: of those with one code, the first enabled one wins. */
export function createEmoteIndex(
  emotes: readonly Emote[],
  enabledSources: ProfileSettings['emoteSources'],
): EmoteIndex {
  const index = new Map<string, Emote>()
  for (const emote of emotes) {
    const isEnabled = emote.source === 'platform' || enabledSources[emote.source]
    if (isEnabled && !index.has(emote.code)) index.set(emote.code, emote)
  }
  return index
}

/** Returns one code of each third-party provider, if possible of an animated emote. */
export function listSampleCodes(emotes: readonly Emote[]): string[] {
  return PROVIDERS.flatMap((source) => {
    const candidates = emotes.filter((emote) => emote.source === source && !emote.isZeroWidth)
    return (candidates.find((emote) => emote.staticPath) ?? candidates[0])?.code ?? []
  })
}

export function getEmoteUrl({ imageUrl, staticPath }: EmoteImage, isAnimated: boolean): string {
  return isAnimated || !staticPath ? imageUrl : new URL(staticPath, imageUrl).href
}

/** Returns the images before a sender's name. A shared-chat guest's first one is their channel's. */
export function resolveBadges(
  { badges, sourceChannel }: ChatMessage,
  images: BadgeImages | undefined,
): { url: string; label: string }[] {
  const resolvedBadges = badges.flatMap((key) => {
    const path = images?.paths[key]
    return path ? { url: images.baseUrl + path, label: key.replace(/\/.*/, '') } : []
  })
  return sourceChannel?.avatarUrl
    ? [{ url: sourceChannel.avatarUrl, label: sourceChannel.displayName }, ...resolvedBadges]
    : resolvedBadges
}
