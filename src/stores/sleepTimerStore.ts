import { create } from 'zustand'

/** Zero turns the timer off. */
export const SLEEP_DURATIONS_MIN = [0, 15, 30, 45, 60, 90, 120]

type SleepTimer = { durationMin: number; endsAtMs: number | null }

/** Outlives a Player, so that the timer keeps running when the viewer opens another stream. */
export const useSleepTimerStore = create<SleepTimer>(() => ({ durationMin: 0, endsAtMs: null }))

export function setSleepTimer(durationMin: number): void {
  const endsAtMs = durationMin > 0 ? Date.now() + durationMin * 60_000 : null
  useSleepTimerStore.setState({ durationMin, endsAtMs })
}
