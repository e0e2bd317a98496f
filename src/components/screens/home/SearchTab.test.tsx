import { screen } from '@testing-library/react-native'
import { Focusable } from '@/components/primitives/Focusable'
import { REFRESH_INTERVAL_MS } from '@/hooks/useScreenQuery'
import { openHomeTab } from '@/navigation/actions'
import { loadProfile } from '@/stores/profileStore'
import { addRecentSearch } from '@/stores/recentSearchStore'
import { hideChannel, scrollList } from '@/testing/catalog'
import { focusTab, getButton, pressButton } from '@/testing/controls'
import { createChannel, createGame, createPage, createStream } from '@/testing/fixtures'
import { pressKeyboardKeys, typeText } from '@/testing/keyboard'
import { advanceTime, getFocusedLabel, pressBack, runAction } from '@/testing/remote'
import { relaunchApp } from '@/testing/renderApp'
import {
  createSearchResults,
  getSearchField,
  listSearchTexts,
  renderSearchTab,
  SEARCH_DELAY_MS,
  searchFor,
} from '@/testing/search'
import type { TestServices } from '@/testing/testServices'

const EMPTY_PAGE = createPage([])

let services: TestServices
beforeEach(async () => {
  services = await renderSearchTab()
})

describe('typing', () => {
  it('starts on the first key and says what to type', () => {
    expect(getFocusedLabel()).toBe('a')
    expect(screen.getByText('Find something to watch')).toBeOnTheScreen()
  })

  it('sends no request for one letter and a space', async () => {
    await searchFor('n ')

    expect(listSearchTexts(services)).toEqual([])
  })

  it('sends no request before 400 ms have passed', async () => {
    await typeText('ne')

    await advanceTime(SEARCH_DELAY_MS - 1)

    expect(listSearchTexts(services)).toEqual([])
  })

  it('sends one request, 400 ms after the last key', async () => {
    await typeText('ne')
    await advanceTime(SEARCH_DELAY_MS - 1)

    await searchFor('o')

    expect(listSearchTexts(services)).toEqual(['neo'])
  })

  it('keeps focus on the key when results arrive', async () => {
    await searchFor('ne')

    expect(getFocusedLabel()).toBe('e')
  })

  it('renders no key and no card again', async () => {
    const listButtonProps = () =>
      screen
        .UNSAFE_getAllByType(Focusable)
        .map(({ props }) => props)
        .filter(({ role }) => role !== 'tab')
    await searchFor('ne')
    const initialProps = listButtonProps()

    await typeText('on')

    expect(listButtonProps().filter((props) => !initialProps.includes(props))).toHaveLength(0)
  })

  it('ignores a late reply to an earlier text', async () => {
    const lateReply = new Promise((resolve) => setTimeout(resolve, 5000, createSearchResults(1)))
    services.api.setReply('GET /search', () => lateReply)
    await searchFor('ne')
    services.api.setReply('GET /search', createSearchResults(2))
    await searchFor('o')

    await advanceTime(5000)

    expect(getButton(/^Stream 2/)).toBeOnTheScreen()
    expect(screen.queryByText('Stream 1')).not.toBeOnTheScreen()
  })

  it('removes the results at once when one letter is left', async () => {
    await searchFor('ne')

    await pressKeyboardKeys('Delete')

    expect(screen.queryByText('Stream 7')).not.toBeOnTheScreen()
  })
})

describe.each([
  { tab: 'Streams', category: 'streams', createItem: createStream, title: 'Stream ' },
  { tab: 'Channels', category: 'channels', createItem: createChannel, title: 'Channel' },
  { tab: 'Games', category: 'games', createItem: createGame, title: 'Game ' },
])('$tab tab', ({ tab, category, createItem, title }) => {
  it('shows its matches without another request', async () => {
    await searchFor('ne')

    await focusTab(tab)

    expect(screen.getByText(`${title}7`)).toBeOnTheScreen()
    expect(listSearchTexts(services)).toEqual(['ne'])
  })

  it('loads the next page at the end of the list', async () => {
    const route = `GET /search/${category}`
    services.api.setReply(
      'GET /search',
      createSearchResults(7, { [category]: createPage([createItem(7)], 'page-2') }),
    )
    services.api.setReply(route, createPage([createItem(8)]))
    await searchFor('ne')
    await focusTab(tab)

    await scrollList(screen.getByText(`${title}7`), 0, 0)

    expect(screen.getByText(`${title}8`)).toBeOnTheScreen()
    expect(services.api.getRequests(route)).toMatchObject([
      { params: { q: 'ne', cursor: 'page-2' } },
    ])
  })

  it('says "No matches" when it is empty', async () => {
    services.api.setReply('GET /search', {
      streams: EMPTY_PAGE,
      channels: EMPTY_PAGE,
      games: EMPTY_PAGE,
    })
    await searchFor('zq')

    await focusTab(tab)

    expect(screen.getByText('No matches')).toBeOnTheScreen()
  })

  it('shows an error when it alone failed', async () => {
    services.api.setReply('GET /search', createSearchResults(7, { [category]: null }))
    await searchFor('ne')

    await focusTab(tab)

    expect(screen.getByText('This didn’t load')).toBeOnTheScreen()
  })
})

