import { fireEvent, render, screen } from '@testing-library/react-native'
import { FakeNativePlayer } from '@/testing/FakeNativePlayer'
import { createTestVideoService } from '@/testing/testVideo'
import { ExpoVideoPlayer } from './ExpoVideoPlayer'
import type { VideoSource } from './types'

const SOURCE: VideoSource = { url: 'https://api.test/a.m3u8', format: 'hls', startPositionSec: 50 }

function createListener() {
  return {
    onReady: jest.fn(),
    onBuffering: jest.fn(),
    onProgress: jest.fn(),
    onExternalPauseChange: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  }
}

async function startPlayer(source = SOURCE) {
  const service = createTestVideoService()
  const listener = createListener()
  const player = service.createPlayer(listener)
  player.load(source)
  player.play()
  await jest.advanceTimersByTimeAsync(0)
  return { player, listener, native: service.getNativePlayer(), VideoView: service.VideoView }
}

it('reports progress with every readout', async () => {
  const { listener, native } = await startPlayer()
  native.droppedFrameCount = 3

  await jest.advanceTimersByTimeAsync(2000)

  expect(listener.onProgress).toHaveBeenLastCalledWith({
    positionSec: 52,
    durationSec: 3600,
    bufferSec: 6,
    frameTimeMs: expect.any(Number),
    droppedFrameCount: 3,
    track: { width: 1920, height: 1080, bitrate: 6_000_000, frameRate: 60 },
  })
})

it('reports null for an unknown duration, and for dropped frames without the module', async () => {
  const native = Object.assign(new FakeNativePlayer(), { duration: -9.2e15 })
  const listener = createListener()
  const player = new ExpoVideoPlayer(native, null, listener)

  player.load(SOURCE)
  player.play()
  await jest.advanceTimersByTimeAsync(2000)

  const expected = { durationSec: null, droppedFrameCount: null }
  expect(listener.onProgress).toHaveBeenLastCalledWith(expect.objectContaining(expected))
})

it('preserves pitch, and lets muted players share the audio session', async () => {
  const { native } = await startPlayer()

  expect(native).toMatchObject({ preservesPitch: true, audioMixingMode: 'auto' })
})

it('applies a rate that was set during a pause only on play', async () => {
  const { player, native } = await startPlayer()
  player.pause()

  player.setRate(2)
  expect(native.playing).toBe(false)
  player.play()

  expect(native.playbackRate).toBe(2)
})

it('starts a video just after 0, which ExoPlayer would take for its default position', async () => {
  const { native } = await startPlayer({ ...SOURCE, startPositionSec: 0 })

  expect(native.currentTime).toBe(0.01)
})

it('prefers a seek during the load to the start position', async () => {
  const { player, native } = await startPlayer()

  player.load(SOURCE)
  player.seekTo(200)
  await jest.advanceTimersByTimeAsync(0)

  expect(native.currentTime).toBe(200)
})

it('does not report the end that an emptied ExoPlayer sends', async () => {
  const { player, listener } = await startPlayer()

  player.unload()

  expect(listener.onEnd).not.toHaveBeenCalled()
})

it('reports a source that AVPlayer rejects', async () => {
  const { player, listener, native } = await startPlayer()
  jest.spyOn(native, 'replaceAsync').mockRejectedValue(new Error('Failed to load the player item'))

  player.load(SOURCE)
  await jest.advanceTimersByTimeAsync(0)

  expect(listener.onError).toHaveBeenCalledWith('source')
})

it('does not start a player that was released during its load', async () => {
  const { player, native } = await startPlayer()

  player.load(SOURCE)
  player.release()
  await jest.advanceTimersByTimeAsync(2000)

  expect(native).toMatchObject({ isReleased: true, playing: false })
})

it('reports a pause by the system', async () => {
  const { listener, native } = await startPlayer()

  native.pause()
  await jest.advanceTimersByTimeAsync(1000)

  expect(listener.onExternalPauseChange.mock.calls).toEqual([[true]])
})

it('does not report a key press that the media session and the app both handle', async () => {
  const { player, listener, native } = await startPlayer()

  native.pause()
  await jest.advanceTimersByTimeAsync(200)
  player.pause()
  await jest.advanceTimersByTimeAsync(5000)

  expect(listener.onExternalPauseChange).not.toHaveBeenCalled()
})

it('shows the player without native controls', async () => {
  const { player, native, VideoView } = await startPlayer()

  render(<VideoView player={player} surfaceType="textureView" />)

  const { props } = screen.getByTestId('video-view')
  expect(props).toMatchObject({ surfaceType: 'textureView', nativeControls: false })
  expect(props.player).toBe(native)
})

it('gives a view no released player', async () => {
  const { player, VideoView } = await startPlayer()
  player.release()

  render(<VideoView player={player} surfaceType="surfaceView" />)

  expect(screen.getByTestId('video-view').props.player).toBeNull()
})

it('replaces the native view instead of changing its player', async () => {
  const { player, VideoView } = await startPlayer()
  render(<VideoView player={player} surfaceType="surfaceView" />)
  const firstView = screen.getByTestId('video-view')
  player.release()

  screen.rerender(<VideoView player={player} surfaceType="surfaceView" />)

  expect(firstView).not.toBeOnTheScreen()
})

it.each([
  ['play', [false, true]],
  ['pause', []],
  ['release', []],
] as const)('after %s, a new view writes keep-screen-on %j', async (command, expectedWrites) => {
  const { player, native, VideoView } = await startPlayer()
  render(<VideoView player={player} surfaceType="surfaceView" />)
  player[command]()

  fireEvent(screen.getByTestId('video-view'), 'firstFrameRender')

  expect(native.keepScreenOnWrites).toEqual(expectedWrites)
})
