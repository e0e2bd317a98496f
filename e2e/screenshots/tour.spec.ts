import { de } from '../../src/i18n/de'
import { en } from '../../src/i18n/en'
import { es } from '../../src/i18n/es'
import { signIn } from '../support/accounts'
import { getChatLines, setChatRate } from '../support/chat'
import {
  expect,
  getButton,
  launchApp,
  PHONE_VIEWPORT,
  saveScreenshot,
  test,
} from '../support/fixtures'
import { typeText } from '../support/keyboard'
import { expectVideosToAdvance, selectControl } from '../support/player'
import { storeAppLanguage } from '../support/settings'
import { setFrameDropRate, waitForPlayback } from '../support/video'

const TV_VIEWPORT = { width: 960, height: 540 }

/** The images in docs/images are the `en` variant's. */
const VARIANTS = [
  { name: 'en', language: 'en', messages: en, viewport: TV_VIEWPORT },
  { name: 'de', language: 'de', messages: de, viewport: TV_VIEWPORT },
  { name: 'es-phone', language: 'es', messages: es, viewport: PHONE_VIEWPORT },
]

for (const { name, language, messages, viewport } of VARIANTS) {
  const { common, player, settings } = messages

  test.describe(`main screens, ${name}`, () => {
    test.use({ viewport })

    test.beforeEach(async ({ page, remote, platform }) => {
      // Software decoding drops frames, and the resulting toast would cover the screenshots.
      await setFrameDropRate(page, 0)
      await launchApp(page)
      await signIn({ page, remote, platform }, 'second_screen')
      await storeAppLanguage(page, language)
      await launchApp(page)
    })

    test('browsing', async ({ page, remote }) => {
      await saveScreenshot(page, `tour-${name}-home`)
      await remote.holdOk()
      await remote.press('ok')
      await expect(getButton(page, messages.follows.notificationsOn)).toBeVisible()
      await saveScreenshot(page, `tour-${name}-channel`)
      await remote.press('back')
      await remote.selectMenuItem(common.menu.featured)
      await expect(getButton(page, /dj_halden/)).toBeFocused()
      await saveScreenshot(page, `tour-${name}-featured`)
      await remote.selectMenuItem(common.menu.games)
      await remote.select(getButton(page, /^Neon Circuit$/))
      await expect(getButton(page, /apex_yuna/)).toBeFocused()
      await saveScreenshot(page, `tour-${name}-game`)
      await remote.press('back')
      await remote.selectMenuItem(common.menu.following)
      await expect(page.getByRole('heading', { name: messages.follows.rows.live })).toBeVisible()
      await remote.press('back')
      await saveScreenshot(page, `tour-${name}-menu`)
      await remote.selectMenuItem(common.menu.search)
      await typeText(page, remote, 'neon')
      await expect(getButton(page, /apex_yuna/)).toBeVisible()
      await saveScreenshot(page, `tour-${name}-search`)
      await remote.selectMenuItem(common.menu.settings)
      await remote.select(page.getByRole('tab', { name: settings.sections.player }))
      await saveScreenshot(page, `tour-${name}-settings`)
      await remote.press('back')
      await remote.selectMenuItem(common.menu.users)
      await saveScreenshot(page, `tour-${name}-users`)
      await remote.select(getButton(page, messages.accounts.add))
      await expect(page.getByTestId('user-code')).toBeVisible()
      await saveScreenshot(page, `tour-${name}-add-account`)
    })

    test('watching', async ({ page, remote, platform }) => {
      test.slow()
      await setChatRate(platform, 2)
      await remote.press('ok')
      await waitForPlayback(page)
      await expect(getChatLines(page).nth(14)).toBeAttached({ timeout: 60_000 })
      await saveScreenshot(page, `tour-${name}-chat`)
      await remote.press('down')
      await saveScreenshot(page, `tour-${name}-overlay`)
      await selectControl(page, remote, player.controls.write)
      await saveScreenshot(page, `tour-${name}-composer`)
      await remote.press('back')
      await selectControl(page, remote, player.controls.mode)
      await saveScreenshot(page, `tour-${name}-mode`)
      await remote.select(page.getByRole('radio', { name: settings.modes.multi }))
      await remote.press('back')
      for (const channelName of [/apex_yuna/, /CaptainVesper/, /lowtide_lena/]) {
        await selectControl(page, remote, player.controls.streams)
        await remote.moveTo(page.getByRole('tab', { name: player.picker.tabs.live }))
        await remote.select(getButton(page, channelName))
      }
      await expectVideosToAdvance(page, 4)
      await expect(page.getByText(player.hints.sound)).toBeHidden()
      await remote.press('left')
      await saveScreenshot(page, `tour-${name}-multistream`)
      await selectControl(page, remote, player.controls.streams)
      await remote.select(getButton(page, /AmaraAfterDark/))
      await expect(page.getByText(player.gridFull.title)).toBeVisible()
      await saveScreenshot(page, `tour-${name}-multistream-full`)
    })
  })
}
