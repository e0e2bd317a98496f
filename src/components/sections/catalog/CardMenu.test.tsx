import { screen } from '@testing-library/react-native'
import { openChannel, openHomeTab } from '@/navigation/actions'
import { createSignedInServices } from '@/testing/accounts'
import { addCatalogReplies, getCard } from '@/testing/catalog'
import { pressButton } from '@/testing/controls'
import { createLivePage, createStream } from '@/testing/fixtures'
import { getFocusedLabel, holdOk, pressBack, runAction } from '@/testing/remote'
import { renderApp } from '@/testing/renderApp'
import type { TestServices } from '@/testing/testServices'

let services: TestServices
beforeEach(() => {
  services = addCatalogReplies()
})

const listOptions = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)

it('offers a stream’s channel and game', async () => {
  await renderApp(services)

  await holdOk(getCard('Stream 2'))

  expect(listOptions()).toEqual(['Go to Channel2', 'Go to Game 1', 'Hide Channel2', 'Hide Game 1'])
  expect(getFocusedLabel()).toBe('Go to Channel2')
})

it('offers no game for a stream without one', async () => {
  const items = [createStream(1, { gameId: '', gameName: '' })]
  services.api.setReply('GET /live', { ...createLivePage(), items })
  await renderApp(services)

  await holdOk()

  expect(listOptions()).toEqual(['Go to Channel1', 'Hide Channel1'])
})

it('offers only the channel of a video', async () => {
  await renderApp(services)
  await runAction(() => openChannel('1'))

  await holdOk(getCard('Video 1'))

  expect(listOptions()).toEqual(['Go to Channel1', 'Hide Channel1'])
})

it('offers only the game of a game card', async () => {
  await renderApp(services)
  await runAction(() => openHomeTab('games'))

  await holdOk(getCard('Game 2'))

  expect(listOptions()).toEqual(['Go to Game 2', 'Hide Game 2'])
})

it.each(['Channel1', 'Game 1'])('goes to %s', async (name) => {
  await renderApp(services)
  await holdOk()

  await pressButton(`Go to ${name}`)

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen()
})

it('closes onto its card on Back', async () => {
  await renderApp(services)
  await holdOk(getCard('Stream 2'))

  await pressBack()

  expect(getFocusedLabel()).toMatch(/^Stream 2 /)
})

it('stays closed on return from the screen that it opened', async () => {
  await renderApp(services)
  await holdOk(getCard('Stream 2'))
  await pressButton('Go to Game 1')

  await pressBack()

  expect(getFocusedLabel()).toMatch(/^Stream 2 /)
})

describe('for a signed-in viewer', () => {
  beforeEach(async () => {
    services = await createSignedInServices()
    services.api.setReply('PUT /follows/channels/2')
    await renderApp(services)
    await runAction(() => openHomeTab('live'))
    await holdOk(getCard('Stream 2'))
  })

  it('follows the channel', async () => {
    await pressButton('Follow Channel2')

    expect(services.api.getRequests('PUT /follows/channels/2')).toHaveLength(1)
  })

  it('closes when the notice of the first follow opens', async () => {
    await pressButton('Follow Channel2')

    await pressButton('Got it')

    expect(screen.queryByRole('button', { name: 'Go to Channel2' })).not.toBeOnTheScreen()
  })
})
