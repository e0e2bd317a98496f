export const keyboard = {
  title: 'Keyboard',
  fields: {
    search: { label: 'Search text', placeholder: 'Channel or game' },
    chat: { label: 'Message', placeholder: 'Say something' },
  },
  keys: {
    space: 'Space',
    delete: 'Delete',
    clear: 'Clear',
    shift: 'Shift',
    capsLock: 'Caps lock',
    lowercase: 'Small letters',
    letters: 'Letters',
    symbols: 'Numbers and symbols',
    accents: 'Accents and more symbols',
  },
  system: {
    open: 'Voice or TV keyboard',
    openShort: 'Voice',
    tooLong: 'That’s too long. Keep it to {{maxLength}} characters.',
  },
  phone: {
    open: 'Type on your phone',
    openShort: 'Phone',
    replace: 'Get a new code',
    ready: {
      title: 'Scan with your phone’s camera',
      body: 'What you type there appears on this TV. There’s nothing to install, and the code works for one phone until you leave this screen.',
    },
    connected: {
      title: 'Phone connected',
      body: 'It can type here until you leave this screen. To disconnect it or use another phone, get a new code.',
    },
    unavailable: {
      title: 'No connection',
      body: 'Tallylight isn’t answering. A new code will appear here by itself as soon as the connection is back.',
    },
  },
}
