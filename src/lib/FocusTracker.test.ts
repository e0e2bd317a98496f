import { FocusTracker, type FocusTarget } from './FocusTracker'

/** An active tracker, on a platform that grants every request unless `isResponsive` is false. */
function createScreen({ isResponsive = true } = {}) {
  const tracker = new FocusTracker()
  const requestedIds: string[] = []
  tracker.setActive(true)
  return {
    tracker,
    requestedIds,
    async mountTargets(targets: Record<string, Pick<FocusTarget, 'priority' | 'listIndex'>>) {
      for (const [id, target] of Object.entries(targets)) {
        tracker.setTarget(id, {
          ...target,
          groupId: 'row',
          requestFocus() {
            requestedIds.push(id)
            if (isResponsive) tracker.recordFocus(id)
          },
        })
      }
      await jest.advanceTimersByTimeAsync(0)
    },
  }
}

it('focuses the default target rather than the first', async () => {
  const { mountTargets, requestedIds } = createScreen()

  await mountTargets({ first: {}, card: { priority: 'default' } })

  expect(requestedIds).toEqual(['card'])
})

it('focuses the first target when none has a priority', async () => {
  const { mountTargets, requestedIds } = createScreen()

  await mountTargets({ first: {}, second: {} })

  expect(requestedIds).toEqual(['first'])
})

it('moves focus from the fallback to a default target that mounts later', async () => {
  const { mountTargets, requestedIds } = createScreen()
  await mountTargets({ menu: { priority: 'fallback' } })

  await mountTargets({ card: { priority: 'default' } })

  expect(requestedIds).toEqual(['menu', 'card'])
})

it('keeps the viewer’s choice when a default target mounts later', async () => {
  const { tracker, mountTargets, requestedIds } = createScreen()
  await mountTargets({ menu: { priority: 'fallback' }, search: {} })
  tracker.recordFocus('search')

  await mountTargets({ card: { priority: 'default' } })

  expect(requestedIds).toEqual(['menu'])
})

it('gives focus to an immediate target when it mounts', async () => {
  const { mountTargets, requestedIds } = createScreen()
  await mountTargets({ card: { priority: 'default' } })

  await mountTargets({ retry: { priority: 'immediate' } })

  expect(requestedIds).toEqual(['card', 'retry'])
})

it('focuses the nearest list item when the focused one unmounts', async () => {
  const { tracker, mountTargets, requestedIds } = createScreen()
  await mountTargets({ a: { listIndex: 0 }, d: { listIndex: 3 }, e: { listIndex: 4 } })
  tracker.recordFocus('d')

  tracker.removeTarget('d')
  await jest.advanceTimersByTimeAsync(0)

  expect(requestedIds.at(-1)).toBe('e')
})

it('ignores the platform’s own choice after the focused target unmounts', async () => {
  const { tracker, mountTargets, requestedIds } = createScreen()
  await mountTargets({ menu: {}, a: { listIndex: 0 }, b: { listIndex: 1 } })
  tracker.recordFocus('b')

  tracker.removeTarget('b')
  tracker.recordFocus('menu')
  await jest.advanceTimersByTimeAsync(0)

  expect(requestedIds.at(-1)).toBe('a')
})

it('restores focus when the screen returns to the top', async () => {
  const { tracker, mountTargets, requestedIds } = createScreen()
  await mountTargets({ first: {}, second: {} })
  tracker.recordFocus('second')
  tracker.setActive(false)

  tracker.setActive(true)
  await jest.advanceTimersByTimeAsync(0)

  expect(requestedIds.at(-1)).toBe('second')
})

it('requests no focus while another screen is on top', async () => {
  const { tracker, mountTargets, requestedIds } = createScreen()
  tracker.setActive(false)

  await mountTargets({ card: { priority: 'immediate' } })

  expect(requestedIds).toEqual([])
})

it('repeats an ignored request a limited number of times', async () => {
  const { mountTargets, requestedIds } = createScreen({ isResponsive: false })
  await mountTargets({ card: {} })

  await jest.advanceTimersByTimeAsync(60_000)

  expect(requestedIds).toHaveLength(6)
})

describe('isMountPending', () => {
  async function mountCard() {
    const { tracker, mountTargets } = createScreen()
    const requestFocus = jest.fn(() => tracker.recordFocus('card'))
    tracker.setTarget('card', { groupId: 'row', requestFocus })
    await mountTargets({ other: {} })
    return { tracker, requestFocus }
  }

  it('is true for a new target', async () => {
    const { requestFocus } = await mountCard()

    expect(requestFocus.mock.calls).toEqual([[true]])
  })

  it('is false for a target of an earlier render', async () => {
    const { tracker, requestFocus } = await mountCard()
    tracker.recordFocus('other')

    tracker.removeTarget('other')
    await jest.advanceTimersByTimeAsync(0)

    expect(requestFocus).toHaveBeenNthCalledWith(2, false)
  })

  it('is true when the screen becomes active again', async () => {
    const { tracker, requestFocus } = await mountCard()
    tracker.setActive(false)

    tracker.setActive(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(requestFocus).toHaveBeenNthCalledWith(2, true)
  })
})
