import { appendText } from '../textField'
import { listEmoji } from './emoji'
import { GLOBAL_SCOPE, type EmoteIndex } from './emotes'

const MIN_PREFIX_LENGTH = 2

function getLastWord(draft: string): string {
  return draft.slice(draft.lastIndexOf(' ') + 1)
}

function completesWord(code: string, word: string): boolean {
  return [...word].length >= MIN_PREFIX_LENGTH && code.toLowerCase().startsWith(word.toLowerCase())
}

/** Adds an emote code or emoji as a word of its own. If it does not fit, `draft` is unchanged. */
export function appendCode(draft: string, code: string): string {
  const separator = getLastWord(draft) === '' ? '' : ' '
  return appendText(draft, `${separator}${code} `, 'chat')
}

/** Like `appendCode`, but replaces the last word of `draft` if `code` completes it. */
export function applySuggestion(draft: string, code: string): string {
  const word = getLastWord(draft)
  const base = completesWord(code, word) ? draft.slice(0, -word.length) : draft
  const newDraft = appendCode(base, code)
  return newDraft === base ? draft : newDraft
}

/** Returns the codes that complete the last word of `draft`, or else recent and common ones. */
export function listSuggestions(draft: string, index: EmoteIndex, recentCodes: string[]): string[] {
  const word = getLastWord(draft)
  const completions = [...index.keys()].filter((code) => completesWord(code, word))
  if (completions.length > 0) return completions

  const emoji = listEmoji('')
  const isAvailable = (code: string) =>
    index.has(code) || emoji.some((base) => code.startsWith(base))
  // Most of a channel's own platform emotes need a subscription.
  const commonCodes = [...index.values()]
    .filter(({ source, scope }) => source !== 'platform' || scope === GLOBAL_SCOPE)
    .map(({ code }) => code)
  return [...new Set([...recentCodes.filter(isAvailable), ...commonCodes, ...emoji])]
}
