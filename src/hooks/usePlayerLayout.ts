import { useShallow } from 'zustand/react/shallow'
import { computeLayout, type PlayerLayout } from '@/lib/player/layout'
import type { Player } from '@/stores/playerStore'
import { useSettings } from '@/stores/settingsStore'

/** These panels show the chat even while it is turned off. */
const CHAT_PANELS = ['chatOptions', 'chatReader', 'composer']

export function usePlayerLayout({ session, isChatVisible, panel }: Player): PlayerLayout {
  const settings = useSettings(
    useShallow(({ chatSide, chatWidthPct, pipCorner, pipSizePct }) => ({
      chatSide,
      chatWidthPct,
      pipCorner,
      pipSizePct,
    })),
  )
  return computeLayout({
    ...settings,
    mode: session.mode,
    isChatVisible: isChatVisible || CHAT_PANELS.some((name) => name === panel?.name),
    isComposing: panel?.name === 'composer',
  })
}
