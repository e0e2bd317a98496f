import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { ScreenVisibilityContext } from '@/hooks/useIsScreenVisible'
import { useLayerStore } from '@/stores/layerStore'
import { FocusScope } from './FocusScope'

type Props = { children: ReactNode }

/** The navigator wraps every route in this. */
export function Screen({ children }: Props) {
  const isVisible = useIsFocused()
  const hasLayers = useLayerStore((state) => state.layers.size > 0)
  return (
    <ScreenVisibilityContext value={isVisible}>
      <FocusScope isActive={isVisible && !hasLayers}>{children}</FocusScope>
    </ScreenVisibilityContext>
  )
}
