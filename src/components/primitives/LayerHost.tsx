import { useLayerStore } from '@/stores/layerStore'
import { FocusScope } from './FocusScope'

/** Renders every open `Layer`. Only the top one takes focus and keys. */
export function LayerHost() {
  const layers = useLayerStore((state) => state.layers)
  return [...layers].map(([id, content], index) => (
    <FocusScope key={id} isActive={index === layers.size - 1}>
      {content}
    </FocusScope>
  ))
}
