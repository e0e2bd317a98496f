import { ProgressBar } from '@/components/primitives/ProgressBar'
import type { MediaItem } from '@/lib/catalogItem'
import { findEntry, getWatchedFraction } from '@/lib/history'
import { useHistory } from '@/stores/historyStore'
import { createStyles } from '@/tokens/styles'
import { radius } from '@/tokens/theme'

type Props = { item: MediaItem }

/** A bar along the bottom of a thumbnail. It renders only when its own item's progress changes. */
export function WatchProgress({ item }: Props) {
  const styles = useStyles()
  const fraction = useHistory(item.kind, (entries) => {
    const entry = findEntry(entries, item)
    return entry && getWatchedFraction(entry, item)
  })
  return fraction === undefined ? null : <ProgressBar fraction={fraction} style={styles.bar} />
}

const useStyles = createStyles({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderBottomLeftRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
  },
})
