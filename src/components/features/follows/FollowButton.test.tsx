import { screen } from '@testing-library/react-native'
import { openChannel } from '@/navigation/actions'
import {
  createAccount,
  createFollowIds,
  createFollowsPage,
  createSignedInServices,
  selectUser,
} from '@/testing/accounts'
import { addCatalogReplies } from '@/testing/catalog'
import { pressButton, pressMenuItem } from '@/testing/controls'
import { advanceTime, getFocusedLabel, pressBack, runAction } from '@/testing/remote'
import { relaunchApp, renderApp } from '@/testing/renderApp'
import type { TestServices } from '@/testing/testServices'

const FOLLOW = 'PUT /follows/channels/1'
const UNFOLLOW = 'DELETE /follows/channels/1'
const MUTE = 'PUT /notifications/mutes/1'
const UNMUTE = 'DELETE /notifications/mutes/1'
const CHANGE_ROUTES = [FOLLOW, UNFOLLOW, MUTE, UNMUTE]
const REQUEST_TIMEOUT_MS = 10_000

let services: TestServices
beforeEach(async () => {
  services = addCatalogReplies(await createSignedInServices([createAccount(1), createAccount(2)]))
  CHANGE_ROUTES.forEach((route) => services.api.setReply(route))
})

async function openChannelScreen() {
  await renderApp(services)
  await runAction(() => openChannel('1'))
}

const listChanges = () =>
  services.api.requests.map(({ route }) => route).filter((route) => CHANGE_ROUTES.includes(route))

describe('a change', () => {
  it('shows before the server answers', async () => {
    services.api.setNoReply(FOLLOW)
    await openChannelScreen()

    await pressButton('Follow')

    expect(getFocusedLabel()).toBe('Following')
  })

  it.each([
    [500, 'internal', 'Try again in a moment.'],
    [400, 'invalid_request', 'This list is full. Remove something from it first.'],
  ] as const)('rolls back and explains a %d', async (status, code, expectedBody) => {
    services.api.setError(FOLLOW, status, code)
    await openChannelScreen()

    await pressButton('Follow')

    expect(getFocusedLabel()).toBe('Follow')
    expect(screen.getByText('Couldn’t follow Channel1')).toBeOnTheScreen()
    expect(screen.getByText(expectedBody)).toBeOnTheScreen()
  })

  it('waits for the previous one', async () => {
    services.api.setNoReply(FOLLOW)
    await openChannelScreen()

    await pressButton('Follow')
    await pressButton('Following')

    expect(getFocusedLabel()).toBe('Follow')
    expect(listChanges()).toEqual([FOLLOW])
  })

  it('ends on the saved state when two in a row fail', async () => {
    services.api.setNoReply(FOLLOW)
    services.api.setError(UNFOLLOW, 500, 'internal')
    await openChannelScreen()
    await pressButton('Follow')
    await pressButton('Following')

    await advanceTime(REQUEST_TIMEOUT_MS)

    expect(listChanges()).toEqual([FOLLOW, UNFOLLOW])
    expect(getFocusedLabel()).toBe('Follow')
  })

  it('is sent again when a rate limit resets', async () => {
    services.api.setError(FOLLOW, 429, 'rate_limited', { 'retry-after': '3' })
    await openChannelScreen()
    await pressButton('Follow')

    await advanceTime(3000)

    expect(listChanges()).toEqual([FOLLOW, FOLLOW])
  })

  it('reaches the Following tab', async () => {
    await openChannelScreen()
    services.api.setReply('GET /follows', createFollowsPage([7]))

    await pressButton('Follow')
    await pressButton('Got it')
    await pressBack()
    await pressMenuItem('Following')

    expect(getFocusedLabel()).toMatch(/^Stream 7/)
  })

  it('reports no failure to the next account', async () => {
    services.api.setNoReply(FOLLOW)
    await openChannelScreen()
    await pressButton('Follow')
    await pressBack()
    await selectUser('Viewer2')

    await advanceTime(REQUEST_TIMEOUT_MS)

    expect(screen.queryByRole('alert')).toBeNull()
  })
})

describe('the first change', () => {
  beforeEach(async () => {
    await openChannelScreen()
    await pressButton('Follow')
  })

  it('explains itself, with a QR code to the channel on Twitch', () => {
    expect(screen.getByRole('heading', { name: 'Saved in Tallylight' })).toBeOnTheScreen()
    expect(screen.getByRole('img', { name: 'https://www.twitch.tv/channel1' })).toBeOnTheScreen()
  })

  it('returns focus to the button', async () => {
    await pressButton('Got it')

    expect(getFocusedLabel()).toBe('Following')
  })

  it('is the only one explained', async () => {
    await pressButton('Got it')
    await relaunchApp(services)
    await runAction(() => openChannel('1'))

    await pressButton('Follow')

    expect(screen.queryByText('Saved in Tallylight')).toBeNull()
  })
})

describe('the notification button', () => {
  it('is absent for a channel that is not followed', async () => {
    await openChannelScreen()

    expect(screen.queryByRole('button', { name: /^Notifications/ })).toBeNull()
  })

  it('mutes the channel, then unmutes it', async () => {
    services.api.setReply('GET /follows/ids', createFollowIds({ channelIds: ['1'] }))
    await openChannelScreen()

    await pressButton('Notifications on')
    await pressButton('Notifications off')

    expect(listChanges()).toEqual([MUTE, UNMUTE])
  })
})
