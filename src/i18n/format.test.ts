import { formatAge, formatBytes, formatCount, formatTimeOfDay, formatUptime } from './format'
import { applyLanguage } from './index'

beforeEach(() => applyLanguage('en', []))

it.each([
  [860, '860'],
  [1000, '1K'],
  [48_249, '48.2K'],
  [412_400, '412K'],
  [999_600, '1M'],
  [1_240_000, '1.2M'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected)
})

it.each([
  [0, '0 KB'],
  [48_200, '49 KB'],
  [999_001, '1 MB'],
  [20_000_000, '20 MB'],
  [20_000_001, '20.1 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected)
})

it('uses the decimal separator of the language', () => {
  applyLanguage('de', [])

  expect(formatCount(48_249)).toMatch(/^48,2/)
})

it.each([
  ['en', '8:42 PM'],
  ['de', '20:42'],
] as const)('formats the time of day in %s', (language, expected) => {
  applyLanguage(language, [])

  expect(formatTimeOfDay(Date.now())).toBe(expected)
})

it.each([
  ['2027-01-09T18:28:00', '2h 14m'],
  ['2027-01-09T20:37:00', '5m'],
  ['2027-01-09T20:50:00', '0m'],
])('formats the uptime since %s as %s', (startedAt, expected) => {
  expect(formatUptime(startedAt)).toBe(expected)
})

it.each([
  ['2027-01-09T00:10:00', 'Today'],
  ['2027-01-08T23:50:00', 'Yesterday'],
  ['2027-01-06T23:50:00', '3 days ago'],
])('formats the age of %s as %s', (time, expected) => {
  expect(formatAge(time)).toBe(expected)
})
