import { getChatLines, openComposer, postChatMessage, setChatRate } from '../support/chat'
import { expect, getButton, launchApp, test } from '../support/fixtures'
import { connectPhone, pressKeyboardKeys, typeText } from '../support/keyboard'
import { openFirstStream, openPastBroadcast, selectControl } from '../support/player'

test.beforeEach(({ platform }) => setChatRate(platform, 0))

test('acceptance 7: turning BetterTTV off shows its codes as plain text', async ({
  page,
  remote,
  platform,
}) => {
  await openFirstStream(page, remote)
  await postChatMessage(platform, 'two sources blobLaugh textGG')
  const line = getChatLines(page, 'two sources').last()
  await expect(line.getByAltText('blobLaugh')).toBeVisible()

  await selectControl(page, remote, 'More')
  await remote.select(getButton(page, 'Chat options'))
  await remote.select(page.getByRole('switch', { name: 'BetterTTV' }))

  await expect(line).toHaveText('Ada two sources blobLaugh')
  await expect(line.getByAltText('blobLaugh')).toHaveCount(0)
  await expect(line.getByAltText('textGG')).toBeVisible()
})

test('replays the chat of a past broadcast', async ({ page, remote }) => {
  await openFirstStream(page, remote)

  await openPastBroadcast(page, remote)

  await expect(page.getByRole('heading', { name: 'Chat replay' })).toBeVisible()
  await expect(getChatLines(page).filter({ visible: true }).last()).toBeInViewport()
})

test('sends a message with an emote', async ({ page, remote, platform }) => {
  await launchApp(page)
  await openComposer({ page, remote, platform })

  await typeText(page, remote, 'hi cat')
  await pressKeyboardKeys(page, remote, 'catDance', 'Send')

  await expect(getChatLines(page, 'couch_pilot hi').last().getByAltText('catDance')).toBeVisible()
  await expect(page.getByRole('status', { name: 'Message' })).toContainText('Say something')
})

test('types into chat from a phone', async ({ page, remote, platform, browser }) => {
  await launchApp(page)
  await openComposer({ page, remote, platform }, 'second_screen')
  const phone = await connectPhone(page, remote, browser)

  await phone.getByRole('textbox').fill('from the sofa 👋🏽')
  await expect(page.getByRole('status', { name: 'Message' })).toContainText('from the sofa 👋🏽')
  await phone.keyboard.press('Enter')

  await expect(getChatLines(page, 'second_screen from the sofa 👋🏽').last()).toBeVisible()
  await phone.close()
})
