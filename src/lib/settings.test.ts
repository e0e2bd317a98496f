import { globalSettingsSchema, profileSettingsSchema, type ProfileSettings } from './settings'
import { decodeRecord, encodeRecord } from './storedRecord'

const DEFAULTS = decodeRecord(profileSettingsSchema, null)

/** Every value differs from its default. */
const CHOSEN: ProfileSettings = {
  defaultQuality: '720p60',
  lowLatency: true,
  defaultMode: 'multi',
  showPreviews: false,
  pipCorner: 'topLeft',
  pipSizePct: 20,
  chatSide: 'left',
  chatWidthPct: 50,
  chatOpacity: 0,
  chatFontSize: 32,
  chatLineLimit: 500,
  showTimestamps: true,
  hideDeletedMessages: true,
  animateEmotes: false,
  emoteSources: { bttv: false, ffz: false, seventv: false },
  notifyLive: false,
  notifyGame: true,
  notifyTitle: true,
  pollMinutes: 30,
  streamLanguages: ['de', 'ja'],
}

const decodeSettings = (data: object) => decodeRecord(profileSettingsSchema, encodeRecord(data))

it('starts with automatic quality, chat on the right and live notifications', () => {
  expect(DEFAULTS).toMatchObject({
    defaultQuality: 'auto',
    lowLatency: false,
    defaultMode: 'chatSide',
    chatSide: 'right',
    chatWidthPct: 30,
    emoteSources: { bttv: true, ffz: true, seventv: true },
    notifyLive: true,
    streamLanguages: [],
  })
})

it('keeps every valid value', () => {
  expect(decodeSettings(CHOSEN)).toEqual(CHOSEN)
})

it.each(Object.entries(DEFAULTS))('resets only %s when it is damaged', (name, defaultValue) => {
  const actual = decodeSettings({ ...CHOSEN, [name]: 'damaged' })

  expect(actual).toEqual({ ...CHOSEN, [name]: defaultValue })
})

it.each([
  ['chatWidthPct', 15],
  ['chatWidthPct', 32],
  ['chatWidthPct', 55],
  ['chatOpacity', -10],
  ['chatOpacity', 110],
  ['chatFontSize', 11],
  ['chatFontSize', 14.5],
  ['chatFontSize', 33],
  ['chatLineLimit', 50],
  ['chatLineLimit', 550],
  ['pollMinutes', 1],
  ['pollMinutes', 31],
  ['pipSizePct', 50],
] as const)('resets only %s when it is %d', (name, value) => {
  const actual = decodeSettings({ ...CHOSEN, [name]: value })

  expect(actual).toEqual({ ...CHOSEN, [name]: DEFAULTS[name] })
})

it('resets one damaged emote source alone', () => {
  const actual = decodeSettings({ emoteSources: { bttv: false, ffz: null, seventv: false } })

  expect(actual.emoteSources).toEqual({ bttv: false, ffz: true, seventv: false })
})

it('drops an unknown stream language alone', () => {
  const actual = decodeSettings({ streamLanguages: ['de', 7, 'xx', 'ja'] })

  expect(actual.streamLanguages).toEqual(['de', 'ja'])
})

it('follows the device when the app language is unknown', () => {
  const text = encodeRecord({ language: 'xx', startOnUserSelect: true })

  expect(decodeRecord(globalSettingsSchema, text)).toEqual({
    language: 'device',
    startOnUserSelect: true,
  })
})

it.each(['', '{"version":1,"data":{"lowLat', 'null', '[]', '{"version":1,"data":null}'])(
  'gives the defaults for the unreadable record %j',
  (text) => {
    expect(decodeRecord(profileSettingsSchema, text)).toEqual(DEFAULTS)
  },
)

it('reads the known fields of a record from a later release', () => {
  const text = JSON.stringify({ version: 2, data: { ...CHOSEN, addedLater: true } })

  expect(decodeRecord(profileSettingsSchema, text)).toEqual(CHOSEN)
})
