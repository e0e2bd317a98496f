import { formatDuration, joinDetails } from './format'

it.each([
  [-1, '0:00'],
  [45.9, '0:45'],
  [3599, '59:59'],
  [18_160, '5:02:40'],
])('formats %d seconds as %s', (totalSec, expected) => {
  expect(formatDuration(totalSec)).toBe(expected)
})

it('leaves empty details out', () => {
  expect(joinDetails('Chess', '', null, 'English')).toBe('Chess · English')
})
