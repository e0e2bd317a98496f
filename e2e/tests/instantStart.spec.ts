import { API_URL } from '../support/environment'
import { expect, getButton, launchApp, test } from '../support/fixtures'
import { expectVideoToAdvance, getVideoState, waitForPlayback } from '../support/video'

test.describe('with previews', () => {
  test.use({ showPreviews: true })

  test('OK continues the muted preview with sound, without a request or a reload', async ({
    page,
    remote,
  }) => {
    await launchApp(page)
    const video = page.locator('video')
    await expectVideoToAdvance(video)
    const previewElement = await video.elementHandle()
    const previewState = await getVideoState(video)
    const requestUrls: string[] = []
    page.on('request', (request) => requestUrls.push(request.url()))

    await remote.press('ok')
    await waitForPlayback(page)

    expect(await video.evaluate((actual, expected) => actual === expected, previewElement)).toBe(
      true,
    )
    expect(previewState.isMuted).toBe(true)
    expect((await getVideoState(video)).isMuted).toBe(false)
    expect(requestUrls.filter((url) => /\/playback$|multivariant/.test(url))).toEqual([])
  })
})

test('a relaunch draws Home from the saved list while the server is silent', async ({ page }) => {
  await launchApp(page)
  await page.route(`${API_URL}/**`, () => undefined)

  await page.reload()

  await expect(getButton(page, /NorthboundNico/)).toBeFocused()
})
