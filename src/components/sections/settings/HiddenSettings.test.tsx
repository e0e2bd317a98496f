import { screen } from '@testing-library/react-native'
import { openHomeTab } from '@/navigation/actions'
import { loadProfile } from '@/stores/profileStore'
import {
  addCatalogReplies,
  createNumbers,
  getCard,
  listCardTitles,
  scrollList,
} from '@/testing/catalog'
import { pressButton } from '@/testing/controls'
import { createLivePage, createPage, createStream } from '@/testing/fixtures'
import { getFocusedLabel, holdOk, runAction } from '@/testing/remote'
import { relaunchApp, renderApp } from '@/testing/renderApp'
import { openSettingsSection } from '@/testing/settings'
import type { TestServices } from '@/testing/testServices'

let services: TestServices
beforeEach(() => {
  services = addCatalogReplies()
})

async function hideFromCard(cardTitle: string, name: string) {
  await holdOk(getCard(cardTitle))
  await pressButton(`Hide ${name}`)
}

function createGameStream(number: number, gameId: string) {
  return createStream(number, { gameId, gameName: `Game ${gameId}` })
}

function createGameRow(gameId: string, streamNumber: number) {
  const streams = createPage([createGameStream(streamNumber, gameId)], 'next')
  return { gameId, gameName: `Game ${gameId}`, streams }
}

describe('hiding a channel', () => {
  beforeEach(() => renderApp(services))

  it('removes its card and focuses the next one', async () => {
    await hideFromCard('Stream 2', 'Channel2')

    expect(listCardTitles('Stream')).toEqual(['Stream 1', 'Stream 3'])
    expect(getFocusedLabel()).toMatch(/^Stream 3 /)
  })

  it('says how to undo it', async () => {
    await hideFromCard('Stream 2', 'Channel2')

    expect(screen.getByText('You can show it again in Settings.')).toBeOnTheScreen()
  })

  it('removes its clips from other screens, but not the game with the same id', async () => {
    await hideFromCard('Stream 1', 'Channel1')

    await runAction(() => openHomeTab('featured'))

    expect(listCardTitles('Clip')).toEqual([])
    expect(listCardTitles('Game')).toEqual(['Game 1', 'Game 2'])
  })

  it('keeps it out of the row and the header after a relaunch', async () => {
    await hideFromCard('Stream 1', 'Channel1')

    await relaunchApp(services)

    expect(screen.queryByText('Stream 1')).toBeNull()
    expect(screen.getByRole('heading', { name: 'Stream 2' })).toBeOnTheScreen()
  })

  it('does not affect another profile', async () => {
    await hideFromCard('Stream 1', 'Channel1')

    await runAction(() => loadProfile(services.storage, 'other'))

    expect(getCard('Stream 1')).toBeOnTheScreen()
  })
})

describe('hiding a game', () => {
  it('focuses the card after the focused one, also when earlier cards leave', async () => {
    const items = ['2', '2', '1', '2', '1', '1', '1'].map((gameId, index) =>
      createGameStream(index + 1, gameId),
    )
    services.api.setReply('GET /live', { ...createLivePage(), items })
    await renderApp(services)

    await hideFromCard('Stream 4', 'Game 2')

    expect(listCardTitles('Stream')).toEqual(['Stream 3', 'Stream 5', 'Stream 6', 'Stream 7'])
    expect(getFocusedLabel()).toMatch(/^Stream 5 /)
  })

  it('removes its row without a request, and focuses the next row', async () => {
    const gameRows = [createGameRow('2', 8), createGameRow('3', 9)]
    services.api.setReply('GET /live', { ...createLivePage(), gameRows })
    await renderApp(services)

    await hideFromCard('Stream 8', 'Game 2')

    expect(screen.queryByRole('heading', { name: 'Game 2' })).toBeNull()
    expect(services.api.getRequests('GET /games/2/streams')).toEqual([])
    expect(getFocusedLabel()).toMatch(/^Stream 9 /)
  })

  it('keeps the other rows when it filled the first one', async () => {
    services.api.setReply('GET /live', { ...createLivePage(), gameRows: [createGameRow('2', 8)] })
    await renderApp(services)
    await hideFromCard('Stream 1', 'Game 1')

    await relaunchApp(services)

    expect(getFocusedLabel()).toMatch(/^Stream 8 /)
  })

  it('removes it from the Games tab', async () => {
    await renderApp(services)
    await hideFromCard('Stream 1', 'Game 1')

    await runAction(() => openHomeTab('games'))

    expect(listCardTitles('Game')).toEqual(['Game 2', 'Game 3'])
  })

  it('stops paging after 200 hidden cards in a row', async () => {
    const items = [createStream(1), createGameStream(2, '2')]
    services.api.setReply('GET /live', { ...createLivePage([], '100'), items })
    await renderApp(services)
    await hideFromCard('Stream 1', 'Game 1')
    services.api.setReply('GET /live', ({ params }) =>
      createLivePage(
        createNumbers(100, Number(params.cursor)),
        String(Number(params.cursor) + 100),
      ),
    )

    await scrollList(getCard('Stream 2'), 0, 212)

    const actual = services.api.getRequests('GET /live').map(({ params }) => params.cursor)
    expect(actual).toEqual([undefined, '100', '200'])
  })
})

describe('the Settings section', () => {
  beforeEach(() => renderApp(services))

  it('explains how to hide when nothing is hidden', async () => {
    await openSettingsSection('Hidden')

    expect(screen.getByText('Nothing is hidden')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Hidden')
  })

  it('shows only the chosen channel again', async () => {
    await hideFromCard('Stream 1', 'Channel1')
    await hideFromCard('Stream 2', 'Channel2')
    await openSettingsSection('Hidden')

    await pressButton('Channel2')

    await runAction(() => openHomeTab('live'))
    expect(listCardTitles('Stream')).toEqual(['Stream 2', 'Stream 3'])
  })

  it('returns focus to its tab after the last entry', async () => {
    await hideFromCard('Stream 1', 'Channel1')
    await openSettingsSection('Hidden')

    await pressButton('Channel1')

    expect(getFocusedLabel()).toBe('Hidden')
  })
})
