import { fireEvent, screen } from '@testing-library/react-native'
import { navigationRef } from '@/navigation/actions'
import { createSignedInServices } from '@/testing/accounts'
import { getButton, pressButton } from '@/testing/controls'
import { createClipItem, createPage, createStream } from '@/testing/fixtures'
import { setPlaybackReplies } from '@/testing/playbackReplies'
import {
  chooseOption,
  createLiveItems,
  listPlayingIds,
  pressControl,
  renderPlayer,
  VIDEO_ITEM,
} from '@/testing/player'
import {
  advanceTime,
  getFocusedLabel,
  pressBack,
  pressKey,
  pressOk,
  runAction,
} from '@/testing/remote'
import { createTestServices } from '@/testing/testServices'

const queryTimeline = () => screen.queryByRole('slider', { name: 'Timeline' })

describe('visibility', () => {
  it('opens on the timeline with OK', async () => {
    await renderPlayer()

    await pressOk()

    expect(getFocusedLabel()).toBe('Timeline')
  })

  it('opens on Pause with Down', async () => {
    await renderPlayer()

    await pressKey('down')

    expect(getFocusedLabel()).toBe('Pause')
  })

  it.each([
    ['OK on the timeline', () => pressOk()],
    ['Back', pressBack],
    ['5 s without a key', () => advanceTime(5000)],
  ])('closes after %s', async (_name, close) => {
    await renderPlayer()
    await pressOk()

    await close()

    expect(queryTimeline()).toBeNull()
    expect(getFocusedLabel()).toBe('Video: Channel1')
  })

  it('stays open for 5 s from the last key', async () => {
    await renderPlayer()
    await pressOk()
    await advanceTime(4000)

    await pressKey('down')
    await advanceTime(4000)

    expect(queryTimeline()).toBeOnTheScreen()
  })

  it('stays open while paused', async () => {
    await renderPlayer()

    await pressControl('Pause')
    await advanceTime(10_000)

    expect(getFocusedLabel()).toBe('Play')
  })

  it('returns to its control after a sheet was open for long', async () => {
    await renderPlayer()
    await pressControl('Quality: Auto')
    await advanceTime(10_000)

    await pressBack()

    expect(getFocusedLabel()).toBe('Quality: Auto')
  })
})

describe('readouts', () => {
  it('shows every value of a stream', async () => {
    await renderPlayer()
    await advanceTime(4000)

    await pressOk()

    expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual([
      'Latency: 6.0 s',
      'To streamer: 9.0 s',
      'Resolution: 1920×1080',
      'Bitrate: 6.0 Mb/s',
      'Dropped: 0',
      'Buffer: 6.0 s',
      'Network: Good',
    ])
  })

  it('shows a dash for a value that is not known', async () => {
    await renderPlayer()

    await pressOk()

    expect(screen.getByLabelText('Dropped: –')).toBeOnTheScreen()
  })

  it('leaves latency out for a video', async () => {
    await renderPlayer([VIDEO_ITEM])

    await pressOk()

    expect(screen.queryByText(/latency/i)).toBeNull()
  })
})

describe('controls', () => {
  it('pauses the player', async () => {
    const services = await renderPlayer()

    await pressControl('Pause')

    expect(listPlayingIds(services)).toEqual([])
  })

  it('plays again after a pause', async () => {
    const services = await renderPlayer()
    await pressControl('Pause')

    await pressButton('Play')

    expect(listPlayingIds(services)).toEqual(['1'])
  })

  it('loads the chosen quality', async () => {
    const { video } = await renderPlayer()
    await pressControl('Quality: Auto')

    await chooseOption('480p30')

    expect(video.getNativePlayer().url).toContain('quality=480p30')
    expect(getFocusedLabel()).toBe('Quality: 480p30')
  })

  it('names the quality that plays in place of a missing preference', async () => {
    const services = createTestServices()
    setPlaybackReplies(services.api, {
      qualities: [{ name: '720p30', height: 720, frameRate: 30 }],
    })
    await renderPlayer(createLiveItems(1), { services, settings: { defaultQuality: '720p60' } })
    await advanceTime(1000)

    await pressControl(/^Quality/)

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('720p30')
  })

  it.each([
    ['0.25×', 0.25],
    ['2×', 2],
  ])('sets the speed %s', async (label, expectedRate) => {
    const { video } = await renderPlayer([VIDEO_ITEM])
    await pressControl('Speed: 1×')

    await chooseOption(label)

    expect(video.getNativePlayer().playbackRate).toBe(expectedRate)
  })

  it('turns low latency on', async () => {
    await renderPlayer()

    await pressControl('Low latency: Off')
    await advanceTime(4000)

    expect(getFocusedLabel()).toBe('Low latency: On')
    expect(screen.getByLabelText('Latency: 2.0 s')).toBeOnTheScreen()
  })

  it('turns chat off', async () => {
    await renderPlayer()

    await pressControl('Chat: On')
    await pressBack()

    expect(screen.queryByTestId('chat-area')).toBeNull()
  })

  it('has neither Write nor Follow when signed out', async () => {
    await renderPlayer()

    await pressOk()

    expect(screen.queryByRole('button', { name: /Write|Follow/ })).toBeNull()
  })

  it('opens the composer when signed in', async () => {
    await renderPlayer(createLiveItems(1), { services: await createSignedInServices() })

    await pressControl('Write')

    expect(getButton('Send')).toBeOnTheScreen()
  })
})

