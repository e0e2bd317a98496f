import type { PlayerMode, ProfileSettings } from '@/lib/settings'
import { layout } from '@/tokens/theme'

const FRAME = { left: 0, top: 0, width: layout.frameWidth, height: layout.frameHeight }
const ASPECT_RATIO = FRAME.width / FRAME.height
const GRID_GAP = 2
const COMPOSER_HEIGHT = 295

/** In units of the 960x540 frame. */
export type Rect = { left: number; top: number; width: number; height: number }

export type LayoutOptions = Pick<
  ProfileSettings,
  'chatSide' | 'chatWidthPct' | 'pipCorner' | 'pipSizePct'
> & {
  mode: PlayerMode
  isChatVisible: boolean
  isComposing: boolean
}

export type PlayerLayout = {
  /** Null while chat is hidden. */
  chat: Rect | null
  isChatOverVideo: boolean
  composer: Rect
  /** The part of the frame that neither chat nor the composer covers. */
  clearArea: Rect
  /** One for each slot of the mode. */
  slots: Rect[]
}

export function computeLayout(options: LayoutOptions): PlayerLayout {
  const { mode, isChatVisible, chatSide, chatWidthPct, isComposing } = options
  const chatWidth = isChatVisible ? (FRAME.width * chatWidthPct) / 100 : 0
  const chatLeft = chatSide === 'left' ? 0 : FRAME.width - chatWidth
  const isChatOverVideo = mode === 'single' && !isComposing
  const clearArea = {
    left: chatSide === 'left' ? chatWidth : 0,
    top: 0,
    width: FRAME.width - chatWidth,
    height: FRAME.height - (isComposing ? COMPOSER_HEIGHT : 0),
  }
  return {
    chat: isChatVisible ? { ...FRAME, left: chatLeft, width: chatWidth } : null,
    isChatOverVideo,
    composer: { ...clearArea, top: clearArea.height, height: FRAME.height - clearArea.height },
    clearArea,
    slots: computeSlots(fitPicture(isChatOverVideo ? FRAME : clearArea), options),
  }
}

export function scaleRect({ left, top, width, height }: Rect, scale: number): Rect {
  return { left: left * scale, top: top * scale, width: width * scale, height: height * scale }
}

function fitPicture(area: Rect): Rect {
  const width = Math.min(area.width, area.height * ASPECT_RATIO)
  const height = width / ASPECT_RATIO
  return {
    left: area.left + (area.width - width) / 2,
    top: area.top + (area.height - height) / 2,
    width,
    height,
  }
}

function computeSlots(picture: Rect, options: LayoutOptions): Rect[] {
  if (options.mode === 'multi') return computeGrid(picture)
  return options.mode === 'pip' ? [picture, computeSmallSlot(picture, options)] : [picture]
}

function computeGrid(picture: Rect): Rect[] {
  const width = (picture.width - GRID_GAP) / 2
  const height = (picture.height - GRID_GAP) / 2
  return [picture.top, picture.top + height + GRID_GAP].flatMap((top) =>
    [picture.left, picture.left + width + GRID_GAP].map((left) => ({ left, top, width, height })),
  )
}

function computeSmallSlot(picture: Rect, { pipCorner, pipSizePct }: LayoutOptions): Rect {
  const width = (picture.width * pipSizePct) / 100
  const height = width / ASPECT_RATIO
  const marginX = (layout.overscanX * picture.width) / FRAME.width
  const marginY = (layout.overscanY * picture.height) / FRAME.height
  const isLeft = pipCorner === 'topLeft' || pipCorner === 'bottomLeft'
  const isTop = pipCorner === 'topLeft' || pipCorner === 'topRight'
  return {
    left: picture.left + (isLeft ? marginX : picture.width - width - marginX),
    top: picture.top + (isTop ? marginY : picture.height - height - marginY),
    width,
    height,
  }
}
