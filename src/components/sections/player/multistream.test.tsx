import { screen } from '@testing-library/react-native'
import { navigationRef } from '@/navigation/actions'
import { createSignedInServices } from '@/testing/accounts'
import { getButton, pressButton } from '@/testing/controls'
import { createLivePage, createPage, createStream, createVideo } from '@/testing/fixtures'
import {
  createLiveItems,
  endStream,
  findNativePlayer,
  listAudibleIds,
  listPlayingIds,
  renderPlayer,
} from '@/testing/player'
import {
  advanceTime,
  getFocusedLabel,
  holdOk,
  moveFocusTo,
  pressBack,
  pressKey,
  pressOk,
  runAction,
} from '@/testing/remote'
import { createTestServices, type TestServices } from '@/testing/testServices'

const getSlot = (number: number) => getButton(`Video: Channel${number}`)
const countLoads = ({ video }: TestServices) =>
  video.nativePlayers.map(({ loadedUrls }) => loadedUrls.length)

function renderGrid(...numbers: number[]): Promise<TestServices> {
  const services = createTestServices()
  services.api.setReply('GET /live', createLivePage([1, 2, 3, 4, 5]))
  return renderPlayer(createLiveItems(...numbers), { services })
}

describe('sound', () => {
  it('plays four streams capped at 720p, with only the first audible', async () => {
    const services = await renderGrid(1, 2, 3, 4)

    const urls = services.video.nativePlayers.flatMap(({ loadedUrls }) => loadedUrls)
    expect(urls).toEqual(Array(4).fill(expect.stringContaining('maxHeight=720')))
    expect(listAudibleIds(services)).toEqual(['1'])
  })

  it('follows focus', async () => {
    const services = await renderGrid(1, 2, 3, 4)

    await moveFocusTo(getSlot(4))

    expect(listAudibleIds(services)).toEqual(['4'])
  })

  it('stops in every slot under another screen', async () => {
    const services = await renderGrid(1, 2, 3)
    await pressOk(getSlot(2))

    await pressButton('Channel')

    expect(listPlayingIds(services)).toEqual([])
  })

  it('returns to the same slot after another screen', async () => {
    const services = await renderGrid(1, 2, 3)
    await pressOk(getSlot(2))
    await pressButton('Channel')

    await pressBack()

    expect(listAudibleIds(services)).toEqual(['2'])
    expect(getFocusedLabel()).toBe('Video: Channel2')
  })

  it('stays with the last stream while an empty slot has focus', async () => {
    const services = await renderGrid(1, 2, 3)
    await moveFocusTo(getSlot(3))

    await moveFocusTo(getButton('Add a stream'))

    expect(listAudibleIds(services)).toEqual(['3'])
  })
})

describe('slots', () => {
  it('adds a stream without restarting the others', async () => {
    const services = await renderGrid(1, 2, 3)
    await pressButton('Add a stream')

    await pressButton(/^Stream 5 /)

    expect(countLoads(services)).toEqual([1, 1, 1, 1])
    expect(listAudibleIds(services)).toEqual(['5'])
    expect(getFocusedLabel()).toBe('Video: Channel5')
  })

  it('rejects a fifth stream', async () => {
    const services = await renderGrid(1, 2, 3, 4)
    await pressOk()
    await pressButton('Streams')

    await pressButton(/^Stream 5 /)

    expect(screen.getByText('Remove a stream first')).toBeOnTheScreen()
    expect(listPlayingIds(services)).toEqual(['1', '2', '3', '4'])
  })

  it('offers no stream that is already open', async () => {
    await renderGrid(1, 2, 3)

    await pressButton('Add a stream')

    expect(getFocusedLabel()).toMatch(/^Stream 4 /)
  })

  it('replaces the focused stream', async () => {
    const services = await renderGrid(1, 2, 3, 4)
    await holdOk(getSlot(2))
    await pressButton('Replace')

    await pressButton(/^Stream 5 /)

    expect(listPlayingIds(services)).toEqual(['1', '3', '4', '5'])
  })

  it('releases a removed stream, and gives the sound to another', async () => {
    const services = await renderGrid(1, 2, 3)
    await holdOk(getSlot(2))

    await pressButton('Remove')

    expect(findNativePlayer(services, '2').isReleased).toBe(true)
    expect(countLoads(services)).toEqual([1, 1, 1])
    expect(listAudibleIds(services)).toEqual(['1'])
  })

  it('takes one stream to full screen without a cap', async () => {
    const services = await renderGrid(1, 2, 3)
    await holdOk(getSlot(2))

    await pressButton('Full screen')

    expect(listPlayingIds(services)).toEqual(['2'])
    expect(findNativePlayer(services, '2').url).not.toContain('maxHeight')
    expect(getFocusedLabel()).toBe('Video: Channel2')
  })

  it('dims the labels after 3 s without a key', async () => {
    await renderGrid(1, 2)

    await advanceTime(3000)

    expect(screen.getAllByTestId('slot-frame')[0]).toHaveStyle({ opacity: 0.4 })
  })

  it('restores the labels on a key', async () => {
    await renderGrid(1, 2)
    await advanceTime(3000)

    await pressKey('left')

    expect(screen.getAllByTestId('slot-frame')[0]).toHaveStyle({ opacity: 1 })
  })
})

