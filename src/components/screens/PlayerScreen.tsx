import { useEffect, useState } from 'react'
import { Focusable } from '@/components/primitives/Focusable'
import { getContentId } from '@/lib/catalogItem'
import type { ScreenProps } from '@/navigation/routes'
import { createPlaybackController } from '@/playback/createPlaybackController'
import { useServices } from '@/services/services'
import { fill } from '@/tokens/theme'

export function PlayerScreen({ route }: ScreenProps<'Player'>) {
  const { video } = useServices()
  const { items, startPositionSec } = route.params
  const [item] = items
  const [controller] = useState(
    () =>
      item &&
      createPlaybackController(
        video,
        { kind: item.kind, contentId: getContentId(item), startPositionSec },
        { quality: 'auto', maxHeight: null, lowLatency: false, muted: false },
      ),
  )
  useEffect(() => controller?.release, [controller])

  if (!item || !controller) return null
  return (
    <Focusable variant="bare" label={`Video: ${item.displayName}`} style={fill}>
      <video.VideoView player={controller.player} surfaceType="surfaceView" style={fill} />
    </Focusable>
  )
}
