import { screen } from '@testing-library/react-native'
import { openGame, openHomeTab } from '@/navigation/actions'
import { loadProfile } from '@/stores/profileStore'
import { getButton } from '@/testing/controls'
import { connectPhone, openPhoneLink, PHONE_LINK_URL, pressKeyboardKeys } from '@/testing/keyboard'
import { advanceTime, getFocusedLabel, pressBack, runAction } from '@/testing/remote'
import { getSearchField, listSearchTexts, renderSearchTab } from '@/testing/search'
import type { TestServices } from '@/testing/testServices'

const SOCKET_PATH = '/phone-input'
const CLOSED_STATE = 3
const MAX_FIRST_RECONNECT_DELAY_MS = 2000

let services: TestServices
beforeEach(async () => {
  services = await renderSearchTab()
})

describe('the link', () => {
  it('is not requested until the viewer asks', () => {
    expect(services.sockets.listSockets(SOCKET_PATH)).toEqual([])
  })

  it('is requested with the field and the language, and nothing else', async () => {
    const socket = await openPhoneLink(services)

    expect(socket.url).toBe('wss://api.test/phone-input?field=search&language=en')
    expect(socket.receivedEvents).toEqual([])
  })

  it('is shown as a QR code', async () => {
    await openPhoneLink(services)

    expect(screen.getByLabelText(PHONE_LINK_URL)).toBeOnTheScreen()
  })

  it('stays the same when the dialog is opened again', async () => {
    await openPhoneLink(services)
    await pressBack()

    await pressKeyboardKeys('Type on your phone')

    expect(screen.getByLabelText(PHONE_LINK_URL)).toBeOnTheScreen()
  })

  it('is withdrawn when the connection drops', async () => {
    const socket = await openPhoneLink(services)

    await runAction(() => socket.close())

    expect(screen.queryByLabelText(PHONE_LINK_URL)).not.toBeOnTheScreen()
    expect(screen.getByText('No connection')).toBeOnTheScreen()
  })

  it('is replaced after a reconnect', async () => {
    const url = 'https://api.test/type/LINK2'
    const socket = await openPhoneLink(services)
    await runAction(() => socket.close())

    await advanceTime(MAX_FIRST_RECONNECT_DELAY_MS)
    await runAction(() =>
      services.sockets.getOpenSocket(SOCKET_PATH).emitEvents({ type: 'link', url }),
    )

    expect(screen.getByLabelText(url)).toBeOnTheScreen()
  })

  it.each([
    ['another tab opens', () => openHomeTab('live')],
    ['another screen covers Search', () => openGame('1')],
    ['the profile changes', () => loadProfile(services.storage, 'user-2')],
  ])('ends when %s', async (_name, leaveSearch) => {
    const socket = await connectPhone(services)

    await runAction(leaveSearch)

    expect(socket.readyState).toBe(CLOSED_STATE)
  })

  it('is not requested again on return to Search', async () => {
    await connectPhone(services)
    await runAction(() => openGame('1'))

    await pressBack()

    expect(services.sockets.listSockets(SOCKET_PATH)).toHaveLength(1)
    expect(getButton('Type on your phone')).toBeOnTheScreen()
  })

  it('is replaced when the viewer asks for a new code', async () => {
    const socket = await connectPhone(services)

    await pressKeyboardKeys('Phone connected', 'Get a new code')

    expect(socket.readyState).toBe(CLOSED_STATE)
    expect(services.sockets.listSockets(SOCKET_PATH)).toHaveLength(2)
    expect(getFocusedLabel()).toBe('Close')
  })
})

describe('a connected phone', () => {
  it('closes the dialog', async () => {
    await connectPhone(services)

    expect(getFocusedLabel()).toBe('Phone connected')
  })

  it('types into the field', async () => {
    const socket = await connectPhone(services)

    await runAction(() =>
      socket.emitEvents({ type: 'text', text: 'n' }, { type: 'text', text: 'neon' }),
    )

    expect(getSearchField()).toHaveTextContent(/neon$/)
  })

  it('searches at once on Enter, and moves focus to the first result', async () => {
    const socket = await connectPhone(services)

    await runAction(() => socket.emitEvents({ type: 'submit', text: 'neon' }))
    await advanceTime(0)

    expect(listSearchTexts(services)).toEqual(['neon'])
    expect(getFocusedLabel()).toMatch(/^Stream 7/)
  })

  it('sends no request for Enter on one letter', async () => {
    const socket = await connectPhone(services)

    await runAction(() => socket.emitEvents({ type: 'submit', text: 'n' }))

    expect(listSearchTexts(services)).toEqual([])
  })
})
