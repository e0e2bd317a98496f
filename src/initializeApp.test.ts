import { screen } from '@testing-library/react-native'
import { renderSignedInApp } from '@/testing/accounts'

jest.mock('expo-font', () => ({
  isLoaded: () => true,
  loadAsync: () => Promise.reject(new Error('disk is full')),
}))

it('opens the default account when the fonts fail to load', async () => {
  await renderSignedInApp()

  expect(screen.getByLabelText('Signed in as Viewer1')).toBeOnTheScreen()
})
