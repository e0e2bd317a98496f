import { de } from './de'
import { en } from './en'
import { es } from './es'

/** Lists each `{{placeholder}}` with the path of its text. The type check covers only the keys. */
function listPlaceholders(messages: object | string, path = ''): string[] {
  return typeof messages === 'string'
    ? (messages.match(/{{.*?}}/g) ?? []).map((placeholder) => `${path} ${placeholder}`)
    : Object.entries(messages).flatMap(([key, value]) => listPlaceholders(value, `${path}.${key}`))
}

it.each([
  ['Spanish', es],
  ['German', de],
])('has the placeholders of English in %s', (_language, messages) => {
  expect(new Set(listPlaceholders(messages))).toEqual(new Set(listPlaceholders(en)))
})
