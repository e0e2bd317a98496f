import { View } from 'react-native'
import { createExpoVideoService } from '@/services/video/expoVideo'
import type { VideoService } from '@/services/video/types'
import { FakeNativePlayer } from './FakeNativePlayer'

export type TestVideoService = VideoService & {
  /** In order of creation, released ones included. */
  nativePlayers: FakeNativePlayer[]
  /** Returns the player at `index`, by default the newest, or throws. */
  getNativePlayer(index?: number): FakeNativePlayer
}

/** The production video service over fake native players. Each view has the test id `video-view`. */
export function createTestVideoService(): TestVideoService {
  const nativePlayers: FakeNativePlayer[] = []
  const service = createExpoVideoService<FakeNativePlayer>(
    {
      createVideoPlayer() {
        const player = new FakeNativePlayer()
        nativePlayers.push(player)
        return player
      },
      VideoView: (props) => <View testID="video-view" {...props} />,
    },
    {
      getDroppedFrameCount: (player: FakeNativePlayer) => Promise.resolve(player.droppedFrameCount),
    },
  )

  function getNativePlayer(index = -1): FakeNativePlayer {
    const player = nativePlayers.at(index)
    if (!player) throw new RangeError(`no player at index ${index} of ${nativePlayers.length}`)
    return player
  }

  return { ...service, nativePlayers, getNativePlayer }
}
