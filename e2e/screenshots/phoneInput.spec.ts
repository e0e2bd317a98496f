import { openComposer } from '../support/chat'
import { expect, launchApp, saveScreenshot, test } from '../support/fixtures'
import { connectPhone, openOnPhone, pressKeyboardKeys, readPhoneLink } from '../support/keyboard'
import { openSearch } from '../support/search'

test('from the QR code to the end of the link', async ({ page, remote, browser }) => {
  await openSearch(page, remote)
  await pressKeyboardKeys(page, remote, 'Type on your phone')
  const url = await readPhoneLink(page)
  await saveScreenshot(page, 'search-phone-dialog')

  await using phone = await openOnPhone(browser, url)
  await expect(phone.getByText('Connected', { exact: true })).toBeVisible()
  await saveScreenshot(phone, 'phone-empty')
  await phone.getByRole('textbox').fill('a very long search '.repeat(6))
  await saveScreenshot(phone, 'phone-too-long')
  await phone.getByRole('textbox').fill('neon')
  await phone.getByRole('button').tap()
  await expect(phone.getByText('Sent to your TV.')).toBeVisible()
  await saveScreenshot(phone, 'phone-sent')
  await expect(page.getByTestId('focus-ring')).toBeVisible()
  await saveScreenshot(page, 'search-phone-submitted')

  await using secondPhone = await openOnPhone(browser, url)
  await expect(secondPhone.getByText('Already used')).toBeVisible()
  await saveScreenshot(secondPhone, 'phone-already-claimed')

  await pressKeyboardKeys(page, remote, 'Phone connected')
  await saveScreenshot(page, 'search-phone-connected')
  await pressKeyboardKeys(page, remote, 'Get a new code')
  await expect(phone.getByText('This link has ended')).toBeVisible()
  await saveScreenshot(phone, 'phone-ended')
})

test('a small phone in German that loses its connection', async ({ page, remote, browser }) => {
  await openSearch(page, remote)
  await using phone = await connectPhone(page, remote, browser)
  await phone.setViewportSize({ width: 320, height: 568 })
  await phone.routeWebSocket(/socket$/, (socket) => socket.close())
  await phone.goto(phone.url().replace('language=en', 'language=de'))
  await phone.getByRole('textbox').fill('HafenHanna')
  await expect(phone.getByText('Verbindet neu')).toBeVisible()
  await saveScreenshot(phone, 'phone-reconnecting-de')
})

test('a submit that gets no answer', async ({ page, remote, browser }) => {
  await openSearch(page, remote)
  await using phone = await connectPhone(page, remote, browser)
  await phone.routeWebSocket(/socket$/, (socket) => {
    socket.send(JSON.stringify([{ type: 'ready' }]))
    socket.onMessage(() => socket.send(JSON.stringify([{ type: 'pong' }])))
  })
  await phone.reload()
  await phone.getByRole('textbox').fill('neon')
  await phone.getByRole('button').tap()
  await expect(phone.getByText('The TV didn’t answer')).toBeVisible()
  await saveScreenshot(phone, 'phone-unconfirmed')
})

test('the dialog without a link', async ({ page, remote }) => {
  await page.routeWebSocket(/phone-input/, (socket) => socket.close())
  await openSearch(page, remote)
  await pressKeyboardKeys(page, remote, 'Type on your phone')
  await expect(page.getByText('No connection')).toBeVisible()
  await saveScreenshot(page, 'search-phone-unavailable')
})

test('a chat message, and the keyboard’s other pages', async ({
  page,
  remote,
  platform,
  browser,
}) => {
  await launchApp(page)
  await openComposer({ page, remote, platform })
  await using phone = await connectPhone(page, remote, browser)
  await phone.getByRole('textbox').fill('what a climb, that view is unreal 👏🏽 '.repeat(3))
  await saveScreenshot(phone, 'phone-chat')
  await pressKeyboardKeys(page, remote, 'Shift', 'Caps lock', 'G')
  await saveScreenshot(page, 'keyboard-caps-lock')
  await pressKeyboardKeys(page, remote, 'Numbers and symbols')
  await saveScreenshot(page, 'keyboard-symbols')
  await pressKeyboardKeys(page, remote, 'Accents and more symbols')
  await saveScreenshot(page, 'keyboard-accents')
})
