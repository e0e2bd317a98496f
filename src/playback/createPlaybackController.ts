import { focusManager, onlineManager } from '@tanstack/react-query'
import { createStore } from 'zustand/vanilla'
import { isInLiveWindow } from '@/lib/playback/latency'
import type { SourceOptions } from '@/lib/playback/sourceUrl'
import { clampPosition } from '@/lib/player/seek'
import type { VideoService } from '@/services/video/types'
import { PlaybackEngine } from './PlaybackEngine'
import { isFinished, isStopped } from './status'
import type { PlaybackContent, PlaybackController, PlaybackOptions, PlaybackState } from './types'

/** Starts playing at once. The caller must `release` the controller. */
export function createPlaybackController(
  video: VideoService,
  content: PlaybackContent,
  options: PlaybackOptions,
): PlaybackController {
  const isLive = content.kind === 'live'
  const store = createStore(() => buildInitialState(content, options))
  const engine = new PlaybackEngine(video, content, store)
  let isSuspended = false
  let isReleased = false

  function updateInterruption(): void {
    if (isSuspended || !focusManager.isFocused()) engine.setInterruption('suspended')
    else engine.setInterruption(onlineManager.isOnline() ? null : 'offline')
  }

  function setSuspended(shouldSuspend: boolean): void {
    isSuspended = shouldSuspend
    updateInterruption()
  }

  function play(): void {
    const state = store.getState()
    if (state.status === 'ended') store.setState({ positionSec: 0 })
    if (isFinished(state)) engine.restart()
    engine.setPaused(false)
  }

  // A pause behind a message would show only later, as a playback that does not resume.
  function pause(): void {
    if (!isStopped(store.getState())) engine.setPaused(true)
  }

  function seekTo(positionSec: number): void {
    if (isLive) return
    engine.seekTo(clampPosition(positionSec, store.getState().durationSec ?? Infinity))
  }

  function goLive(): void {
    const { isBehindLive, edgeLatencySec } = store.getState()
    if (!isBehindLive) return
    if (edgeLatencySec === null || !isInLiveWindow(edgeLatencySec)) return engine.restart()
    engine.speedControl.resumeCatchUp()
    engine.speedControl.seekToTarget(edgeLatencySec)
    engine.setPaused(false)
  }

  function setSpeed(speed: number): void {
    if (isLive && speed !== 1) store.setState({ isBehindLive: true })
    engine.speedControl.setSpeed(speed)
  }

  function setMuted(muted: boolean): void {
    engine.player.setMuted(muted)
    store.setState({ muted })
  }

  function setOptions(changes: Partial<SourceOptions>): void {
    const previous = store.getState()
    const lowLatency = isLive && (changes.lowLatency ?? previous.lowLatency)
    const hasNewTarget = lowLatency !== previous.lowLatency
    if (hasNewTarget && previous.status !== 'paused') engine.speedControl.resumeCatchUp()
    store.setState({ ...changes, lowLatency })
    engine.applySourceOptions()
  }

  function ignoreAfterRelease<Args extends unknown[]>(command: (...args: Args) => void) {
    return (...args: Args) => {
      if (!isReleased) command(...args)
    }
  }

  const unsubscribeFromOnline = onlineManager.subscribe(updateInterruption)
  const unsubscribeFromFocus = focusManager.subscribe(updateInterruption)
  setMuted(options.muted)
  updateInterruption()

  return {
    content,
    player: engine.player,
    store,
    play: ignoreAfterRelease(play),
    pause: ignoreAfterRelease(pause),
    seekTo: ignoreAfterRelease(seekTo),
    goLive: ignoreAfterRelease(goLive),
    setSpeed: ignoreAfterRelease(setSpeed),
    setMuted: ignoreAfterRelease(setMuted),
    setOptions: ignoreAfterRelease(setOptions),
    retry: ignoreAfterRelease(() => engine.restart()),
    suspend: ignoreAfterRelease(() => setSuspended(true)),
    resume: ignoreAfterRelease(() => setSuspended(false)),
    dismissNotice: ignoreAfterRelease(() => store.setState({ notice: null })),
    release: ignoreAfterRelease(() => {
      isReleased = true
      unsubscribeFromOnline()
      unsubscribeFromFocus()
      engine.release()
    }),
  }
}

function buildInitialState(content: PlaybackContent, options: PlaybackOptions): PlaybackState {
  const isLive = content.kind === 'live'
  return {
    ...options,
    lowLatency: isLive && options.lowLatency,
    status: 'loading',
    failure: null,
    notice: null,
    positionSec: isLive ? 0 : (content.startPositionSec ?? 0),
    durationSec: null,
    playedSec: 0,
    qualities: [],
    speed: 1,
    isBehindLive: false,
    edgeLatencySec: null,
    broadcasterLatencySec: null,
    track: null,
    droppedFrameCount: null,
    bufferSec: null,
    networkHealth: null,
  }
}
