import { fireEvent, screen } from '@testing-library/react-native'
import { getCard } from '@/testing/catalog'
import { pressButton } from '@/testing/controls'
import { delayPlaybackReplies, setPlaybackReplies } from '@/testing/playbackReplies'
import {
  createLiveItems,
  findNativePlayer,
  listAudibleIds,
  listPlayingIds,
  pressControl,
  renderPlayer,
} from '@/testing/player'
import {
  advanceTime,
  getFocusedLabel,
  holdOk,
  pressBack,
  pressKey,
  pressOk,
  runAction,
} from '@/testing/remote'
import type { TestServices } from '@/testing/testServices'

async function addSmallStream(): Promise<void> {
  await pressKey('up')
  await holdOk(getCard('Stream 2'))
}

async function renderPictureInPicture(): Promise<TestServices> {
  const services = await renderPlayer()
  await addSmallStream()
  return services
}

async function pressInMoreSheet(name: string): Promise<void> {
  await holdOk()
  await pressButton(name)
}

it('caps the small stream at 480p, and does not reload the main one', async () => {
  const { video } = await renderPictureInPicture()

  expect(video.nativePlayers.map(({ loadedUrls }) => loadedUrls)).toEqual([
    [expect.not.stringContaining('maxHeight')],
    [expect.stringContaining('maxHeight=480')],
  ])
})

it('draws only the small stream on a texture', async () => {
  await renderPictureInPicture()

  const surfaceTypes = screen.getAllByTestId('video-view').map(({ props }) => props.surfaceType)
  expect(surfaceTypes).toEqual(['surfaceView', 'textureView'])
})

it.each([
  ['Left', () => pressKey('left')],
  ['Right', () => pressKey('right')],
  ['a tap', () => runAction(() => fireEvent.press(screen.getByTestId('small-slot')))],
  ['the More sheet', () => pressInMoreSheet('Swap')],
])('swaps the sound and the cap with %s', async (_name, swap) => {
  const services = await renderPictureInPicture()

  await swap()

  expect(listAudibleIds(services)).toEqual(['2'])
  expect(findNativePlayer(services, '1').url).toContain('maxHeight=480')
  expect(findNativePlayer(services, '2').url).not.toContain('maxHeight')
})

it.each([
  ['Back', pressBack],
  ['the More sheet', () => pressInMoreSheet('Close small stream')],
])('closes the small stream with %s', async (_name, close) => {
  const services = await renderPictureInPicture()

  await close()

  expect(findNativePlayer(services, '2').isReleased).toBe(true)
  expect(findNativePlayer(services, '1').loadedUrls).toHaveLength(1)
  expect(getFocusedLabel()).toBe('Video: Channel1')
})

it('loads a stream once, without a cap, when a swap comes during its load', async () => {
  const services = await renderPlayer()
  delayPlaybackReplies(services.api, 3000)
  await addSmallStream()

  await pressKey('right')
  await advanceTime(4000)

  expect(listAudibleIds(services)).toEqual(['2'])
  expect(findNativePlayer(services, '2').loadedUrls).toEqual([
    expect.not.stringContaining('maxHeight'),
  ])
})

it('replaces the small stream', async () => {
  const services = await renderPictureInPicture()
  await pressInMoreSheet('Replace small stream')

  await pressButton(/^Stream 3 /)

  expect(listPlayingIds(services)).toEqual(['1', '3'])
  expect(listAudibleIds(services)).toEqual(['1'])
})

it('does not pass the lowered quality of the small stream to the next main one', async () => {
  const services = await renderPlayer()
  const qualities = [1080, 480, 160].map((height) => ({
    name: `${height}p30`,
    height,
    frameRate: 30,
  }))
  setPlaybackReplies(services.api, { qualities })
  await addSmallStream()
  findNativePlayer(services, '2').droppedFramesPerSec = 10
  await advanceTime(13_000)
  await pressControl('Lower the quality')
  await pressButton('Streams')

  await pressButton(/^Stream 3 /)

  expect(findNativePlayer(services, '3').url).toContain('quality=auto')
})

it('fills an empty small slot from the picker', async () => {
  const services = await renderPlayer(createLiveItems(1), { settings: { defaultMode: 'pip' } })
  await pressKey('up')

  await pressButton(/^Stream 2 /)

  expect(listPlayingIds(services)).toEqual(['1', '2'])
})

describe('a failed small stream', () => {
  async function renderFailedSmallStream(): Promise<TestServices> {
    const services = await renderPictureInPicture()
    await runAction(() => findNativePlayer(services, '2').failWith('Decoder init failed'))
    return services
  }

  it('names the key that opens its actions', async () => {
    await renderFailedSmallStream()

    expect(screen.getByTestId('small-slot')).toHaveTextContent(/Hold OK/)
  })

  it('still names that key in a slot that chat has narrowed', async () => {
    await renderFailedSmallStream()

    await pressControl('Chat: Off')
    await pressBack()

    expect(screen.getByTestId('small-slot')).toHaveTextContent(/Hold OK/)
  })

  it.each([
    ['Hold OK', () => holdOk()],
    ['the overlay’s More', () => pressControl('More')],
  ])('retries with OK after %s', async (_name, openMoreSheet) => {
    const services = await renderFailedSmallStream()
    await openMoreSheet()

    await pressOk()

    expect(listPlayingIds(services)).toEqual(['1', '2'])
  })
})

it('enlarges the small stream when a failed main one is removed', async () => {
  const services = await renderPictureInPicture()
  await runAction(() => findNativePlayer(services, '1').failWith('Decoder init failed'))

  await pressButton('Remove')

  expect(listAudibleIds(services)).toEqual(['2'])
  expect(getFocusedLabel()).toBe('Video: Channel2')
})

it('makes the buttons of a failed main stream compact beside the widest chat', async () => {
  const services = await renderPlayer(createLiveItems(1), { settings: { chatWidthPct: 50 } })
  await addSmallStream()
  await pressControl('Chat: Off')
  await pressBack()

  await runAction(() => findNativePlayer(services, '1').failWith('Decoder init failed'))

  expect(screen.getByRole('button', { name: 'Replace' })).toHaveStyle({ paddingHorizontal: 8 })
})
