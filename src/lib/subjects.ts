import * as v from 'valibot'
import type { CatalogItem, ChannelItem, MediaItem } from './catalogItem'
import { createListSchema } from './storedRecord'

const subjectSchema = v.variant('kind', [
  v.object({ kind: v.literal('channel'), id: v.string(), name: v.string(), login: v.string() }),
  v.object({ kind: v.literal('game'), id: v.string(), name: v.string() }),
])

/** The channel or the game that an item belongs to. */
export type Subject = v.InferOutput<typeof subjectSchema>

export const hiddenSubjectsSchema = v.object({ subjects: createListSchema(subjectSchema) })

/** Channel ids and game ids overlap, so the key includes the kind. */
export function getSubjectKey({ kind, id }: Pick<Subject, 'kind' | 'id'>): string {
  return `${kind}:${id}`
}

export function getChannelSubject(item: ChannelItem | MediaItem): Subject & { kind: 'channel' } {
  const id = item.kind === 'channel' ? item.id : item.channelId
  return { kind: 'channel', id, name: item.displayName, login: item.login }
}

/** Returns the item's channel, then its game. A video has no game, and a stream may have none. */
export function listSubjects(item: CatalogItem): [Subject, ...Subject[]] {
  if (item.kind === 'game') return [{ kind: 'game', id: item.id, name: item.name }]
  const channel = getChannelSubject(item)
  if (item.kind === 'channel' || item.kind === 'vod' || item.gameId === '') return [channel]
  return [channel, { kind: 'game', id: item.gameId, name: item.gameName }]
}

export function removeHiddenItems<Item extends CatalogItem>(
  items: Item[],
  hiddenSubjects: Subject[],
): Item[] {
  if (hiddenSubjects.length === 0) return items
  const hiddenKeys = new Set(hiddenSubjects.map(getSubjectKey))
  return items.filter(
    (item) => !listSubjects(item).some((subject) => hiddenKeys.has(getSubjectKey(subject))),
  )
}

export function includesSubject(
  subjects: Subject[],
  { kind, id }: Pick<Subject, 'kind' | 'id'>,
): boolean {
  return subjects.some((subject) => subject.kind === kind && subject.id === id)
}
