import type { ReactNode } from 'react'
import { create } from 'zustand'

/** The content of each open `Layer`, by id, lowest first. */
export const useLayerStore = create<{ layers: ReadonlyMap<string, ReactNode> }>(() => ({
  layers: new Map(),
}))

export function setLayer(id: string, content: ReactNode): void {
  useLayerStore.setState(({ layers }) => ({ layers: new Map(layers).set(id, content) }))
}

export function removeLayer(id: string): void {
  const layers = new Map(useLayerStore.getState().layers)
  layers.delete(id)
  useLayerStore.setState({ layers })
}
