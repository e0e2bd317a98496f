import { screen } from '@testing-library/react-native'
import { INCLUDE_HIDDEN, readChatLines, renderChat, showMessages } from '@/testing/chat'
import { createEmoteList, createMessage } from '@/testing/chatFixtures'
import { pressButton } from '@/testing/controls'
import { pressControl } from '@/testing/player'
import { pressKey, pressOk } from '@/testing/remote'
import { relaunchApp, renderApp } from '@/testing/renderApp'
import { openSettingsSection, stepSetting } from '@/testing/settings'
import { createTestServices } from '@/testing/testServices'

function toggleSwitch(name: string): Promise<void> {
  return pressOk(screen.getByRole('switch', { name }))
}

describe('in the Player', () => {
  async function openOptions() {
    await showMessages(await renderChat(), createMessage(1, { text: 'hi catJam ffzHi bttvHi' }))
    await pressControl('More')
    await pressButton('Chat options')
  }

  it.each([
    ['7TV', 'Ada hi catJam [ffzHi] [bttvHi]'],
    ['FrankerFaceZ', 'Ada hi [catJam] ffzHi [bttvHi]'],
    ['BetterTTV', 'Ada hi [catJam] [ffzHi] bttvHi'],
    ['Show timestamps', '8:42 PM Ada hi [catJam] [ffzHi] [bttvHi]'],
  ])('%s changes a message that is already shown', async (name, expected) => {
    await openOptions()

    await toggleSwitch(name)

    expect(readChatLines()).toEqual([expected])
  })

  it('loads the still image when animation is off', async () => {
    await openOptions()

    await toggleSwitch('Animate emotes')

    expect(screen.getByLabelText('catJam', INCLUDE_HIDDEN).props).toMatchObject({
      source: [{ uri: 'https://cdn.test/seventv/catJam/2x_static.webp' }],
      autoplay: false,
    })
  })

  it('opens on the text size, which Right increases', async () => {
    await openOptions()

    await pressKey('right')

    expect(screen.getByText(/^Ada hi/, INCLUDE_HIDDEN)).toHaveStyle({ fontSize: 15 })
  })
})

describe('in Settings', () => {
  async function openSection() {
    const services = createTestServices()
    const items = createEmoteList().items.filter(({ scope }) => scope === 'global')
    services.api.setReply('GET /emotes', createEmoteList({ items }))
    await renderApp(services)
    await openSettingsSection('Chat and emotes')
    return services
  }

  it('previews one emote of each provider and a deleted message', async () => {
    await openSection()

    expect(readChatLines().slice(1)).toEqual([
      'Alex what a finish [sevenHi] [ffzHi] [bttvHi]',
      'Sam Message deleted',
    ])
  })

  it('applies each change to the preview', async () => {
    await openSection()

    await toggleSwitch('BetterTTV')
    await toggleSwitch('Hide deleted messages')

    expect(readChatLines().slice(1)).toEqual(['Alex what a finish [sevenHi] [ffzHi] bttvHi'])
  })

  it('previews text when the emotes do not load', async () => {
    await renderApp()

    await openSettingsSection('Chat and emotes')

    expect(readChatLines()).toContain('Alex what a finish')
  })

  it('keeps the line limit after a relaunch', async () => {
    const services = await openSection()
    await stepSetting('Line limit', 'right')

    await relaunchApp(services)
    await openSettingsSection('Chat and emotes')

    expect(screen.getByRole('slider', { name: 'Line limit' })).toHaveAccessibilityValue({
      text: '250',
    })
  })
})
