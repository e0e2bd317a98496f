import { screen } from '@testing-library/react-native'
import type { Video } from '@/api/schema.gen'
import type { LiveItem, MediaItem } from '@/lib/catalogItem'
import type { ProfileSettings } from '@/lib/settings'
import { openPlayer } from '@/navigation/actions'
import { updateSettings } from '@/stores/settingsStore'
import { pressButton } from './controls'
import type { FakeNativePlayer } from './FakeNativePlayer'
import { createLiveItem, createPage, createVideoItem } from './fixtures'
import { setPlaybackReplies } from './playbackReplies'
import { advanceTime, pressKey, pressOk, runAction } from './remote'
import { renderApp } from './renderApp'
import { createTestServices, type TestServices } from './testServices'

export const VIDEO_ITEM = createVideoItem(1)

export function createLiveItems(...numbers: number[]): LiveItem[] {
  return numbers.map((number) => createLiveItem(number))
}

type Options = { settings?: Partial<ProfileSettings>; services?: TestServices }

/** Launches the app and opens `items` in the Player. */
export async function renderPlayer(
  items: MediaItem[] = createLiveItems(1),
  { settings, services = createTestServices() }: Options = {},
): Promise<TestServices> {
  await renderApp(services)
  await runAction(() => updateSettings({ showPreviews: false, ...settings }))
  await runAction(() => openPlayer({ items }))
  await advanceTime(0)
  return services
}

export function openStream(number: number): Promise<void> {
  return runAction(() => openPlayer({ items: createLiveItems(number) }))
}

/** Opens the overlay with Down, which does nothing if it is open, and presses one of its controls. */
export async function pressControl(name: string | RegExp): Promise<void> {
  await pressKey('down')
  await pressButton(name)
}

export function chooseOption(name: string): Promise<void> {
  return pressOk(screen.getByRole('radio', { name }))
}

/** Returns the newest player that has loaded `contentId`, or throws. */
export function findNativePlayer({ video }: TestServices, contentId: string): FakeNativePlayer {
  const player = video.nativePlayers.findLast((candidate) => getContentId(candidate) === contentId)
  if (!player) throw new Error(`no player has loaded content ${contentId}`)
  return player
}

/** Ends a playing stream, with the API confirming it. `videos` are the channel's past broadcasts. */
export async function endStream(
  services: TestServices,
  channelId: string,
  videos: Video[],
): Promise<void> {
  services.api.setError('POST /playback', 409, 'channel_offline')
  services.api.setReply(`GET /channels/${channelId}/live`, createPage([]))
  services.api.setReply(`GET /channels/${channelId}/videos`, createPage(videos))
  await runAction(() => findNativePlayer(services, channelId).playToEnd())
  await advanceTime(1000)
  await advanceTime(0)
  setPlaybackReplies(services.api)
}

export function listPlayingIds({ video }: TestServices): string[] {
  return video.nativePlayers.filter(({ playing }) => playing).map(getContentId)
}

export function listAudibleIds({ video }: TestServices): string[] {
  return video.nativePlayers.filter(({ playing, muted }) => playing && !muted).map(getContentId)
}

function getContentId({ loadedUrls }: FakeNativePlayer): string {
  return loadedUrls[0]?.split('/').at(-2) ?? ''
}
