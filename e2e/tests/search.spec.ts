import { expect, getButton, test } from '../support/fixtures'
import { pressKeyboardKeys, typeText } from '../support/keyboard'
import { getSearchField, openSearch } from '../support/search'

test('acceptance 3: one letter sends no request, and a second fills the three tabs', async ({
  page,
  remote,
}) => {
  const searchTexts: (string | null)[] = []
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url())
    if (pathname === '/search') searchTexts.push(searchParams.get('q'))
  })
  await page.clock.install()
  await openSearch(page, remote)

  await typeText(page, remote, 'n')
  await expect(getSearchField(page)).toContainText(/n$/)
  await page.clock.runFor(1000)
  expect(searchTexts).toEqual([])

  await typeText(page, remote, 'e')
  await expect(getButton(page, /neon_marta.*watching/)).toBeAttached()
  await remote.moveTo(page.getByRole('tab', { name: 'Channels' }))
  await expect(getButton(page, /^neon_marta/)).toBeVisible()
  await remote.press('right')
  await expect(getButton(page, /^Neon Circuit$/)).toBeVisible()
  expect(searchTexts).toEqual(['ne'])
})

test('the TV’s own keyboard searches in another script', async ({ page, remote }) => {
  await openSearch(page, remote)
  await pressKeyboardKeys(page, remote, 'Voice or TV keyboard')
  await expect(page.getByRole('textbox')).toBeFocused()

  await page.keyboard.insertText('ほしぞら')
  await remote.press('ok')

  await expect(getButton(page, /ほしぞらミカ/)).toBeFocused()
})

test('Back from a result returns to its card', async ({ page, remote }) => {
  await openSearch(page, remote)
  await typeText(page, remote, 'endg')
  await remote.select(getButton(page, 'Show channels'))
  await remote.select(getButton(page, /^endgame_eli/))
  await expect(page.getByRole('heading', { name: 'endgame_eli' }).first()).toBeVisible()

  await remote.press('back')

  await expect(getButton(page, /^endgame_eli/)).toBeFocused()
})

test('Right leads from the keys to the first result of the chosen tab', async ({
  page,
  remote,
}) => {
  await openSearch(page, remote)
  await typeText(page, remote, 'pi')
  await remote.moveTo(page.getByRole('tab', { name: 'Channels' }))
  await remote.moveTo(getButton(page, /^pinkplanner/))
  await remote.press('left')
  await typeText(page, remote, 'x')
  await expect(getButton(page, /^pinkplanner/)).toBeHidden()
  await expect(getButton(page, /^pixel_pia/)).toBeVisible()

  await remote.press('right')

  await expect(getButton(page, /^pixel_pia/)).toBeFocused()
})
