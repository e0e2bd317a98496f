import { getCardSize } from '@/components/features/catalog/cardSizes'
import { CARD_GAP } from '@/components/features/catalog/CatalogCard'
import { layout, spacing, typography } from '@/tokens/theme'

const ROW_HEADING_HEIGHT = spacing.xs + typography.heading.lineHeight

/** The height of a `CardRow` of streams, with its heading. */
export const STREAM_ROW_HEIGHT =
  ROW_HEADING_HEIGHT + layout.focusInset + getCardSize('live').height + CARD_GAP
