import { parseSearchText, recentSearchesSchema, upsertRecentSearch } from './search'
import { decodeRecord, encodeRecord } from './storedRecord'

describe('parseSearchText', () => {
  it.each(['', 'a', '  a ', '   ', '😀', 'a'.repeat(101)])('rejects %j', (text) => {
    expect(parseSearchText(text)).toBeNull()
  })

  it.each([
    ['ab', 'ab'],
    ['将棋', '将棋'],
    [' Neon \u00a0 Circuit\r\n', 'Neon Circuit'],
    ['\u3000ミカ\u3000', 'ミカ'],
    ['😀'.repeat(100), '😀'.repeat(100)],
  ])('accepts %j', (text, expected) => {
    expect(parseSearchText(text)).toBe(expected)
  })
})

describe('recent searches', () => {
  it('moves a repeated search to the front, whatever its letter case', () => {
    expect(upsertRecentSearch(['chess', 'neon'], 'NEON')).toEqual(['NEON', 'chess'])
  })

  it('drops the oldest of nine', () => {
    const searchTexts = ['s8', 's7', 's6', 's5', 's4', 's3', 's2', 's1']

    expect(upsertRecentSearch(searchTexts, 's9')).toEqual(['s9', ...searchTexts.slice(0, 7)])
  })

  it('drops a damaged entry alone', () => {
    const record = encodeRecord({ searchTexts: ['neon', 7, '', 'chess'] })

    expect(decodeRecord(recentSearchesSchema, record).searchTexts).toEqual(['neon', 'chess'])
  })
})
