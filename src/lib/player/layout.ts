import type { PlayerMode, ProfileSettings } from '@/lib/settings'
import { layout } from '@/tokens/theme'

const ASPECT_RATIO = layout.frameWidth / layout.frameHeight
const GRID_GAP = 2

/** In units of the 960x540 frame. */
export type Rect = { left: number; top: number; width: number; height: number }

export type LayoutOptions = Pick<
  ProfileSettings,
  'chatSide' | 'chatWidthPct' | 'pipCorner' | 'pipSizePct'
> & {
  mode: PlayerMode
  isChatVisible: boolean
  /** The height at the bottom that the video must leave free. */
  bottomInset: number
}

export type PlayerLayout = {
  chat: Rect
  isChatOverVideo: boolean
  /** The space that chat leaves to the slots. */
  stage: Rect
  /** One for each slot of the mode. */
  slots: Rect[]
}

export function computeLayout(options: LayoutOptions): PlayerLayout {
  const { mode, isChatVisible, chatSide, chatWidthPct, bottomInset } = options
  const chatWidth = (layout.frameWidth * chatWidthPct) / 100
  const isChatOverVideo = mode === 'single' && bottomInset === 0
  const reservedWidth = isChatVisible && !isChatOverVideo ? chatWidth : 0
  const stage = {
    left: chatSide === 'left' ? reservedWidth : 0,
    top: 0,
    width: layout.frameWidth - reservedWidth,
    height: layout.frameHeight - bottomInset,
  }
  const chat = {
    left: chatSide === 'left' ? 0 : layout.frameWidth - chatWidth,
    top: 0,
    width: chatWidth,
    height: layout.frameHeight,
  }
  return { chat, isChatOverVideo, stage, slots: computeSlots(fitPicture(stage), options) }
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
  const marginX = (layout.overscanX * picture.width) / layout.frameWidth
  const marginY = (layout.overscanY * picture.height) / layout.frameHeight
  const isLeft = pipCorner === 'topLeft' || pipCorner === 'bottomLeft'
  const isTop = pipCorner === 'topLeft' || pipCorner === 'topRight'
  return {
    left: picture.left + (isLeft ? marginX : picture.width - width - marginX),
    top: picture.top + (isTop ? marginY : picture.height - height - marginY),
    width,
    height,
  }
}
