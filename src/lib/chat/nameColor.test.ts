import { colord } from 'colord'
import { colors } from '@/tokens/theme'
import { getNameColor } from './nameColor'

it('gives every 12-bit colour a contrast of at least 4.5 against the panel', () => {
  const baseColors = Array.from(
    { length: 4096 },
    (_, index) => `#${index.toString(16).padStart(3, '0')}`,
  )

  const contrasts = baseColors.map((color) =>
    colord(getNameColor({ color, userName: 'Ada' })).contrast(colors.raised),
  )

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
})

it('keeps a readable colour', () => {
  expect(getNameColor({ color: '#99FFCC', userName: 'Ada' })).toBe('#99ffcc')
})

it('keeps the hue of a colour that it lightens', () => {
  expect(colord(getNameColor({ color: '#0000FF', userName: 'Ada' })).hue()).toBe(240)
})

it('derives a missing colour from the name', () => {
  const actual = ['Ada', 'Ada', 'Ben'].map((userName) => getNameColor({ color: '', userName }))

  expect(actual.map((color) => actual.indexOf(color))).toEqual([0, 0, 2])
})
