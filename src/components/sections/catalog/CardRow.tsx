import { RowHeading } from '@/components/features/catalog/RowHeading'
import { CardList, type CardListProps } from './CardList'

type Props = CardListProps & { title: string; caption?: string }

/** A titled row of cards. Without cards or an `emptyState` it takes no space. */
export function CardRow({ title, caption, ...listProps }: Props) {
  return <CardList {...listProps} header={<RowHeading title={title} caption={caption} />} />
}
