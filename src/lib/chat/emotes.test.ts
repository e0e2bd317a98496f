import { createEmote, createEmoteList, createMessage } from '@/testing/chatFixtures'
import { createEmoteIndex, getEmoteUrl, RESOLUTION_ORDER, resolveBadges } from './emotes'

describe('createEmoteIndex', () => {
  const [platformEmote, ...providerEmotes] = RESOLUTION_ORDER.map((source) =>
    createEmote('Hi', source),
  )

  it.each([
    [{ seventv: true, ffz: true, bttv: true }, 'seventv'],
    [{ seventv: false, ffz: true, bttv: true }, 'ffz'],
    [{ seventv: false, ffz: false, bttv: true }, 'bttv'],
    [{ seventv: false, ffz: false, bttv: false }, undefined],
  ])('with %j resolves a shared code to %s', (sources, expected) => {
    expect(createEmoteIndex(providerEmotes, sources).get('Hi')?.source).toBe(expected)
  })

  it('keeps platform emotes when every provider is off', () => {
    const index = createEmoteIndex([createEmote('Hi', 'platform')], {
      seventv: false,
      ffz: false,
      bttv: false,
    })

    expect(index.get('Hi')).toEqual(platformEmote)
  })
})

describe('getEmoteUrl', () => {
  it.each([
    ['../../static/2x.png', false, 'https://cdn.test/static/2x.png'],
    ['../../static/2x.png', true, 'https://cdn.test/ffz/Hi/2x.webp'],
    [undefined, false, 'https://cdn.test/ffz/Hi/2x.webp'],
  ])('for staticPath %s and isAnimated %s returns %s', (staticPath, isAnimated, expected) => {
    expect(getEmoteUrl(createEmote('Hi', 'ffz', { staticPath }), isAnimated)).toBe(expected)
  })
})

it('resolveBadges skips an unknown badge alone', () => {
  const message = createMessage(1, { badges: ['unknown/1', 'moderator/1'] })

  expect(resolveBadges(message, createEmoteList().badges)).toEqual([
    { url: 'https://cdn.test/badges/moderator.png', label: 'moderator' },
  ])
})
