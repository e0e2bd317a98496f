import { RowHeading } from '@/components/features/catalog/RowHeading'
import type { PagedList } from '@/lib/catalogItem'
import type { FocusPriority } from '@/lib/FocusTracker'
import { CardRow } from './CardRow'
import { FailedRow } from './FailedRow'
import { RowMessage } from './RowMessage'

type Props = {
  title: string
  caption?: string
  /** Null when this part of the screen's reply failed. */
  list: PagedList | null
  /** Without it, an empty row takes no space. */
  emptyText?: string
  focusPriority?: FocusPriority
  onRetry: () => void
}

/** A row that can fail while the rest of its screen loads. */
export function PartRow({ title, caption, list, emptyText, focusPriority, onRetry }: Props) {
  if (!list) return <FailedRow title={title} focusPriority={focusPriority} onRetry={onRetry} />
  return (
    <CardRow
      title={title}
      caption={caption}
      list={list}
      focusPriority={focusPriority}
      emptyState={
        emptyText !== undefined && (
          <>
            <RowHeading title={title} />
            <RowMessage icon="moon" text={emptyText} />
          </>
        )
      }
    />
  )
}
