/**
 * Scrolls each scroll view around `element` as a TV does: to the offset of its outermost
 * `ScrollSnapItem`, or else just far enough to show the element.
 */
export function scrollToFocus(element: HTMLElement): void {
  let snapItem: HTMLElement | null = null
  for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
    if (ancestor.dataset.snapOffset !== undefined) snapItem = ancestor
    const { overflowX, overflowY } = getComputedStyle(ancestor)
    if (overflowX === 'auto')
      ancestor.scrollLeft += measureScroll(ancestor, snapItem ?? element, 'left', 'right')
    else if (overflowY === 'auto')
      ancestor.scrollTop += measureScroll(ancestor, snapItem ?? element, 'top', 'bottom')
  }
}

function measureScroll(
  scrollView: HTMLElement,
  target: HTMLElement,
  startEdge: 'left' | 'top',
  endEdge: 'right' | 'bottom',
): number {
  const viewport = scrollView.getBoundingClientRect()
  const box = target.getBoundingClientRect()
  const startDistance = box[startEdge] - viewport[startEdge]
  const { snapOffset } = target.dataset
  if (snapOffset !== undefined) return startDistance - Number(snapOffset)
  return Math.min(startDistance, Math.max(0, box[endEdge] - viewport[endEdge]))
}
