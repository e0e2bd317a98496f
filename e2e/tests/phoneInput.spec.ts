import { expect, getButton, test } from '../support/fixtures'
import { connectPhone, openOnPhone } from '../support/keyboard'
import { getSearchField, openSearch } from '../support/search'

test.beforeEach(({ page, remote }) => openSearch(page, remote))

test('text appears on the TV as it is typed, and Enter submits it', async ({
  page,
  remote,
  browser,
}) => {
  await using phone = await connectPhone(page, remote, browser)

  await phone.getByRole('textbox').pressSequentially('@Pixel')
  await expect(getSearchField(page)).toContainText('@Pixel')
  await phone.getByRole('textbox').pressSequentially('_Pia ')
  await phone.keyboard.press('Enter')

  await expect(getButton(page, /pixel_pia.*watching/)).toBeFocused()
  await expect(phone.getByText('Sent to your TV.')).toBeVisible()
})

test('markup typed on the phone stays text', async ({ page, remote, browser }) => {
  const markup = '</textarea><b>bold</b> &amp; {{count}} $t(common.live)'
  await using phone = await connectPhone(page, remote, browser)

  await phone.getByRole('textbox').fill(markup)
  await phone.reload()

  await expect(getSearchField(page)).toContainText(markup)
  await expect(phone.getByRole('textbox')).toHaveValue(markup)
})

test('a second phone is refused, and the first keeps typing', async ({ page, remote, browser }) => {
  await using phone = await connectPhone(page, remote, browser)

  await using secondPhone = await openOnPhone(browser, phone.url())

  await expect(secondPhone.getByText('Already used on another phone')).toBeVisible()
  await expect(secondPhone.getByRole('textbox')).toBeHidden()
  await phone.getByRole('textbox').fill('chess')
  await expect(getSearchField(page)).toContainText('chess')
})

test('the link ends when the TV leaves Search', async ({ page, remote, browser }) => {
  await using phone = await connectPhone(page, remote, browser)

  await remote.selectMenuItem('History')

  await expect(phone.getByText('This link has ended')).toBeVisible()
  expect((await phone.reload())?.status()).toBe(404)
})
