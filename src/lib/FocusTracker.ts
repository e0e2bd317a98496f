/**
 * - `immediate` takes focus when it mounts.
 * - `default` takes focus unless another target holds it by the viewer's choice or as a default.
 * - `fallback` holds focus until a default mounts, such as during loading.
 */
export type FocusPriority = 'immediate' | 'default' | 'fallback'

/** A row's position in a vertical list of rows. */
export type RowPosition = { listId: string; index: number }

export type FocusTarget = {
  priority?: FocusPriority
  groupId: string
  /** When a focused list item unmounts, the nearest index in the same group takes focus. */
  listIndex?: number
  /** When a focused target unmounts with its whole group, the nearest row takes focus. */
  rowPosition?: RowPosition
  /** `isMountPending` is true when the current render created or unblocked the view. */
  requestFocus: (isMountPending: boolean) => void
}

// The platform ignores a request for a view that is not yet laid out or on screen.
const RETRY_INTERVAL_MS = 100
const MAX_REQUEST_COUNT = 6

/**
 * Keeps one target of a screen or layer focused. The platform moves focus on arrow keys; this class
 * steps in when targets mount or unmount, and when the screen or layer returns to the top.
 */
export class FocusTracker {
  /** Whether this screen or layer is on top, and so receives the remote's keys. */
  isActive = false
  /** Whether focus is only waiting for a default target. */
  isProvisional = true

  private readonly targets = new Map<string, FocusTarget>()
  private readonly mountPendingIds = new Set<string>()
  private focusedId: string | null = null
  /** The target from which focus entered the current group. */
  private originId: string | null = null
  private removedTarget: FocusTarget | undefined
  private needsRequest = false
  private isUpdateScheduled = false
  private retryTimer: ReturnType<typeof setTimeout> | undefined

  setActive(isActive: boolean): void {
    this.isActive = isActive
    this.needsRequest = true
    for (const id of this.targets.keys()) this.mountPendingIds.add(id)
    this.cancelRetry()
    this.scheduleUpdate()
  }

  setTarget(id: string, target: FocusTarget): void {
    const isNew = !this.targets.has(id)
    this.targets.set(id, target)
    if (isNew) this.mountPendingIds.add(id)
    if (isNew && target.priority === 'immediate') this.focusTarget(id)
    else if (isNew || this.isProvisional) this.scheduleUpdate()
  }

  removeTarget(id: string): void {
    if (id === this.focusedId) {
      this.removedTarget = this.targets.get(id)
      this.focusedId = null
      this.releaseFocus()
    }
    this.targets.delete(id)
  }

  focusTarget(id: string): void {
    this.selectTarget(id, false)
    this.scheduleUpdate()
  }

  /** Focuses the target that mounted first in a group or in the groups inside it. */
  focusGroup(groupId: string): void {
    const id = [...this.targets].find(([, target]) => target.groupId.startsWith(groupId))?.[0]
    if (id) this.focusTarget(id)
  }

  /** Passes focus to the default target, now or when one mounts. */
  releaseFocus(): void {
    this.isProvisional = true
    this.scheduleUpdate()
  }

  /** Returns focus to where it was before it entered the current group, else to the default target. */
  restoreFocus(): void {
    if (this.originId && this.targets.has(this.originId)) this.focusTarget(this.originId)
    else this.releaseFocus()
  }

  /** Records the platform's focus event. */
  recordFocus(id: string): void {
    if (id === this.focusedId) {
      this.cancelRetry()
      return
    }
    // Android focuses an arbitrary view when the focused one is removed or blocked.
    const isViewerChoice = this.isActive && !this.isUpdateScheduled && !this.retryTimer
    if (isViewerChoice) {
      this.setFocusedId(id)
      this.isProvisional = false
    }
  }

  // Deferred, so that it sees every target that one render mounts or unmounts.
  private scheduleUpdate(): void {
    if (this.isUpdateScheduled) return
    this.isUpdateScheduled = true
    void Promise.resolve().then(() => {
      this.isUpdateScheduled = false
      if (this.isActive && this.isProvisional) this.selectReplacement()
      if (this.isActive && this.needsRequest) this.sendRequest(1)
      this.mountPendingIds.clear()
    })
  }

  private selectReplacement(): void {
    const preferredId =
      this.findNearestInList() ?? this.findInNearestRow() ?? this.findByPriority('default')
    const [firstId] = this.targets.keys()
    const id = preferredId ?? this.findByPriority('fallback') ?? this.focusedId ?? firstId
    this.removedTarget = undefined
    if (id) this.selectTarget(id, id !== preferredId)
  }

  private selectTarget(id: string, isProvisional: boolean): void {
    this.needsRequest ||= id !== this.focusedId
    this.setFocusedId(id)
    this.isProvisional = isProvisional
  }

  private setFocusedId(id: string): void {
    const previousGroupId = this.focusedId && this.targets.get(this.focusedId)?.groupId
    if (previousGroupId !== this.targets.get(id)?.groupId) this.originId = this.focusedId
    this.focusedId = id
  }

  private sendRequest(requestCount: number): void {
    this.cancelRetry()
    const id = this.focusedId
    const target = id && this.targets.get(id)
    if (!target) return
    this.needsRequest = false
    if (requestCount < MAX_REQUEST_COUNT) {
      this.retryTimer = setTimeout(() => this.sendRequest(requestCount + 1), RETRY_INTERVAL_MS)
    }
    target.requestFocus(this.mountPendingIds.has(id))
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer)
    this.retryTimer = undefined
  }

  private findByPriority(priority: FocusPriority): string | undefined {
    return [...this.targets].find(([, target]) => target.priority === priority)?.[0]
  }

  private findNearestInList(): string | undefined {
    const { groupId, listIndex } = this.removedTarget ?? {}
    if (listIndex === undefined) return undefined
    return this.findNearest(listIndex, (target) =>
      target.groupId === groupId ? target.listIndex : undefined,
    )
  }

  private findInNearestRow(): string | undefined {
    const origin = this.removedTarget?.rowPosition
    if (!origin) return undefined
    return this.findNearest(origin.index, ({ rowPosition }) =>
      rowPosition?.listId === origin.listId ? rowPosition.index : undefined,
    )
  }

  private findNearest(
    originIndex: number,
    getIndex: (target: FocusTarget) => number | undefined,
  ): string | undefined {
    const candidates = [...this.targets].flatMap(([id, target]) => {
      const index = getIndex(target)
      return index === undefined ? [] : { id, distance: Math.abs(index - originIndex) }
    })
    return candidates.sort((first, second) => first.distance - second.distance)[0]?.id
  }
}
