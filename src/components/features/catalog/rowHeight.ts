import { layout } from '@/tokens/theme'
import { getCardSize } from './cardSizes'
import { CARD_GAP } from './CatalogCard'
import { ROW_HEADING_HEIGHT } from './RowHeading'

/** The height of a `CardRow` of streams, with its heading. */
export const STREAM_ROW_HEIGHT =
  ROW_HEADING_HEIGHT + layout.focusInset + getCardSize('live').height + CARD_GAP
