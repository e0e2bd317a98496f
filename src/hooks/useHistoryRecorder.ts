import { useEffect, useRef } from 'react'
import type { MediaItem } from '@/lib/catalogItem'
import { shouldRecordPlayback, type HistoryEntry } from '@/lib/history'
import type { PlaybackController, PlaybackState } from '@/playback/types'
import {
  getResumePositionSec,
  saveHistoryCheckpoint,
  saveHistoryEntry,
} from '@/stores/historyStore'
import { useProfileStore } from '@/stores/profileStore'

const CHECKPOINT_INTERVAL_SEC = 10

function createEntry(item: MediaItem, state: PlaybackState): HistoryEntry {
  const watchedAt = new Date().toISOString()
  if (item.kind !== 'live') {
    const durationSec = state.durationSec ?? item.durationSec
    return { item, positionSec: state.positionSec, durationSec, watchedAt }
  }
  const uptimeSec = (Date.now() - Date.parse(item.startedAt)) / 1000
  const positionSec = Math.max(0, uptimeSec - (state.broadcasterLatencySec ?? 0))
  return { item, positionSec, durationSec: null, watchedAt }
}

/** Returns the function that saves the last position and stops recording. */
function startRecording(controller: PlaybackController, getItem: () => MediaItem): () => void {
  const { profileId } = useProfileStore.getState()
  // A controller that comes from a preview has already played, and that time does not count.
  const initialPlayedSec = controller.store.getState().playedSec
  const resumePositionSec = getResumePositionSec(getItem())
  const isResumed =
    resumePositionSec > 0 && resumePositionSec === controller.content.startPositionSec
  let nextCheckpointSec = 0
  let unsavedEntry: HistoryEntry | null = null

  function writeEntry(save: (entry: HistoryEntry) => void): void {
    // A profile switch replaces the stores before it unmounts the Player.
    if (unsavedEntry && useProfileStore.getState().profileId === profileId) save(unsavedEntry)
  }

  const unsubscribe = controller.store.subscribe((state, previous) => {
    const item = getItem()
    const playedSec = state.playedSec - initialPlayedSec
    const hasEnded = state.status === 'ended'
    if (!shouldRecordPlayback(item, { playedSec, hasEnded, isResumed })) return

    const hasAdvanced =
      state.playedSec !== previous.playedSec || state.positionSec !== previous.positionSec
    if (hasAdvanced || (hasEnded && item.kind !== 'live')) unsavedEntry = createEntry(item, state)

    // A screen that covers the Player pauses it, and may show this item's card.
    if (state.status !== previous.status && (hasEnded || state.status === 'paused')) {
      writeEntry(saveHistoryEntry)
      unsavedEntry = null
    } else if (playedSec >= nextCheckpointSec) {
      nextCheckpointSec = Math.floor(playedSec) + CHECKPOINT_INTERVAL_SEC
      writeEntry(saveHistoryCheckpoint)
    }
  })

  return () => {
    unsubscribe()
    writeEntry(saveHistoryEntry)
  }
}

/** Records what `controller` plays in the active profile's history, for as long as it is mounted. */
export function useHistoryRecorder(item: MediaItem, controller: PlaybackController): void {
  // A refreshed title must not restart the count towards 30 s.
  const itemRef = useRef(item)
  useEffect(() => {
    itemRef.current = item
  }, [item])
  useEffect(() => startRecording(controller, () => itemRef.current), [controller])
}