describe('controls', () => {
  it('act on the focused slot alone', async () => {
    const services = await renderGrid(1, 2, 3)
    await pressOk(getSlot(2))

    await pressButton('Pause')

    expect(screen.getByRole('heading', { name: 'Stream 2' })).toBeOnTheScreen()
    expect(listPlayingIds(services)).toEqual(['1', '3'])
  })

  it('follow the channel of the focused slot', async () => {
    const services = await createSignedInServices()
    await renderPlayer(createLiveItems(1, 2), { services })
    await pressOk(getSlot(2))

    await pressButton('Follow')

    expect(services.api.getRequests('PUT /follows/channels/2')).toHaveLength(1)
  })

  it('show the chat of the audible slot', async () => {
    const { sockets } = await renderGrid(1, 2)
    await pressOk()
    await pressButton('Chat: Off')
    await pressBack()

    await moveFocusTo(getSlot(2))
    await advanceTime(100)

    expect(sockets.getOpenSocket('/chat').receivedEvents.at(-1)).toMatchObject({
      type: 'join',
      channelId: '2',
    })
  })

  it('ask before Back leaves', async () => {
    const services = await renderGrid(1, 2)

    await pressBack()

    expect(getFocusedLabel()).toBe('Keep watching')
    expect(listPlayingIds(services)).toEqual(['1', '2'])
  })

  it('release every player on Leave', async () => {
    const { video } = await renderGrid(1, 2)
    await pressBack()

    await pressButton('Leave')

    expect(navigationRef.getCurrentRoute()?.name).toBe('Home')
    expect(video.nativePlayers.map(({ isReleased }) => isReleased)).toEqual([true, true])
  })
})

describe('an ended stream', () => {
  async function renderGridWithEndedStream(videos = [createVideo(2)]): Promise<TestServices> {
    const services = await renderGrid(1, 2)
    await endStream(services, '2', videos)
    return services
  }

  it('says whom it is waiting for', async () => {
    await renderGridWithEndedStream()

    await pressButton('Wait')

    expect(screen.getByText('Waiting for Channel2')).toBeOnTheScreen()
  })

  it('plays again when it returns during Wait', async () => {
    const services = await renderGridWithEndedStream()
    await pressButton('Wait')
    services.api.setReply('GET /channels/2/live', createPage([createStream(2)]))

    await advanceTime(20_000)
    await advanceTime(0)

    expect(listPlayingIds(services)).toEqual(['1', '2'])
    expect(countLoads(services)).toEqual([1, 2])
  })

  it('plays its broadcast in the same slot', async () => {
    const services = await renderGridWithEndedStream()

    await pressButton('Watch the broadcast')

    expect(listPlayingIds(services)).toEqual(['1', 'video-2'])
    expect(screen.queryByText('The stream has ended')).not.toBeOnTheScreen()
  })

  it('offers no broadcast when the channel keeps none', async () => {
    await renderGridWithEndedStream([])

    expect(screen.queryByRole('button', { name: 'Watch the broadcast' })).not.toBeOnTheScreen()
  })

  it('offers its broadcast under More in a slot that chat has narrowed', async () => {
    const services = await renderGridWithEndedStream()
    await pressOk()
    await pressButton('Chat: Off')
    await pressBack()

    await pressButton('More')
    await pressButton('Watch the broadcast')

    expect(listPlayingIds(services)).toEqual(['1', 'video-2'])
  })
})

describe('faults', () => {
  async function renderGridWithoutDecoder(): Promise<TestServices> {
    const services = await renderGrid(1, 2, 3)
    await runAction(() => findNativePlayer(services, '3').failWith('Decoder init failed'))
    return services
  }

  it('explain a missing decoder in that slot alone', async () => {
    const services = await renderGridWithoutDecoder()

    expect(screen.getByText(/can’t play another video/)).toBeOnTheScreen()
    expect(listPlayingIds(services)).toEqual(['1', '2'])
    expect(getFocusedLabel()).toBe('Video: Channel1')
  })

  it('retry that slot', async () => {
    const services = await renderGridWithoutDecoder()

    await pressButton('Retry')

    expect(countLoads(services)).toEqual([1, 1, 2])
    expect(getFocusedLabel()).toBe('Video: Channel3')
  })

  it('replace that slot', async () => {
    const services = await renderGridWithoutDecoder()
    await pressButton('Replace')

    await pressButton(/^Stream 5 /)

    expect(listPlayingIds(services)).toEqual(['1', '2', '5'])
  })

  it('remove that slot', async () => {
    await renderGridWithoutDecoder()

    await pressButton('Remove')

    expect(screen.getAllByRole('button', { name: 'Add a stream' })).toHaveLength(2)
  })

  it('pause every stream while offline', async () => {
    const services = await renderGrid(1, 2, 3)

    await runAction(() => services.connectivity.setOnline(false))

    expect(listPlayingIds(services)).toEqual([])
  })

  it('resume every stream when the connection returns', async () => {
    const services = await renderGrid(1, 2, 3)
    await moveFocusTo(getSlot(2))
    await runAction(() => services.connectivity.setOnline(false))

    await runAction(() => services.connectivity.setOnline(true))

    expect(listPlayingIds(services)).toEqual(['1', '2', '3'])
    expect(listAudibleIds(services)).toEqual(['2'])
  })
})
