import { createStore, type StoreApi } from 'zustand/vanilla'
import { i18n } from '@/i18n'
import { getContentId, type MediaItem } from '@/lib/catalogItem'
import type { SourceOptions } from '@/lib/playback/sourceUrl'
import * as sessions from '@/lib/player/session'
import type { PlayerMode } from '@/lib/settings'
import { goBack } from '@/navigation/actions'
import type { RouteParams } from '@/navigation/routes'
import { createPlaybackController } from '@/playback/createPlaybackController'
import { syncPlaybacks, type SlotPlayback } from '@/playback/syncPlaybacks'
import type { PlaybackController } from '@/playback/types'
import type { VideoService } from '@/services/video/types'
import { getResumePositionSec } from './historyStore'
import { usePlayerPreferences } from './playerPreferencesStore'
import { takePreviewController } from './previewStore'
import { useSettings } from './settingsStore'
import { showToast } from './toastStore'

type PanelName =
  'quality' | 'speed' | 'mode' | 'more' | 'chatOptions' | 'chatReader' | 'composer' | 'leave'

/** Without `slotIndex`, the session's rules choose the slot that the picker fills. */
type Panel = { name: PanelName } | { name: 'picker'; slotIndex?: number }

type OverlayFocus = 'timeline' | 'playPause'

type SourceChoice = Partial<Pick<SourceOptions, 'quality' | 'lowLatency'>>

/** It changes only on the viewer's actions. Readouts are in each controller's own store. */
export type Player = {
  session: sessions.PlayerSession
  /** One for each filled slot, from `startPlayback` on. */
  playbacks: readonly SlotPlayback[]
  isChatVisible: boolean
  /** The control on which the overlay opened, or null while it is hidden. */
  overlayFocus: OverlayFocus | null
  /** Lies above the overlay. */
  panel: Panel | null

  /** Returns the function that releases every controller. */
  startPlayback: () => () => void
  changeMode: (mode: PlayerMode) => void
  /** Keeps only the focused stream. */
  showFullScreen: () => void
  focusSlot: (slotIndex: number) => void
  openItem: (item: MediaItem, slotIndex?: number) => void
  openSmallItem: (item: MediaItem) => void
  updateItem: (item: MediaItem) => void
  /** Removing the last stream leaves the Player. */
  removeSlot: (slotIndex: number) => void
  /** Also applies to the streams that are opened later in this Player. */
  chooseSource: (controller: PlaybackController, choice: SourceChoice) => void
  setChatVisible: (isChatVisible: boolean) => void
  openOverlay: (focus: OverlayFocus) => void
  closeOverlay: () => void
  openPanel: (name: PanelName) => void
  openPicker: (slotIndex?: number) => void
  closePanel: () => void
}

export function createPlayerStore(
  video: VideoService,
  { items, startPositionSec }: RouteParams['Player'],
): StoreApi<Player> {
  const { defaultMode, defaultQuality, lowLatency } = useSettings.getState()
  const initialSession = sessions.createSession(items, defaultMode)
  let source = { quality: String(defaultQuality), lowLatency }

  function openController(item: MediaItem, maxHeight: number | null): PlaybackController {
    const requestedPositionSec = item === items[0] ? startPositionSec : undefined
    const content = {
      kind: item.kind,
      contentId: getContentId(item),
      startPositionSec: requestedPositionSec ?? getResumePositionSec(item),
    }
    return (
      takePreviewController(item) ??
      createPlaybackController(video, content, { ...source, maxHeight, muted: true })
    )
  }

  return createStore<Player>((set, get) => {
    function setSession(session: sessions.PlayerSession): void {
      const { playbacks, isChatVisible, session: previous } = get()
      set({
        session,
        playbacks: syncPlaybacks(playbacks, session, openController),
        isChatVisible:
          session.mode === previous.mode ? isChatVisible : startsWithChat(session.mode),
      })
    }

    /** Also closes the controls, so that the viewer sees the result. */
    function showSession(session: sessions.PlayerSession): void {
      setSession(session)
      set({ panel: null, overlayFocus: null })
    }

    return {
      session: initialSession,
      playbacks: [],
      isChatVisible: startsWithChat(initialSession.mode),
      overlayFocus: null,
      panel: null,

      startPlayback() {
        setSession(get().session)
        return () => {
          get().playbacks.forEach(({ controller }) => controller.release())
          set({ playbacks: [] })
        }
      },
      changeMode(mode) {
        setSession(sessions.changeMode(get().session, mode))
        if (mode === 'chatSide') get().setChatVisible(true)
      },
      showFullScreen() {
        const { session } = get()
        showSession(sessions.changeMode(session, session.singleStreamMode))
      },
      focusSlot(slotIndex) {
        const session = sessions.focusSlot(get().session, slotIndex)
        if (session !== get().session) setSession(session)
      },
      openItem(item, slotIndex) {
        const session = sessions.openItem(get().session, item, slotIndex)
        if (!session) showGridFullToast()
        showSession(session ?? get().session)
      },
      openSmallItem: (item) => showSession(sessions.openSmallItem(get().session, item)),
      updateItem: (item) => setSession(sessions.updateItem(get().session, item)),
      removeSlot(slotIndex) {
        const session = sessions.removeSlot(get().session, slotIndex)
        if (session) showSession(session)
        else goBack()
      },
      chooseSource(controller, choice) {
        source = { ...source, ...choice }
        controller.setOptions(choice)
      },
      setChatVisible(isChatVisible) {
        set({ isChatVisible })
        if (sessions.isSingleStreamMode(get().session.mode)) {
          usePlayerPreferences.setState({ isChatVisible })
        }
      },
      openOverlay: (overlayFocus) => set({ overlayFocus, panel: null }),
      closeOverlay: () => set({ overlayFocus: null }),
      openPanel: (name) => set({ panel: { name } }),
      openPicker: (slotIndex) => set({ panel: { name: 'picker', slotIndex } }),
      closePanel: () => set({ panel: null }),
    }
  })
}

function startsWithChat(mode: PlayerMode): boolean {
  return sessions.isSingleStreamMode(mode) && usePlayerPreferences.getState().isChatVisible
}

function showGridFullToast(): void {
  showToast({
    icon: 'grid',
    title: i18n.t('player.gridFull.title'),
    body: i18n.t('player.gridFull.body'),
  })
}
