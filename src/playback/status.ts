import type { PlaybackFailure, PlaybackState, PlaybackStatus } from './types'

/** `idle`: the player or the network failed during a pause, so playing needs a reload. */
export type Phase = 'loading' | 'ready' | 'buffering' | 'reconnecting' | 'idle' | 'ended' | 'failed'

export type Interruption = 'suspended' | 'offline'

export function deriveStatus(
  phase: Phase,
  interruption: Interruption | null,
  isPaused: boolean,
): PlaybackStatus {
  if (phase === 'ended' || phase === 'failed') return phase
  if (interruption === 'offline') return 'offline'
  if (interruption === 'suspended' || isPaused || phase === 'idle') return 'paused'
  return phase === 'ready' ? 'playing' : phase
}

/** Whether only a command may leave the phase, and not a change of connectivity or foreground. */
export function isFinalPhase(phase: Phase, failure: PlaybackFailure | null): boolean {
  if (failure) return failure.cause !== 'unreachable' && failure.cause !== 'rateLimited'
  return phase === 'ended'
}

/** Whether there is nothing to pause. */
export function isStopped(state: PlaybackState): boolean {
  return state.status === 'paused' || state.status === 'offline' || isFinished(state)
}

/** Whether a message with its own actions replaces the video. */
export function isFinished({ status }: PlaybackState): boolean {
  return status === 'ended' || status === 'failed'
}
