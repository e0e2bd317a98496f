import * as v from 'valibot'
import type { CatalogItem } from './catalogItem'
import { createListSchema } from './storedRecord'

const subjectSchema = v.object({
  kind: v.picklist(['channel', 'game']),
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.string(),
})

/** The channel or the game that an item belongs to. */
export type Subject = v.InferOutput<typeof subjectSchema>

export const hiddenSubjectsSchema = v.object({ subjects: createListSchema(subjectSchema) })

/** Channel ids and game ids overlap, so the key includes the kind. */
export function getSubjectKey({ kind, id }: Pick<Subject, 'kind' | 'id'>): string {
  return `${kind}:${id}`
}

/** Returns the item's channel, then its game. A video has no game, and a stream may have none. */
export function listSubjects(item: CatalogItem): [Subject, ...Subject[]] {
  if (item.kind === 'game') return [{ kind: 'game', id: item.id, name: item.name }]
  if (item.kind === 'channel') return [{ kind: 'channel', id: item.id, name: item.displayName }]
  const channel: Subject = { kind: 'channel', id: item.channelId, name: item.displayName }
  if (item.kind === 'vod' || item.gameId === '') return [channel]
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
