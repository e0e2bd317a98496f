import { useMutation } from '@tanstack/react-query'
import { findPastBroadcast } from '@/api/broadcasts'
import { hasErrorCode } from '@/api/client'
import { RATE_LIMIT_RETRY } from '@/api/queryClient'
import { fetchChannelStream } from '@/api/streams'
import { describeRequestError } from '@/i18n/errorText'
import type { LiveItem, VideoItem } from '@/lib/catalogItem'
import { isResumable, type HistoryEntry } from '@/lib/history'
import { openChannel, openItem, openPlayer } from '@/navigation/actions'
import { getResumePositionSec } from '@/stores/historyStore'
import { showToast } from '@/stores/toastStore'

type EntryOpener = { isOpening: boolean; openEntry: () => void; cancelOpening: () => void }

/** Returns the broadcast as it is now: still live, a video, or null when nothing of it remains. */
async function findBroadcast(stream: LiveItem): Promise<LiveItem | VideoItem | null> {
  const currentStream = await fetchChannelStream(stream.channelId)
  return currentStream?.id === stream.id ? currentStream : findPastBroadcast(stream)
}

function openBroadcast(entry: HistoryEntry, broadcast: LiveItem | VideoItem | null): void {
  if (!broadcast) return openChannel(entry.item.channelId)
  if (broadcast.kind === 'live') return openItem(broadcast)
  const livePositionSec = isResumable(entry, broadcast) ? entry.positionSec : 0
  // The viewer may have continued in the video since.
  const startPositionSec = getResumePositionSec(broadcast) || livePositionSec
  openPlayer({ items: [broadcast], startPositionSec })
}

function handleFailure(entry: HistoryEntry, error: Error): void {
  if (hasErrorCode(error, 'not_found')) openChannel(entry.item.channelId)
  else showToast(describeRequestError(error))
}

/** A video or clip opens at once. A live entry first asks the server what became of its broadcast. */
export function useOpenHistoryEntry(entry: HistoryEntry): EntryOpener {
  const { isPending, mutate, reset } = useMutation({
    ...RATE_LIMIT_RETRY,
    mutationFn: findBroadcast,
    // While offline it fails, rather than open the Player at some later time.
    networkMode: 'always',
  })

  function openEntry() {
    if (entry.item.kind !== 'live') return openItem(entry.item)
    if (isPending) return
    // These callbacks do not run after `reset` or an unmount.
    mutate(entry.item, {
      onSuccess: (broadcast) => openBroadcast(entry, broadcast),
      onError: (error) => handleFailure(entry, error),
    })
  }

  return { isOpening: isPending, openEntry, cancelOpening: () => isPending && reset() }
}
