import type { Direction } from '@/services/remote/types'

// Approximates Android's focus search together with TVFocusGuideView: from outside, a guide is one
// candidate, which passes focus on to the descendant that had it last.

const FOCUSABLE = '[tabindex="0"]'
const GUIDE = '[data-guide]'
const BLOCKED = '[data-blocked]'
const MAIN_AXIS_WEIGHT = 13

const lastFocusedByGuide = new WeakMap<Element, HTMLElement>()

export function rememberFocus(element: HTMLElement): void {
  for (let guide = element.closest(GUIDE); guide; guide = findParentGuide(guide)) {
    lastFocusedByGuide.set(guide, element)
  }
}

export function moveFocus(direction: Direction): void {
  const origin = document.activeElement
  if (!origin) return
  const originBox = projectBox(origin, direction)
  const searchRoot = origin.closest(`[data-trap~="${direction}"]`) ?? document.body
  const [nearest] = [...searchRoot.querySelectorAll<HTMLElement>(`${FOCUSABLE}, ${GUIDE}`)]
    .filter((element) => isCandidate(element, origin))
    .map((element) => ({ element, box: projectBox(element, direction) }))
    .filter(({ box }) => box.start > originBox.start && box.end > originBox.end)
    .map(({ element, box }) => ({ element, ...measureCandidate(originBox, box) }))
    .sort(
      (first, second) =>
        Number(second.isAligned) - Number(first.isAligned) || first.distance - second.distance,
    )
  if (nearest) resolveTarget(nearest.element)?.focus({ preventScroll: true })
}

function findParentGuide(element: Element): Element | null {
  return element.parentElement?.closest(GUIDE) ?? null
}

function isCandidate(element: HTMLElement, origin: Element): boolean {
  const isInsideOtherGuide = findParentGuide(element)?.contains(origin) === false
  return (
    !isInsideOtherGuide &&
    !element.contains(origin) &&
    !element.closest(BLOCKED) &&
    resolveTarget(element) !== null &&
    element.checkVisibility()
  )
}

function resolveTarget(candidate: HTMLElement): HTMLElement | null {
  if (!candidate.matches(GUIDE)) return candidate
  const lastFocused = lastFocusedByGuide.get(candidate)
  return lastFocused?.isConnected ? lastFocused : candidate.querySelector(FOCUSABLE)
}

/** A rectangle in coordinates that increase in the direction of travel. */
type Box = { start: number; end: number; crossStart: number; crossEnd: number }

function projectBox(element: Element, direction: Direction): Box {
  const { top, bottom, left, right } = element.getBoundingClientRect()
  switch (direction) {
    case 'right':
      return { start: left, end: right, crossStart: top, crossEnd: bottom }
    case 'left':
      return { start: -right, end: -left, crossStart: top, crossEnd: bottom }
    case 'down':
      return { start: top, end: bottom, crossStart: left, crossEnd: right }
    case 'up':
      return { start: -bottom, end: -top, crossStart: left, crossEnd: right }
  }
}

function measureCandidate(origin: Box, candidate: Box): { isAligned: boolean; distance: number } {
  const mainDistance = Math.max(0, candidate.start - origin.end)
  const crossDistance =
    (candidate.crossStart + candidate.crossEnd - origin.crossStart - origin.crossEnd) / 2
  return {
    isAligned: candidate.crossEnd > origin.crossStart && candidate.crossStart < origin.crossEnd,
    distance: MAIN_AXIS_WEIGHT * mainDistance ** 2 + crossDistance ** 2,
  }
}
