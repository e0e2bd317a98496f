import { configureHttpClient } from '@/api/client'
import { createSession, focusSlot } from '@/lib/player/session'
import { createLiveItems } from '@/testing/player'
import { createTestServices } from '@/testing/testServices'
import { createPlaybackController } from './createPlaybackController'
import { syncPlaybacks, type OpenController } from './syncPlaybacks'

it('never has two streams audible while the sound moves to an earlier slot', () => {
  const { network, video } = createTestServices()
  configureHttpClient(network)
  const openController: OpenController = ({ channelId }, maxHeight) =>
    createPlaybackController(
      video,
      { kind: 'live', contentId: channelId },
      { quality: 'auto', maxHeight, lowLatency: false, muted: true },
    )
  const session = createSession(createLiveItems(1, 2), 'multi')
  const playbacks = syncPlaybacks([], focusSlot(session, 1), openController)
  const audibleCounts: number[] = []
  const recordCount = () =>
    audibleCounts.push(video.nativePlayers.filter(({ muted }) => !muted).length)
  playbacks.forEach(({ controller }) => controller.store.subscribe(recordCount))

  syncPlaybacks(playbacks, session, openController)

  expect(Math.max(...audibleCounts)).toBe(1)
})
