import type { PagedList } from '@/lib/catalogItem'
import type { FocusPriority } from '@/lib/FocusTracker'
import { CardRow } from './CardRow'
import { FailedRow } from './FailedRow'

type Props = {
  title: string
  caption?: string
  /** Null when this part of the screen's reply failed. */
  list: PagedList | null
  focusPriority?: FocusPriority
  onRetry: () => void
}

/** A row that can fail while the rest of its screen loads. Without cards it takes no space. */
export function PartRow({ list, caption, onRetry, ...rowProps }: Props) {
  if (!list) return <FailedRow {...rowProps} onRetry={onRetry} />
  return <CardRow {...rowProps} caption={caption} list={list} />
}
