import { screen } from '@testing-library/react-native'
import { showToast } from '@/stores/toastStore'
import { advanceTime, getFocusedLabel, runAction } from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'

async function showToasts(...titles: string[]) {
  await runAction(() => titles.forEach((title) => showToast({ title })))
}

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
