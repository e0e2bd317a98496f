import { onlineManager } from '@tanstack/react-query'
import { render, screen } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { runAction } from '@/testing/remote'
import { Artwork } from './Artwork'

beforeEach(async () => {
  onlineManager.setOnline(false)
  render(<Artwork url="https://cdn.test/game-1.jpg" width={108} height={144} />)
  await runAction(() => screen.UNSAFE_getByType(Image).props.onError())
})

it('removes an image that fails to load', () => {
  expect(screen.UNSAFE_queryByType(Image)).toBeNull()
})

it('loads a failed image again when the connection returns', async () => {
  await runAction(() => onlineManager.setOnline(true))

  expect(screen.UNSAFE_queryByType(Image)).not.toBeNull()
})
