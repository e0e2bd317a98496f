import * as v from 'valibot'
import { LANGUAGE_NAMES } from '@/i18n/languageNames'
import { createListSchema } from './storedRecord'

export const APP_LANGUAGES = ['en', 'es', 'de'] as const
export const LANGUAGE_SETTINGS = ['device', ...APP_LANGUAGES] as const
export const QUALITIES = ['auto', '1080p60', '720p60', '480p30', '360p30', '160p30'] as const
export const PLAYER_MODES = ['single', 'chatSide', 'pip', 'multi'] as const
export const CHAT_SIDES = ['left', 'right'] as const
export const PIP_CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const
export const PIP_SIZES_PCT = [20, 25, 33] as const
export const CHAT_WIDTHS_PCT = createRange(20, 50, 5)
export const CHAT_OPACITIES = createRange(0, 100, 10)
export const CHAT_FONT_SIZES = createRange(12, 32, 1)
export const CHAT_LINE_LIMITS = createRange(100, 500, 50)
export const POLL_MINUTES = createRange(2, 30, 1)

export type PlayerMode = (typeof PLAYER_MODES)[number]

function createRange(min: number, max: number, step: number): number[] {
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step)
}

// Each field has its own fallback, so a damaged value costs no other setting.

export const globalSettingsSchema = v.object({
  startOnUserSelect: v.fallback(v.boolean(), false),
  language: v.fallback(v.picklist(LANGUAGE_SETTINGS), 'device'),
})

export const profileSettingsSchema = v.object({
  defaultQuality: v.fallback(v.picklist(QUALITIES), 'auto'),
  lowLatency: v.fallback(v.boolean(), false),
  defaultMode: v.fallback(v.picklist(PLAYER_MODES), 'chatSide'),
  showPreviews: v.fallback(v.boolean(), true),
  pipCorner: v.fallback(v.picklist(PIP_CORNERS), 'bottomRight'),
  pipSizePct: v.fallback(v.picklist(PIP_SIZES_PCT), 33),
  chatSide: v.fallback(v.picklist(CHAT_SIDES), 'right'),
  chatWidthPct: v.fallback(v.picklist(CHAT_WIDTHS_PCT), 30),
  chatOpacity: v.fallback(v.picklist(CHAT_OPACITIES), 70),
  chatFontSize: v.fallback(v.picklist(CHAT_FONT_SIZES), 14),
  chatLineLimit: v.fallback(v.picklist(CHAT_LINE_LIMITS), 200),
  showTimestamps: v.fallback(v.boolean(), false),
  hideDeletedMessages: v.fallback(v.boolean(), false),
  animateEmotes: v.fallback(v.boolean(), true),
  emoteSources: v.fallback(
    v.object({
      bttv: v.fallback(v.boolean(), true),
      ffz: v.fallback(v.boolean(), true),
      seventv: v.fallback(v.boolean(), true),
    }),
    { bttv: true, ffz: true, seventv: true },
  ),
  notifyLive: v.fallback(v.boolean(), true),
  notifyGame: v.fallback(v.boolean(), false),
  notifyTitle: v.fallback(v.boolean(), false),
  pollMinutes: v.fallback(v.picklist(POLL_MINUTES), 2),
  streamLanguages: createListSchema(v.picklist(Object.keys(LANGUAGE_NAMES))),
})

export type GlobalSettings = v.InferOutput<typeof globalSettingsSchema>
export type ProfileSettings = v.InferOutput<typeof profileSettingsSchema>
