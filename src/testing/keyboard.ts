import { fireEvent, screen } from '@testing-library/react-native'
import type { FakeSocket } from './FakeSocketServer'
import { pressOk, runAction } from './remote'
import type { TestServices } from './testServices'

export const PHONE_LINK_URL = 'https://api.test/type/LINK1'

/** Presses the on-screen keyboard's keys and buttons with these `labels`, in order. */
export async function pressKeyboardKeys(...labels: string[]): Promise<void> {
  for (const label of labels) await pressOk(screen.getByLabelText(label))
}

export function typeText(text: string): Promise<void> {
  return pressKeyboardKeys(
    ...[...text].map((character) => (character === ' ' ? 'Space' : character)),
  )
}

/** Opens the TV's own keyboard, replaces its text and returns the native input. */
export async function dictateText(text: string) {
  await pressKeyboardKeys('Voice or TV keyboard')
  const input = screen.getByPlaceholderText(/./)
  await runAction(() => fireEvent.changeText(input, text))
  return input
}

/** Opens the phone dialog, answers it with a link and returns the server's end of the socket. */
export async function openPhoneLink({ sockets }: TestServices): Promise<FakeSocket> {
  await pressKeyboardKeys('Type on your phone')
  const socket = sockets.getOpenSocket('/phone-input')
  await runAction(() => socket.emitEvents({ type: 'link', url: PHONE_LINK_URL }))
  return socket
}

export async function connectPhone(services: TestServices): Promise<FakeSocket> {
  const socket = await openPhoneLink(services)
  await runAction(() => socket.emitEvents({ type: 'phoneConnected' }))
  return socket
}
