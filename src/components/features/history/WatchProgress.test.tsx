import { act, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { ProgressBar } from '@/components/primitives/ProgressBar'
import { clearHistory, saveHistoryEntry } from '@/stores/historyStore'
import { createVideoItem } from '@/testing/fixtures'
import { createHistoryEntry } from '@/testing/history'
import { WatchProgress } from './WatchProgress'

const video = createVideoItem(1)

beforeEach(clearHistory)

it('draws nothing for an unwatched video', () => {
  render(<WatchProgress item={video} />)

  expect(screen.queryByTestId('progress-bar')).toBeNull()
})

it('follows the saved position', () => {
  render(<WatchProgress item={video} />)

  act(() => saveHistoryEntry(createHistoryEntry(video, 900)))

  expect(screen.UNSAFE_getByType(ProgressBar).props.fraction).toBe(0.25)
})

it('does not render when another video is saved', () => {
  const onRender = jest.fn()
  saveHistoryEntry(createHistoryEntry(video))
  render(
    <Profiler id="progress" onRender={onRender}>
      <WatchProgress item={video} />
    </Profiler>,
  )

  act(() => saveHistoryEntry(createHistoryEntry(createVideoItem(2))))

  expect(onRender).toHaveBeenCalledTimes(1)
})