describe('live timeline', () => {
  it('shows the distance behind live during a pause', async () => {
    await renderPlayer()
    await advanceTime(4000)

    await pressControl('Pause')
    await advanceTime(10_000)

    expect(screen.getByText('0:16 behind live')).toBeOnTheScreen()
  })

  it('returns to the edge with Go live', async () => {
    await renderPlayer()
    await advanceTime(4000)
    await pressControl('Pause')
    await advanceTime(10_000)

    await pressButton('Go live')
    await advanceTime(1000)

    expect(screen.getByLabelText('Latency: 6.0 s')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Timeline')
  })

  it('says so when a long pause ends at the edge', async () => {
    await renderPlayer()
    await advanceTime(4000)
    await pressControl('Pause')
    await advanceTime(40_000)

    await pressButton('Play')

    expect(screen.getByText('You’re back at live')).toBeOnTheScreen()
  })
})

describe('video timeline', () => {
  it('seeks with an arrow while it has focus', async () => {
    const { video } = await renderPlayer([VIDEO_ITEM])
    await pressOk()

    await pressKey('right')

    expect(video.getNativePlayer().currentTime).toBeCloseTo(10)
  })

  it('does not seek while a control has focus', async () => {
    const { video } = await renderPlayer([VIDEO_ITEM])
    await pressKey('down')

    await pressKey('right')

    expect(video.getNativePlayer().currentTime).toBeLessThan(1)
  })

  it('seeks to a tap', async () => {
    const { video } = await renderPlayer([VIDEO_ITEM])
    await pressOk()
    const touchArea = screen.getByTestId('timeline-touch-area')
    fireEvent(touchArea, 'layout', { nativeEvent: { layout: { width: 800 } } })

    await runAction(() =>
      fireEvent(touchArea, 'responderRelease', { nativeEvent: { locationX: 200 } }),
    )

    expect(video.getNativePlayer().currentTime).toBeCloseTo(900)
  })
})

describe('dropped frames', () => {
  async function renderStutteringPlayer() {
    const services = await renderPlayer()
    services.video.getNativePlayer().droppedFramesPerSec = 10
    await advanceTime(13_000)
    return services
  }

  it('gives a hint that takes no focus', async () => {
    await renderStutteringPlayer()

    expect(screen.getByRole('alert')).toHaveTextContent(/The video is stuttering/)
    expect(getFocusedLabel()).toBe('Video: Channel1')
  })

  it('moves the hint clear of the links while the overlay is open', async () => {
    await renderStutteringPlayer()

    await pressOk()

    expect(screen.getByRole('alert')).toHaveStyle({ marginTop: 52 })
  })

  it('offers the next lower quality once', async () => {
    const { video } = await renderStutteringPlayer()

    await pressControl('Lower the quality')

    expect(video.getNativePlayer().url).toContain('quality=720p60')
    expect(screen.queryByRole('button', { name: 'Lower the quality' })).toBeNull()
  })
})

describe('links', () => {
  it.each([
    ['Channel', { name: 'Channel', params: { channelId: '1' } }],
    ['Game 1', { name: 'Game', params: { gameId: '1' } }],
  ])('%s opens its screen and stops the sound', async (label, expectedRoute) => {
    const services = await renderPlayer([createClipItem(1)])

    await pressControl(label)

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute)
    expect(listPlayingIds(services)).toEqual([])
  })

  it('has no game for a video', async () => {
    await renderPlayer([VIDEO_ITEM])

    await pressOk()

    expect(screen.queryByRole('button', { name: /^Game/ })).toBeNull()
  })

  it('plays again on return from another screen', async () => {
    const services = await renderPlayer()
    await pressControl('Channel')

    await pressBack()

    expect(listPlayingIds(services)).toEqual(['1'])
    expect(getFocusedLabel()).toBe('Video: Channel1')
  })

  it('follows a change of game without a reload', async () => {
    const { api, video } = await renderPlayer()
    api.setReply('GET /channels/1/live', createPage([createStream(1, { gameName: 'Chess' })]))

    await advanceTime(120_000)
    await pressOk()

    expect(getButton('Chess')).toBeOnTheScreen()
    expect(video.getNativePlayer().loadedUrls).toHaveLength(1)
  })
})
