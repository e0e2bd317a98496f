import { focusManager } from '@tanstack/react-query'
import { screen } from '@testing-library/react-native'
import { setSleepTimer } from '@/stores/sleepTimerStore'
import { pressButton } from '@/testing/controls'
import { listAudibleIds, openStream, pressControl, renderPlayer } from '@/testing/player'
import {
  advanceTime,
  getFocusedLabel,
  holdOk,
  moveFocusTo,
  pressBack,
  pressKey,
  runAction,
} from '@/testing/remote'
import type { TestServices } from '@/testing/testServices'

const MINUTE_MS = 60_000

beforeEach(() => setSleepTimer(0))

async function renderWithSleepTimer(): Promise<TestServices> {
  const services = await renderPlayer()
  await holdOk()
  await moveFocusTo(screen.getByRole('slider', { name: 'Sleep timer' }))
  await pressKey('right')
  await pressBack()
  return services
}

it('warns a minute before the end', async () => {
  await renderWithSleepTimer()

  await advanceTime(14 * MINUTE_MS)

  expect(screen.getByText('Playback stops in a minute')).toBeOnTheScreen()
})

it('unloads the video, also of a stream that was opened later', async () => {
  const { video } = await renderWithSleepTimer()
  await pressBack()
  await openStream(2)

  await advanceTime(15 * MINUTE_MS)

  expect(video.getNativePlayer().url).toBeNull()
  expect(getFocusedLabel()).toBe('Keep watching')
})

it('plays again with Keep watching', async () => {
  const services = await renderWithSleepTimer()
  await advanceTime(15 * MINUTE_MS)

  await pressButton('Keep watching')

  expect(listAudibleIds(services)).toEqual(['1'])
})

it('does not stop a stream that opens after its end', async () => {
  const services = await renderWithSleepTimer()
  await pressBack()
  await advanceTime(16 * MINUTE_MS)

  await openStream(2)
  await advanceTime(1000)

  expect(listAudibleIds(services)).toEqual(['2'])
})

it('does not stop a stream after a standby that outlasted it', async () => {
  const services = await renderWithSleepTimer()
  await runAction(() => focusManager.setFocused(false))
  jest.setSystemTime(Date.now() + 480 * MINUTE_MS)

  await runAction(() => focusManager.setFocused(true))
  await advanceTime(16 * MINUTE_MS)

  expect(listAudibleIds(services)).toEqual(['1'])
})

it('does not warn while another screen covers the Player', async () => {
  await renderWithSleepTimer()
  await pressControl('Channel')

  await advanceTime(14 * MINUTE_MS)

  expect(screen.queryByText('Playback stops in a minute')).toBeNull()
})
