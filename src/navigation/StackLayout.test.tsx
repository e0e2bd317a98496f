import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { ScreenStack } from 'react-native-screens'
import { renderPlayer } from '@/testing/player'
import { getFocusedLabel, pressBack } from '@/testing/remote'

afterEach(() => jest.restoreAllMocks())

it.each([
  ['android', 1],
  ['ios', 0],
] as const)('on %s renders %i native stacks', async (platform, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform)

  await renderPlayer()

  expect(screen.UNSAFE_queryAllByType(ScreenStack)).toHaveLength(expectedCount)
})

it('returns to the covered screen’s card on tvOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios')
  await renderPlayer()

  await pressBack()

  expect(getFocusedLabel()).toMatch(/Stream 1/)
})
