import * as v from 'valibot'
import { PLAYER_MODES, type PlayerMode } from '@/lib/settings'
import { createPersistedStore } from './persistedStore'

/** What the Player remembers for the active profile without a setting. */
export const usePlayerPreferences = createPersistedStore(
  'player',
  v.object({
    /** Applies to one stream. With several, chat always starts hidden. */
    isChatVisible: v.fallback(v.boolean(), true),
    /** The modes whose key hints have been shown. */
    hintedModes: v.fallback(v.array(v.picklist(PLAYER_MODES)), () => []),
  }),
)

export function markModeHinted(mode: PlayerMode): void {
  usePlayerPreferences.setState(({ hintedModes }) => ({ hintedModes: [...hintedModes, mode] }))
}
