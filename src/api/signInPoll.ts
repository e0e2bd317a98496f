import { exchangeDeviceCode, type IssuedCode } from './auth'
import { getRetryDelay, hasErrorCode } from './client'
import type { SignIn } from './schema.gen'

const SLOW_DOWN_STEP_MS = 5000

/** `retrying` follows a poll that failed. `expired` and `declined` are final. */
export type SignInStatus = 'pending' | 'retrying' | 'expired' | 'declined'

type Callbacks = { onStatus: (status: SignInStatus) => void; onSignIn: (signIn: SignIn) => void }

/** Polls until `code` is approved, declined or expired. The returned function stops it. */
export function startSignInPoll(code: IssuedCode, { onStatus, onSignIn }: Callbacks): () => void {
  let intervalMs = code.intervalSec * 1000
  let timer: ReturnType<typeof setTimeout>
  let isStopped = false

  function schedulePoll(delayMs: number) {
    const remainingMs = code.expiresAt - Date.now()
    timer =
      delayMs < remainingMs
        ? setTimeout(sendPoll, delayMs)
        : setTimeout(() => onStatus('expired'), remainingMs)
  }

  function sendPoll() {
    exchangeDeviceCode(code.deviceCode).then(handleSignIn, handleError)
  }

  function handleSignIn(signIn: SignIn) {
    if (!isStopped) onSignIn(signIn)
  }

  function handleError(error: unknown) {
    if (isStopped) return
    if (hasErrorCode(error, 'expired')) return onStatus('expired')
    if (hasErrorCode(error, 'access_denied')) return onStatus('declined')

    const isSlowDown = hasErrorCode(error, 'slow_down')
    if (isSlowDown) intervalMs += SLOW_DOWN_STEP_MS
    onStatus(isSlowDown || hasErrorCode(error, 'authorization_pending') ? 'pending' : 'retrying')
    schedulePoll(getRetryDelay(error, intervalMs))
  }

  schedulePoll(intervalMs)
  return () => {
    isStopped = true
    clearTimeout(timer)
  }
}
