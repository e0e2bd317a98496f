import * as v from 'valibot'

/** Written with every record, so that a later release can migrate it. */
const FORMAT_VERSION = 1

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.looseObject({}) }),
)

/** An object schema in which every field has a fallback, so that `{}` parses to the defaults. */
export type RecordSchema<Data> = v.GenericSchema<unknown, Data>

export function encodeRecord(data: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, data })
}

/** Parses stored text. Missing or unreadable text gives the schema's defaults. */
export function decodeRecord<Data>(schema: RecordSchema<Data>, text: string | null): Data {
  const envelope = v.safeParse(envelopeSchema, text)
  return v.parse(schema, envelope.success ? envelope.output.data : {})
}

/** Returns the schema of a list in which a damaged item is dropped alone. */
export function createListSchema<Item>(itemSchema: v.GenericSchema<unknown, Item>) {
  const parseItems = (items: unknown[]): Item[] =>
    items.flatMap((item) => {
      const result = v.safeParse(itemSchema, item)
      return result.success ? [result.output] : []
    })
  return v.fallback(v.pipe(v.array(v.unknown()), v.transform(parseItems)), (): Item[] => [])
}
