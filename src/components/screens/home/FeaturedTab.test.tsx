import { fireEvent, screen } from '@testing-library/react-native'
import type { Featured } from '@/api/schema.gen'
import { REFRESH_INTERVAL_MS } from '@/hooks/useScreenQuery'
import { openHomeTab } from '@/navigation/actions'
import { updateSettings } from '@/stores/settingsStore'
import { createFeatured, createStreamPage, getCard, listCardTitles } from '@/testing/catalog'
import { pressButton } from '@/testing/controls'
import { createPage } from '@/testing/fixtures'
import { advanceTime, getFocusedLabel, holdOk, moveFocusTo, runAction } from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import type { TestServices } from '@/testing/testServices'

let services: TestServices
beforeEach(async () => {
  services = await renderApp()
})

function setFeatured(overrides?: Partial<Featured>) {
  services.api.setReply('GET /featured', createFeatured(overrides))
}

async function openFeatured(overrides?: Partial<Featured>) {
  setFeatured(overrides)
  await runAction(() => openHomeTab('featured'))
}

it('shows the streams, the clips and the games', async () => {
  await openFeatured()

  expect(listCardTitles('Stream')).toEqual(['Stream 11', 'Stream 12', 'Stream 13'])
  expect(listCardTitles('Clip')).toEqual(['Clip 1', 'Clip 2'])
  expect(listCardTitles('Game')).toEqual(['Game 1', 'Game 2'])
})

it('requests the profile’s stream languages', async () => {
  await runAction(() => updateSettings({ streamLanguages: ['de', 'es'] }))

  await openFeatured()

  expect(services.api.getRequests('GET /featured')[0]?.params).toEqual({ language: ['de', 'es'] })
})

it('explains a reply without cards', async () => {
  await openFeatured({ streams: createPage([]), clips: createPage([]), games: createPage([]) })

  expect(screen.getByText('Nothing is featured right now')).toBeOnTheScreen()
})

it('focuses the first clip when no stream is featured', async () => {
  await openFeatured({ streams: createPage([]) })

  expect(getFocusedLabel()).toMatch(/^Clip 1 /)
})

describe('the spotlight', () => {
  it('shows the focused stream inside the only ring', async () => {
    await openFeatured()

    await moveFocusTo(getCard('Stream 12'))

    expect(screen.getByRole('heading', { name: 'Stream 12' })).toBeOnTheScreen()
    expect(screen.getByTestId('spotlight-poster')).toContainElement(
      screen.getByTestId('focus-ring'),
    )
  })

  it('gives up the ring when focus moves to a row', async () => {
    await openFeatured()

    await moveFocusTo(getCard('Clip 1'))

    expect(getCard('Clip 1')).toContainElement(screen.getByTestId('focus-ring'))
  })

  it('plays the selected stream on a tap of the poster', async () => {
    await openFeatured()
    await moveFocusTo(getCard('Stream 12'))

    await runAction(() => fireEvent.press(screen.getByTestId('spotlight-poster')))

    expect(getFocusedLabel()).toBe('Video: Channel12')
  })

  it('keeps its order in a refresh', async () => {
    await openFeatured()
    setFeatured({ streams: createStreamPage([13, 12, 11]) })

    await advanceTime(REFRESH_INTERVAL_MS)

    expect(listCardTitles('Stream')).toEqual(['Stream 11', 'Stream 12', 'Stream 13'])
  })

  it('moves on to the next stream when the selected one is hidden', async () => {
    await openFeatured()
    await holdOk(getCard('Stream 12'))

    await pressButton('Hide Channel12')

    expect(screen.getByRole('heading', { name: 'Stream 13' })).toBeOnTheScreen()
    expect(getFocusedLabel()).toMatch(/^Stream 13 /)
  })
})

describe('a failed row', () => {
  it('leaves the other rows on screen', async () => {
    await openFeatured({ streams: null })

    expect(screen.getByText('This row didn’t load.')).toBeOnTheScreen()
    expect(getCard('Clip 1')).toBeOnTheScreen()
  })

  it('passes focus from Retry to its first card', async () => {
    await openFeatured({ clips: null })
    setFeatured()

    await pressButton('Retry')

    expect(getFocusedLabel()).toMatch(/^Clip 1 /)
  })

  it('keeps the cards that it had before a refresh', async () => {
    await openFeatured()
    setFeatured({ clips: null })

    await advanceTime(REFRESH_INTERVAL_MS)

    expect(services.api.getRequests('GET /featured')).toHaveLength(2)
    expect(listCardTitles('Clip')).toEqual(['Clip 1', 'Clip 2'])
  })
})
