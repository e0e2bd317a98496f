import { screen } from '@testing-library/react-native'
import { moveFocusTo, pressOk, type Element } from './remote'

export function getButton(name: string | RegExp): Element {
  return screen.getByRole('button', { name })
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressOk(getButton(name))
}

export function focusTab(name: string): Promise<void> {
  return moveFocusTo(screen.getByRole('tab', { name }))
}

export function pressMenuItem(name: string): Promise<void> {
  return pressOk(screen.getByRole('menuitem', { name }))
}
