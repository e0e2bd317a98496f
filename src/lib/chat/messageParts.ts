import type { ChatMessage } from '@/api/schema.gen'
import type { EmoteImage, EmoteIndex } from './emotes'

// React Native takes a text span of only this character for an inline view.
const OBJECT_REPLACEMENT_CHARACTER = '\ufffc'
// The app's font has its own monochrome glyphs for these emoji, which would hide the system's.
const APP_FONT_EMOJI = /[‼⁉↔-↙↩↪⏏Ⓜ▪▶◀☀♥⚠❤⬆⬜]/

export type MessagePart =
  | { kind: 'text' | 'mention' | 'emoji'; text: string }
  /** `layers` is one emote and the zero-width emotes over it. `text` holds their codes. */
  | { kind: 'emote'; text: string; layers: EmoteImage[] }

export type Viewer = { id: string; login: string }

type MessageContent = Pick<ChatMessage, 'text' | 'emotes'>

/**
 * Splits a message into text, mentions and emotes. Outside platform ranges it cuts only at spaces,
 * so emoji sequences stay whole.
 */
export function parseMessage({ text, emotes }: MessageContent, index: EmoteIndex): MessagePart[] {
  const parts: MessagePart[] = []
  const codePoints = [...text.replaceAll(OBJECT_REPLACEMENT_CHARACTER, ' ')]
  const sliceText = (start: number, end?: number) => codePoints.slice(start, end).join('')

  let offset = 0
  for (const { code, url, staticPath, start, end } of emotes) {
    if (start < offset || end < start || end >= codePoints.length) continue
    appendWords(parts, sliceText(offset, start), index)
    const layers = [{ code, imageUrl: url, staticPath }]
    parts.push({ kind: 'emote', text: sliceText(start, end + 1), layers })
    offset = end + 1
  }
  appendWords(parts, sliceText(offset), index)
  return parts
}

function appendWords(parts: MessagePart[], text: string, index: EmoteIndex): void {
  for (const token of text.match(/ +|[^ ]+/g) ?? []) {
    const emote = index.get(token)
    const lastPart = parts.at(-1)
    if (emote) appendEmote(parts, emote)
    else if (token.length > 1 && token.startsWith('@')) parts.push({ kind: 'mention', text: token })
    else if (APP_FONT_EMOJI.test(token)) parts.push({ kind: 'emoji', text: token })
    else if (lastPart?.kind === 'text') lastPart.text += token
    else parts.push({ kind: 'text', text: token })
  }
}

function appendEmote(parts: MessagePart[], emote: EmoteImage): void {
  const base = parts.at(-2)
  const separator = parts.at(-1)
  if (emote.isZeroWidth && base?.kind === 'emote' && separator?.text.trim() === '') {
    base.text += separator.text + emote.code
    base.layers.push(emote)
    parts.pop()
  } else {
    parts.push({ kind: 'emote', text: emote.code, layers: [emote] })
  }
}

export type MessageParser = (message: MessageContent) => MessagePart[]

/** Returns a `parseMessage` that parses each message once, and keeps none of them alive. */
export function createMessageParser(index: EmoteIndex): MessageParser {
  const cache = new WeakMap<MessageContent, MessagePart[]>()
  return (message) => {
    const parts = cache.get(message) ?? parseMessage(message, index)
    cache.set(message, parts)
    return parts
  }
}

/** Returns whether someone else's `message` names `viewer`, with or without @, or replies to them. */
export function mentionsViewer(message: ChatMessage, viewer: Viewer | null): boolean {
  if (!viewer || message.userId === viewer.id) return false
  const words = message.text.toLowerCase().split(/\W+/)
  return message.replyParent?.userId === viewer.id || words.includes(viewer.login)
}
