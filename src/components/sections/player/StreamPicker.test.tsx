import { screen } from '@testing-library/react-native'
import { createFollowsPage, createSignedInServices } from '@/testing/accounts'
import { getCard } from '@/testing/catalog'
import { focusTab, getButton, pressButton } from '@/testing/controls'
import { createGame, createPage, createStream } from '@/testing/fixtures'
import {
  chooseOption,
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
  runAction,
} from '@/testing/remote'

async function renderPicker() {
  const services = await renderPlayer()
  await pressKey('up')
  return services
}

describe('choosing', () => {
  it('opens on the first other stream and leaves the video playing', async () => {
    const services = await renderPicker()

    expect(getFocusedLabel()).toMatch(/^Stream 2 /)
    expect(listAudibleIds(services)).toEqual(['1'])
  })

  it('replaces the stream with OK', async () => {
    const services = await renderPicker()

    await pressButton(/^Stream 2 /)

    expect(listAudibleIds(services)).toEqual(['2'])
    expect(findNativePlayer(services, '1').isReleased).toBe(true)
    expect(getFocusedLabel()).toBe('Video: Channel2')
  })

  it('keeps the chosen quality for the next stream', async () => {
    const services = await renderPlayer()
    await pressControl('Quality: Auto')
    await chooseOption('720p60')
    await pressButton('Streams')

    await pressButton(/^Stream 2 /)

    expect(findNativePlayer(services, '2').url).toContain('quality=720p60')
  })

  it('adds a small stream with a held OK', async () => {
    const services = await renderPicker()

    await holdOk(getCard('Stream 2'))

    expect(listPlayingIds(services)).toEqual(['1', '2'])
    expect(listAudibleIds(services)).toEqual(['1'])
  })

  it('closes with Back', async () => {
    await renderPicker()

    await pressBack()

    expect(getFocusedLabel()).toBe('Video: Channel1')
  })
})

describe('tabs', () => {
  it('starts on Following when signed in', async () => {
    const services = await createSignedInServices()
    services.api.setReply('GET /follows', createFollowsPage([7]))
    await renderPlayer(createLiveItems(1), { services })

    await pressKey('up')

    expect(getFocusedLabel()).toMatch(/^Stream 7 /)
  })

  it('keeps focus on the tab when no followed channel is live', async () => {
    await renderPlayer(createLiveItems(1), { services: await createSignedInServices() })

    await pressKey('up')

    expect(screen.getByText('No other channel you follow is live')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Following')
  })

  it('lists the streams of the same game', async () => {
    const { api } = await renderPicker()
    const streams = createPage([createStream(8)])
    api.setReply('GET /games/1', { game: createGame(1), streams, clips: createPage([]) })

    await focusTab('Same game')

    expect(getCard('Stream 8')).toBeOnTheScreen()
  })

  it('offers Retry when a list fails', async () => {
    const { api } = await renderPicker()
    api.setError('GET /games/1', 502, 'upstream_unavailable')

    await focusTab('Same game')

    expect(getButton('Retry')).toBeOnTheScreen()
  })

  it('lists a stream that was watched before', async () => {
    const { api } = await renderPlayer(createLiveItems(9))
    api.setReply('GET /channels/9/live', createPage([createStream(9)]))
    await advanceTime(31_000)
    await pressKey('up')
    await pressButton(/^Stream 2 /)
    await pressKey('up')

    await focusTab('Recent')

    expect(getCard('Stream 9')).toBeOnTheScreen()
  })

  it('searches for streams', async () => {
    const { api } = await renderPicker()
    const streams = createPage([createStream(6)])
    api.setReply('GET /search', { streams, channels: createPage([]), games: createPage([]) })
    await focusTab('Search')

    await pressButton('a')
    await pressButton('b')
    await advanceTime(400)
    await advanceTime(0)

    expect(getCard('Stream 6')).toBeOnTheScreen()
  })

  it('gives way to the offline message', async () => {
    const { connectivity } = await renderPicker()

    await runAction(() => connectivity.setOnline(false))

    expect(screen.getAllByText('No connection', { includeHiddenElements: true })).toHaveLength(1)
  })
})
