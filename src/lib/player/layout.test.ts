import { computeLayout, type LayoutOptions } from './layout'

const DEFAULTS: LayoutOptions = {
  mode: 'chatSide',
  isChatVisible: true,
  isComposing: false,
  chatSide: 'right',
  chatWidthPct: 50,
  pipCorner: 'bottomRight',
  pipSizePct: 25,
}

it('centres the video in the space that chat leaves', () => {
  const { slots } = computeLayout({ ...DEFAULTS, chatSide: 'left' })

  expect(slots).toEqual([{ left: 480, top: 135, width: 480, height: 270 }])
})

it('gives the video the whole frame while chat is hidden', () => {
  const { slots } = computeLayout({ ...DEFAULTS, isChatVisible: false })

  expect(slots).toEqual([{ left: 0, top: 0, width: 960, height: 540 }])
})

it('fits the grid beside chat', () => {
  const { slots } = computeLayout({ ...DEFAULTS, mode: 'multi' })

  expect(slots.at(-1)).toEqual({ left: 241, top: 271, width: 239, height: 134 })
})

it.each([
  ['topLeft', 40, 27],
  ['topRight', 680, 27],
  ['bottomLeft', 40, 378],
  ['bottomRight', 680, 378],
] as const)('puts the small slot in the %s corner', (pipCorner, left, top) => {
  const { slots } = computeLayout({ ...DEFAULTS, mode: 'pip', isChatVisible: false, pipCorner })

  expect(slots[1]).toEqual({ left, top, width: 240, height: 135 })
})

it('moves a full-screen video clear of the composer', () => {
  const { slots, composer } = computeLayout({ ...DEFAULTS, mode: 'single', isComposing: true })

  expect(slots[0]?.height).toBeCloseTo(composer.top)
})
