import * as v from 'valibot'
import { SKIN_TONES } from '@/lib/chat/emoji'
import { createListSchema } from '@/lib/storedRecord'
import { createPersistedStore } from './persistedStore'

const MAX_RECENT_COUNT = 12

const composerSchema = v.object({
  /** One for each channel. Every list is newest first. */
  drafts: createListSchema(v.object({ channelId: v.string(), text: v.string() })),
  recentMessages: createListSchema(v.string()),
  /** Picked emote codes and emoji. */
  recentCodes: createListSchema(v.string()),
  skinTone: v.fallback(v.picklist(SKIN_TONES), ''),
})

type ComposerState = v.InferOutput<typeof composerSchema>

/** What the active profile has typed and picked in the message composer. */
export const useComposerStore = createPersistedStore('composer', composerSchema)

export function getDraft({ drafts }: ComposerState, channelId: string): string {
  return drafts.find((draft) => draft.channelId === channelId)?.text ?? ''
}

export function updateDraft(channelId: string, update: (text: string) => string): void {
  const state = useComposerStore.getState()
  const previousText = getDraft(state, channelId)
  const text = update(previousText)
  if (text === previousText) return
  const otherDrafts = state.drafts.filter((draft) => draft.channelId !== channelId)
  const drafts = text === '' ? otherDrafts : [{ channelId, text }, ...otherDrafts]
  useComposerStore.setState({ drafts: drafts.slice(0, MAX_RECENT_COUNT) })
}

function moveToFront(values: string[], value: string): string[] {
  return [...new Set([value, ...values])].slice(0, MAX_RECENT_COUNT)
}

export function recordSentMessage(text: string): void {
  useComposerStore.setState((state) => ({
    recentMessages: moveToFront(state.recentMessages, text),
  }))
}

export function recordPickedCode(code: string): void {
  useComposerStore.setState((state) => ({ recentCodes: moveToFront(state.recentCodes, code) }))
}

export function cycleSkinTone(): void {
  useComposerStore.setState(({ skinTone }) => ({
    skinTone: SKIN_TONES[SKIN_TONES.indexOf(skinTone) + 1] ?? '',
  }))
}
