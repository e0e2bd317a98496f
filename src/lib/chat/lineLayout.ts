import type { ChatEntry } from './ChatLog'
import type { EmoteImage } from './emotes'
import type { MessageParser, MessagePart } from './messageParts'

export const LINE_PADDING_X = 14
export const LINE_PADDING_Y = 4
export const EMOTE_HEIGHT_EM = 1.6

// The character width is below the font's average, so that an error mounts a line too many.
const CHARACTER_WIDTH_EM = 0.43
const TEXT_HEIGHT_EM = 1.2
const BADGE_WIDTH_EM = 1.25
const MAX_ASPECT_RATIO = 4

/** Lengths are in frame units. */
type Viewport = { width: number; height: number; fontSize: number }

/** Returns the width of the widest of `layers`, divided by its height. */
export function getCellAspectRatio(layers: EmoteImage[]): number {
  return Math.min(MAX_ASPECT_RATIO, Math.max(...layers.map((layer) => layer.aspectRatio ?? 1)))
}

function estimatePartWidthEm(part: MessagePart): number {
  return part.kind === 'emote'
    ? getCellAspectRatio(part.layers) * EMOTE_HEIGHT_EM
    : part.text.length * CHARACTER_WIDTH_EM
}

function estimateLineHeight(entry: ChatEntry, parts: MessagePart[], viewport: Viewport): number {
  const senderWidthEm =
    entry.badges.length * BADGE_WIDTH_EM + entry.userName.length * CHARACTER_WIDTH_EM
  const widthEm = parts.reduce((sum, part) => sum + estimatePartWidthEm(part), senderWidthEm)
  const rowWidthEm = Math.max(1, (viewport.width - 2 * LINE_PADDING_X) / viewport.fontSize)
  const captionRowCount = entry.replyParent || (entry.notice && entry.text) ? 1 : 0
  const rowCount = Math.ceil(widthEm / rowWidthEm) + captionRowCount
  return rowCount * TEXT_HEIGHT_EM * viewport.fontSize + 2 * LINE_PADDING_Y
}

/** Returns the last of `entries`, as many as fill `viewport`. It parses only those. */
export function selectVisibleEntries(
  entries: readonly ChatEntry[],
  parseEntry: MessageParser,
  viewport: Viewport,
): ChatEntry[] {
  let height = 0
  const firstIndex = entries.findLastIndex((entry) => {
    height += estimateLineHeight(entry, parseEntry(entry), viewport)
    return height >= viewport.height
  })
  return entries.slice(Math.max(0, firstIndex))
}
