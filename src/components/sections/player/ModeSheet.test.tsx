import { screen } from '@testing-library/react-native'
import { pressButton } from '@/testing/controls'
import {
  chooseOption,
  createLiveItems,
  listAudibleIds,
  listPlayingIds,
  pressControl,
  renderPlayer,
} from '@/testing/player'
import { moveFocusTo, pressBack, pressKey, pressOk } from '@/testing/remote'
import { applyOpacity, colors } from '@/tokens/theme'

const getChatArea = () => screen.queryByTestId('chat-area', { includeHiddenElements: true })
const getVideoAreas = () => screen.getAllByTestId('video-area', { includeHiddenElements: true })

async function stepOption(name: string, direction: 'left' | 'right'): Promise<void> {
  await moveFocusTo(screen.getByRole('slider', { name }))
  await pressKey(direction)
}

it('shrinks the video as chat widens', async () => {
  await renderPlayer()
  await pressControl('Mode')

  await stepOption('Width', 'right')

  expect(getChatArea()).toHaveStyle({ left: 624, width: 336 })
  expect(getVideoAreas()[0]).toHaveStyle({ left: 0, width: 624 })
})

it('moves chat to the left, and itself to the right', async () => {
  await renderPlayer()
  await pressControl('Mode')

  await stepOption('Side', 'left')

  expect(getChatArea()).toHaveStyle({ left: 0 })
  expect(screen.getByLabelText('Mode')).toHaveStyle({ right: 0 })
})

it('lays chat over the full-size video at the chosen opacity', async () => {
  await renderPlayer()
  await pressControl('Mode')

  await chooseOption('Full screen')
  await stepOption('Opacity', 'left')

  expect(getVideoAreas()[0]).toHaveStyle({ width: 960 })
  expect(getChatArea()).toHaveStyle({ backgroundColor: applyOpacity(colors.canvas, 0.6) })
})

it('changes between the modes for one stream without a reload', async () => {
  const { video } = await renderPlayer()
  await pressControl('Mode')

  await chooseOption('Full screen')

  expect(video.nativePlayers.flatMap(({ loadedUrls }) => loadedUrls)).toHaveLength(1)
})

it('turns chat on for Chat beside', async () => {
  await renderPlayer(createLiveItems(1), { settings: { defaultMode: 'single' } })
  await pressControl('Mode')
  await pressOk(screen.getByRole('switch', { name: 'Show chat' }))

  await chooseOption('Chat beside')

  expect(getChatArea()).not.toBeNull()
})

it('starts multistream with three empty slots and no chat', async () => {
  await renderPlayer()
  await pressControl('Mode')

  await chooseOption('Multistream')
  await pressBack()
  await pressBack()

  expect(screen.getAllByRole('button', { name: 'Add a stream' })).toHaveLength(3)
  expect(getChatArea()).toBeNull()
})

it('keeps the audible stream and one other when the grid becomes picture-in-picture', async () => {
  const services = await renderPlayer(createLiveItems(1, 2, 3))
  await pressButton('Video: Channel3')
  await pressButton('Mode')

  await chooseOption('Picture-in-picture')

  expect(listPlayingIds(services)).toEqual(['1', '3'])
  expect(listAudibleIds(services)).toEqual(['3'])
})

it('moves and resizes the small stream', async () => {
  await renderPlayer(createLiveItems(1, 2))
  await pressOk()
  await pressButton('Mode')
  await chooseOption('Picture-in-picture')

  await stepOption('Corner', 'left')
  await stepOption('Size', 'left')

  expect(getVideoAreas()[1]).toHaveStyle({ left: 40, top: 378, width: 240 })
})

it('moves itself opposite the small stream while chat is hidden', async () => {
  await renderPlayer()
  await pressControl('Mode')
  await chooseOption('Picture-in-picture')

  await stepOption('Corner', 'left')

  expect(screen.getByLabelText('Mode')).toHaveStyle({ right: 0 })
})

it('moves itself opposite the first slot of the grid', async () => {
  await renderPlayer()
  await pressControl('Mode')

  await chooseOption('Multistream')

  expect(screen.getByLabelText('Mode')).toHaveStyle({ right: 0 })
})
