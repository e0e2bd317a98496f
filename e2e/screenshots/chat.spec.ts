import type { Page } from '@playwright/test'
import { getChatLines, openComposer, postChatMessage, setChatRate } from '../support/chat'
import { expect, getButton, launchApp, saveScreenshot, test } from '../support/fixtures'
import { pressKeyboardKeys, typeText } from '../support/keyboard'
import { openFirstStream, selectControl } from '../support/player'
import { openSettingsSection } from '../support/settings'
import { waitForPlayback } from '../support/video'

/** Replaces the chat server. The returned function sends events to the app. */
async function interceptChat(page: Page): Promise<(...events: object[]) => Promise<void>> {
  let sendFrame: ((frame: string) => void) | undefined
  await page.routeWebSocket(/\/chat$/, (socket) => {
    sendFrame = (frame) => socket.send(frame)
    socket.onMessage(() => socket.send('[{"type":"pong"}]'))
  })
  return async (...events) => {
    await expect.poll(() => sendFrame).toBeDefined()
    sendFrame?.(JSON.stringify(events))
  }
}

test('panel, reading and options', async ({ page, remote, platform }) => {
  await setChatRate(platform, 8)
  await openFirstStream(page, remote)
  await postChatMessage(platform, 'flags 🇩🇪 and families 👨‍👩‍👧‍👦 stay whole blobCool partyHat')
  await expect(getChatLines(page, 'stay whole')).toBeVisible()
  await saveScreenshot(page, 'chat-panel')

  await selectControl(page, remote, 'More')
  await remote.select(getButton(page, 'Read chat'))
  await expect(getButton(page, 'Resume chat')).toBeFocused()
  await remote.press('up', 'up', 'up')
  await saveScreenshot(page, 'chat-reading')

  await remote.press('back')
  await selectControl(page, remote, 'More')
  await remote.select(getButton(page, 'Chat options'))
  await remote.press('right', 'right', 'right', 'right', 'right', 'right', 'down', 'ok')
  await saveScreenshot(page, 'chat-options')
})

test('narrowest panel over the video, with no background', async ({ page, remote, platform }) => {
  const data = { defaultMode: 'single', chatSide: 'left', chatWidthPct: 20, chatOpacity: 0 }
  await page.addInitScript(
    (record) => localStorage.setItem('profile.guest.settings', record),
    JSON.stringify({ version: 1, data }),
  )
  await setChatRate(platform, 8)
  await openFirstStream(page, remote)
  await expect(getChatLines(page).nth(8)).toBeVisible()
  await saveScreenshot(page, 'chat-over-video')
})

test('clip without chat', async ({ page, remote }) => {
  await launchApp(page)
  await remote.holdOk()
  await remote.press('ok')
  await remote.moveDownTo(getButton(page, /^Chat said go left/i))
  await remote.press('ok')
  await waitForPlayback(page)
  await expect(page.getByText('This clip has no chat')).toBeVisible()
  await saveScreenshot(page, 'chat-no-replay')
})

test('composer', async ({ page, remote, platform }) => {
  await launchApp(page)
  await openComposer({ page, remote, platform })
  await typeText(page, remote, 'wow ')
  await pressKeyboardKeys(page, remote, 'blobWow')
  await saveScreenshot(page, 'chat-composer')

  await pressKeyboardKeys(page, remote, 'Send')
  await expect(page.getByText('Message sent')).toBeVisible()
  await pressKeyboardKeys(page, remote, 'All emotes')
  await remote.press('down')
  await saveScreenshot(page, 'chat-picker-emotes')
  await remote.press('up', 'right', 'right', 'right', 'ok', 'ok', 'ok')
  await saveScreenshot(page, 'chat-picker-emoji')
  await remote.moveTo(page.getByRole('tab', { name: 'Recent' }))
  await remote.press('down')
  await saveScreenshot(page, 'chat-picker-recent')

  await remote.press('ok')
  await pressKeyboardKeys(page, remote, 'Send')
  await expect(page.getByRole('alert')).toBeVisible()
  await saveScreenshot(page, 'chat-composer-refused')

  await remote.press('back')
  await selectControl(page, remote, 'Mode')
  await remote.moveTo(page.getByRole('slider', { name: 'Width' }))
  await remote.press('right', 'right', 'right', 'right', 'back')
  await selectControl(page, remote, 'Write')
  await saveScreenshot(page, 'chat-composer-narrow')
})

test('settings', async ({ page, remote }) => {
  await launchApp(page)
  await openSettingsSection(page, remote, 'Chat and emotes')
  await expect(page.getByAltText('blobLaugh')).toBeVisible()
  await saveScreenshot(page, 'chat-settings')
})

test.describe('German', () => {
  test.use({ locale: 'de-DE' })

  test('loading, empty and reconnecting', async ({ page, remote }) => {
    const sendEvents = await interceptChat(page)
    await openFirstStream(page, remote)
    await saveScreenshot(page, 'chat-loading-de')

    const state = {
      isEmoteOnly: true,
      isSubscribersOnly: false,
      isUniqueOnly: false,
      followersOnlyMinutes: 10,
      slowModeSec: 30,
    }
    await sendEvents(
      { type: 'joined', channelId: '1001', messages: [] },
      { type: 'roomState', state },
    )
    await expect(page.getByText('Der Chat ist verbunden')).toBeVisible()
    await saveScreenshot(page, 'chat-empty-de')

    await sendEvents({ type: 'clear' }, { type: 'connection', isConnected: false })
    await remote.holdOk()
    await remote.select(getButton(page, 'Chat-Optionen'))
    await saveScreenshot(page, 'chat-reconnecting-de')
  })
})
