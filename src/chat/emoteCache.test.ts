import { millisecondsInHour } from 'date-fns/constants'
import { configureHttpClient } from '@/api/client'
import { createEmote, createEmoteList } from '@/testing/chatFixtures'
import { createTestServices } from '@/testing/testServices'
import { loadEmotes, MAX_EMOTE_CACHE_SIZE, removeStaleEmoteCaches } from './emoteCache'

const ROUTE = 'GET /emotes'

function setUpCache(reply: object = createEmoteList()) {
  const { api, network, storage } = createTestServices()
  configureHttpClient(network)
  api.setReply(ROUTE, reply)
  async function loadChannel(channelId = '1') {
    const emotes = await loadEmotes(storage, channelId)
    await jest.advanceTimersByTimeAsync(0)
    return emotes
  }
  return { api, storage, loadChannel }
}

function advanceHours(hours: number): void {
  jest.setSystemTime(Date.now() + hours * millisecondsInHour)
}

it('restores the list in resolution order', async () => {
  const { api, loadChannel } = setUpCache()
  const expected = await loadChannel()
  api.setReply(ROUTE, createEmoteList({ items: [] }))

  expect(await loadChannel()).toEqual(expected)
})

it.each([
  [23.9, 1],
  [24, 2],
])('after %d hours has sent %i requests', async (hours, expectedCount) => {
  const { api, loadChannel } = setUpCache()
  await loadChannel()
  advanceHours(hours)

  await loadChannel()

  expect(api.getRequests(ROUTE)).toHaveLength(expectedCount)
})

it('serves the global scope from a channel’s request', async () => {
  const { loadChannel } = setUpCache()
  const { items } = await loadChannel()

  expect((await loadChannel('global')).items).toEqual(
    items.filter(({ scope }) => scope === 'global'),
  )
})

it('does not store a list with a failed source', async () => {
  const { storage, loadChannel } = setUpCache(createEmoteList({ failedSources: ['ffz'] }))

  await loadChannel()

  expect(storage.items.size).toBe(0)
})

it('falls back to an expired list when the server fails', async () => {
  const { api, loadChannel } = setUpCache()
  const expected = await loadChannel()
  advanceHours(48)
  api.setError(ROUTE, 500, 'internal')

  expect(await loadChannel()).toEqual(expected)
})

it('replaces a damaged record', async () => {
  const { storage, loadChannel } = setUpCache()
  const expected = await loadChannel()
  storage.items.set('cache.emotes.1', '{"version":1,"da')

  expect(await loadChannel()).toEqual(expected)
})

it('works while storage fails', async () => {
  const { storage, loadChannel } = setUpCache()
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('read failed'))
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('write failed'))

  expect(await loadChannel()).toMatchObject(createEmoteList())
})

it('removes scopes older than 7 days, and no other record', async () => {
  const { storage, loadChannel } = setUpCache()
  storage.items.set('device.settings', '{}')
  await loadChannel('1')
  advanceHours(2)
  await loadChannel('2')
  advanceHours(7 * 24 - 1)

  await removeStaleEmoteCaches(storage)

  expect([...storage.items.keys()].sort()).toEqual([
    'cache.emotes.2',
    'cache.emotes.global',
    'device.settings',
  ])
})

it('removes the oldest scope when a new one passes the size cap', async () => {
  const { api, storage, loadChannel } = setUpCache()
  const imageUrl = `https://cdn.test/${'a'.repeat(MAX_EMOTE_CACHE_SIZE * 0.4)}`
  api.setReply(ROUTE, ({ params }) =>
    createEmoteList({
      items: [createEmote('Hi', 'ffz', { scope: String(params.channel), imageUrl })],
    }),
  )

  for (const channelId of ['1', '2', '3']) {
    await loadChannel(channelId)
    advanceHours(1)
  }

  expect([...storage.items.keys()].sort()).toEqual([
    'cache.emotes.2',
    'cache.emotes.3',
    'cache.emotes.global',
  ])
})
