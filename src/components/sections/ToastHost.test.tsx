import { screen } from '@testing-library/react-native'
import { setToastPlacement, showToast, useToastStore } from '@/stores/toastStore'
import { advanceTime, getFocusedLabel, runAction } from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'

async function showToasts(...titles: string[]) {
  await runAction(() => titles.forEach((title) => showToast({ title })))
}

beforeEach(() => void setToastPlacement('corner'))

it('shows one toast at a time', async () => {
  await renderApp()

  await showToasts('First', 'Second')

  expect(screen.getByText('First')).toBeOnTheScreen()
  expect(screen.queryByText('Second')).toBeNull()
})

it('shows the next toast after five seconds', async () => {
  await renderApp()
  await showToasts('First', 'Second')

  await advanceTime(5000)

  expect(screen.getByText('Second')).toBeOnTheScreen()
})

it('does not queue the same toast twice', async () => {
  await renderApp()
  await showToasts('First', 'First')

  await advanceTime(5000)

  expect(screen.queryByText('First')).toBeNull()
})

it('leaves focus where it is', async () => {
  await renderApp()
  const expected = getFocusedLabel()

  await showToasts('First')

  expect(getFocusedLabel()).toBe(expected)
})

it('returns to the corner when its placement is reset', async () => {
  const resetPlacement = setToastPlacement('belowRow')
  await renderApp()
  await showToasts('First')

  await runAction(resetPlacement)

  expect(useToastStore.getState().placement).toBe('corner')
})

it('ignores the reset of a placement that has been replaced', async () => {
  const resetPreviousPlacement = setToastPlacement('belowRow')
  setToastPlacement('besideButton')
  await renderApp()
  await showToasts('First')

  await runAction(resetPreviousPlacement)

  expect(screen.getByRole('alert')).toHaveStyle({ marginRight: 160 })
})
