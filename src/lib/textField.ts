import { splitGraphemes } from 'unicode-segmenter/grapheme'
import type { PhoneInputField } from '@/api/schema.gen'
import type { KeyboardKey } from './keyboardPages'

export type FieldKind = PhoneInputField

/** In code points, as the server and Twitch count them. */
export const MAX_TEXT_LENGTHS: Record<FieldKind, number> = { search: 100, chat: 500 }

export function countCodePoints(text: string): number {
  return [...text].length
}

export function fitsField(text: string, field: FieldKind): boolean {
  return countCodePoints(text) <= MAX_TEXT_LENGTHS[field]
}

/** Returns `text` unchanged when `suffix` would take it past the field's limit. */
export function appendText(text: string, suffix: string, field: FieldKind): string {
  return fitsField(text + suffix, field) ? text + suffix : text
}

/** Returns `text` after a press of `key`. Delete removes a whole grapheme, such as an emoji sequence. */
export function applyKey(text: string, key: KeyboardKey, field: FieldKind): string {
  switch (key.kind) {
    case 'character':
      return appendText(text, key.character, field)
    case 'space':
      return appendText(text, ' ', field)
    case 'delete':
      return [...splitGraphemes(text)].slice(0, -1).join('')
    case 'clear':
      return ''
    case 'page':
      return text
  }
}
