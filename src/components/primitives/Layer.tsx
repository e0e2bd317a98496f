import { useId, useLayoutEffect, type ReactNode } from 'react'
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible'
import { useBackKey } from '@/hooks/useRemote'
import { removeLayer, setLayer } from '@/stores/layerStore'
import { fill } from '@/tokens/theme'
import { TouchTarget } from './TouchTarget'

type Props = {
  /** Runs on Back and on a tap outside the content. Without it, Back leaves the screen. */
  onClose?: () => void
  children: ReactNode
}

/**
 * Draws `children` over the whole frame and keeps focus inside them until it unmounts. They render
 * in `LayerHost`, outside the screen's contexts. React Native's Modal loses key events on TVs.
 */
export function Layer(props: Props) {
  const id = useId()
  const isVisible = useIsScreenVisible()
  useLayoutEffect(() => {
    if (isVisible) setLayer(id, <LayerContent {...props} />)
  })
  useLayoutEffect(() => (isVisible ? () => removeLayer(id) : undefined), [id, isVisible])
  return null
}

function LayerContent({ onClose, children }: Props) {
  useBackKey(onClose)
  return (
    <>
      <TouchTarget onPress={onClose} style={fill} />
      {children}
    </>
  )
}
