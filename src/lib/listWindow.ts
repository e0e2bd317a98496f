type ListWindow = {
  itemCount: number
  itemsPerLine: number
  centerLines: number[]
  windowRadius: number
}

/** Returns, in ascending order, the indexes within `windowRadius` lines of any of `centerLines`. */
export function listWindowIndexes(listWindow: ListWindow): number[] {
  const { itemCount, itemsPerLine, centerLines, windowRadius } = listWindow
  const indexes = new Set<number>()
  for (const line of centerLines) {
    const startIndex = Math.max(0, (line - windowRadius) * itemsPerLine)
    const endIndex = Math.min(itemCount, (line + windowRadius + 1) * itemsPerLine)
    for (let index = startIndex; index < endIndex; index++) indexes.add(index)
  }
  return [...indexes].sort((first, second) => first - second)
}
