import { hiddenSubjectsSchema } from './subjects'
import { decodeRecord, encodeRecord } from './storedRecord'

it('drops a damaged stored entry alone', () => {
  const game = { kind: 'game', id: '7', name: 'Chess' }
  const text = encodeRecord({ subjects: [{ kind: 'channel', id: 5 }, game, null] })

  expect(decodeRecord(hiddenSubjectsSchema, text)).toEqual({ subjects: [game] })
})
