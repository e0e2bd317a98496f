import type { PlaybackFailure, PlaybackState, PlaybackStatus } from './types'

/** `idle`: the player failed during a pause, as it does once its position leaves the live window. */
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

/** Whether the Play/Pause control should offer Play. */
export function isStopped({ status }: PlaybackState): boolean {
  return status === 'paused' || status === 'ended'
}

/** Whether a message with its own actions replaces the video. */
export function isFinished({ status }: PlaybackState): boolean {
  return status === 'ended' || status === 'failed'
}
