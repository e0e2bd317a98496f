import { createPlaybackReply } from '@/testing/playbackReplies'
import { buildSourceUrl } from './sourceUrl'

it.each([
  [{}, 'quality=auto'],
  [{ lowLatency: true }, 'quality=1080p60&lowLatency=true'],
  [{ lowLatency: true, quality: '480p30' }, 'quality=480p30&lowLatency=true'],
  [{ lowLatency: true, maxHeight: 720 }, 'quality=720p60&maxHeight=720&lowLatency=true'],
  [{ maxHeight: 720 }, 'quality=auto&maxHeight=720'],
  [{ maxHeight: 1080 }, 'quality=auto'],
  [{ quality: '480p30', maxHeight: 720 }, 'quality=480p30'],
  [{ quality: '1080p60', maxHeight: 720 }, 'quality=1080p60&maxHeight=720'],
  [{ quality: '360p30', maxHeight: 720 }, 'quality=360p30'],
])('turns %j into %s', (options, expected) => {
  const playback = createPlaybackReply('1')
  const defaults = { quality: 'auto', maxHeight: null, lowLatency: false }

  expect(buildSourceUrl(playback, { ...defaults, ...options })).toBe(`${playback.url}?${expected}`)
})