describe('states', () => {
  it('keeps the matches of a tab that fails in a refresh', async () => {
    await searchFor('ne')
    services.api.setReply('GET /search', createSearchResults(7, { streams: null }))

    await advanceTime(REFRESH_INTERVAL_MS)

    expect(screen.getByText('Stream 7')).toBeOnTheScreen()
  })

  it('shows a skeleton while loading', async () => {
    services.api.setNoReply('GET /search')

    await searchFor('ne')

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
  })

  it('leads from an empty tab to one with matches', async () => {
    services.api.setReply('GET /search', createSearchResults(7, { streams: EMPTY_PAGE }))
    await searchFor('ne')

    await pressButton('Show channels')

    expect(getFocusedLabel()).toBe('Channels')
    expect(getButton(/^Channel7/)).toBeOnTheScreen()
  })

  it('does not lead to a tab whose matches are all hidden', async () => {
    services.api.setReply('GET /search', createSearchResults(7, { streams: EMPTY_PAGE }))
    await hideChannel(7)

    await searchFor('ne')

    expect(getButton(/^Show /)).toHaveAccessibleName('Show games')
  })

  it('keeps focus on the key when a search fails', async () => {
    services.api.setError('GET /search', 502, 'upstream_unavailable')

    await searchFor('ne')

    expect(screen.getByText('This didn’t load')).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('e')
  })

  it('loads the matches on Retry, with focus on their tab', async () => {
    services.api.setError('GET /search', 502, 'upstream_unavailable')
    await searchFor('ne')
    services.api.setReply('GET /search', createSearchResults())

    await pressButton('Retry')

    expect(getButton(/^Stream 7/)).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('Streams')
  })

  it('treats 10 s without a reply as no connection', async () => {
    services.api.setNoReply('GET /search')
    await searchFor('ne')

    await advanceTime(10_000)

    expect(screen.getByText('No connection')).toBeOnTheScreen()
  })

  it('counts down while rate limited', async () => {
    services.api.setError('GET /search', 429, 'rate_limited', { 'retry-after': '20' })

    await searchFor('ne')

    expect(screen.getByText('Trying again in 20 seconds.')).toBeOnTheScreen()
  })

  it('retries only the newest text at the reset time', async () => {
    services.api.setError('GET /search', 429, 'rate_limited', { 'retry-after': '20' })
    await searchFor('ne')
    await searchFor('o')
    services.api.setReply('GET /search', createSearchResults())

    await advanceTime(20_000)

    expect(listSearchTexts(services)).toEqual(['ne', 'neo', 'neo'])
    expect(getButton(/^Stream 7/)).toBeOnTheScreen()
  })

  it('says "No connection" for a search while offline', async () => {
    await runAction(() => services.connectivity.setOnline(false))

    await searchFor('ne')

    expect(screen.getByText('No connection')).toBeOnTheScreen()
  })

  it('finishes the search when the connection returns', async () => {
    await runAction(() => services.connectivity.setOnline(false))
    await searchFor('ne')

    await runAction(() => services.connectivity.setOnline(true))

    expect(getButton(/^Stream 7/)).toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('e')
  })

  it('keeps the text, the tab and the focus after Back from a result', async () => {
    await searchFor('ne')
    await focusTab('Games')
    await pressButton('Game 7')

    await pressBack()

    expect(getSearchField()).toHaveTextContent(/ne$/)
    expect(getFocusedLabel()).toBe('Game 7')
  })
})

describe('recent searches', () => {
  it('lists a search whose result was opened, also after a relaunch', async () => {
    await searchFor('ne')
    await focusTab('Games')
    await pressButton('Game 7')

    await relaunchApp(services)
    await runAction(() => openHomeTab('search'))

    expect(getButton('ne')).toBeOnTheScreen()
  })

  it('does not list a text that was only typed', async () => {
    await searchFor('ne')

    await pressKeyboardKeys('Clear')

    expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen()
  })

  it('repeats a search at once and focuses its first result', async () => {
    await runAction(() => addRecentSearch('chess'))

    await pressButton('chess')
    await advanceTime(0)

    expect(listSearchTexts(services)).toEqual(['chess'])
    expect(getFocusedLabel()).toMatch(/^Stream 7/)
  })

  it('leaves focus on the tabs after a repeated search', async () => {
    await runAction(() => addRecentSearch('chess'))
    await pressButton('chess')
    await advanceTime(0)

    await focusTab('Channels')

    expect(getFocusedLabel()).toBe('Channels')
  })

  it('returns focus to the keyboard when they are cleared', async () => {
    await runAction(() => addRecentSearch('chess'))

    await pressButton('Clear recent searches')

    expect(screen.queryByText('chess')).not.toBeOnTheScreen()
    expect(getFocusedLabel()).toBe('a')
  })

  it('hides them from another profile', async () => {
    await runAction(() => addRecentSearch('chess'))

    await runAction(() => loadProfile(services.storage, 'user-2'))
    await runAction(() => openHomeTab('search'))

    expect(screen.getByText('Find something to watch')).toBeOnTheScreen()
  })
})
