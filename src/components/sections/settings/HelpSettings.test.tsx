import { screen } from '@testing-library/react-native'
import { processColor } from 'react-native'
import { focusTab } from '@/testing/controls'
import { moveFocusTo } from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import { openSettingsSection } from '@/testing/settings'
import { colors } from '@/tokens/theme'

const listHighlightedButtons = () =>
  screen
    .getAllByTestId(/^remote-/, { includeHiddenElements: true })
    .filter((button) => button.props.fill.payload === processColor(colors.accent))
    .map((button) => button.props.testID)

beforeEach(async () => {
  await renderApp()
  await openSettingsSection('Help')
})

it.each([
  ['Browsing', /^Back · Go back one step/],
  ['One stream', 'Back · Leave the player'],
  ['Picture-in-picture', 'Back · Close the small stream'],
  ['Multistream', 'Back · Leave the player, after asking'],
])('explains the keys of %s', async (mode, expectedLabel) => {
  await focusTab(mode)

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
})

it('highlights the focused row’s keys on the remote', async () => {
  await moveFocusTo(screen.getByLabelText(/^OK ·/))

  await moveFocusTo(screen.getByLabelText(/^Left, Right/))

  expect(listHighlightedButtons()).toEqual(['remote-right', 'remote-left'])
})

it('says that low latency reads Fair', async () => {
  await focusTab('Player readouts')

  expect(screen.getByText(/Low latency keeps a small buffer.*reads Fair/)).toBeOnTheScreen()
})

it('explains how to sign in', async () => {
  await focusTab('Getting started')

  expect(screen.getByText(/choose Add account/)).toBeOnTheScreen()
})
