import { expect, type Locator, type Page } from '@playwright/test'

type VideoState = {
  positionSec: number
  height: number
  rate: number
  isMuted: boolean
  isPaused: boolean
}

/** The Player's focusable video area. Multistream has one for each stream. */
export function getVideoButtons(page: Page): Locator {
  return page.getByRole('button', { name: /^V[ií]deo: / })
}

export function getVideoState(video: Locator): Promise<VideoState> {
  return video.evaluate((element: HTMLVideoElement) => ({
    positionSec: element.currentTime,
    height: element.videoHeight,
    rate: element.playbackRate,
    isMuted: element.muted,
    isPaused: element.paused,
  }))
}

/** Waits until `video` has a picture, and then until its position has advanced. */
export async function expectVideoToAdvance(video: Locator): Promise<void> {
  await expect.poll(async () => (await getVideoState(video)).height).toBeGreaterThan(0)
  const { positionSec } = await getVideoState(video)
  await expect
    .poll(async () => (await getVideoState(video)).positionSec)
    .toBeGreaterThan(positionSec + 0.5)
}

/** Waits until the Player is open with one advancing video, and returns that video. */
export async function waitForPlayback(page: Page): Promise<Locator> {
  await expect(getVideoButtons(page)).toBeFocused()
  const video = page.locator('video')
  await expectVideoToAdvance(video)
  return video
}

/** From the next launch, every video reports that it drops `framesPerSec`. */
export async function setFrameDropRate(page: Page, framesPerSec: number): Promise<void> {
  await page.addInitScript((rate) => {
    Object.defineProperty(VideoPlaybackQuality.prototype, 'droppedVideoFrames', {
      get: () => Math.round((performance.now() / 1000) * rate),
    })
  }, framesPerSec)
}
