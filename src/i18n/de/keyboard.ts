import type { Messages } from '../en'

export const keyboard: Messages['keyboard'] = {
  title: 'Tastatur',
  fields: {
    search: { label: 'Suchtext', placeholder: 'Kanal oder Spiel' },
    chat: { label: 'Nachricht', placeholder: 'Schreib etwas' },
  },
  keys: {
    space: 'Leertaste',
    delete: 'Löschen',
    clear: 'Leeren',
    shift: 'Umschalttaste',
    capsLock: 'Feststelltaste',
    lowercase: 'Kleinbuchstaben',
    letters: 'Buchstaben',
    symbols: 'Zahlen und Zeichen',
    accents: 'Umlaute und weitere Zeichen',
  },
  system: {
    open: 'Diktat oder TV-Tastatur',
    openShort: 'Diktat',
    tooLong: 'Das ist zu lang. Es passen {{maxLength}} Zeichen.',
  },
  phone: {
    open: 'Am Handy tippen',
    openShort: 'Handy',
    replace: 'Neuen Code holen',
    ready: {
      title: 'Mit der Handykamera scannen',
      body: 'Was du dort tippst, erscheint hier. Du musst nichts installieren. Der Code gilt für ein Handy, bis du diese Ansicht verlässt.',
    },
    connected: {
      title: 'Handy verbunden',
      body: 'Es kann hier tippen, bis du diese Ansicht verlässt. Hol einen neuen Code, um es zu trennen oder ein anderes Handy zu nutzen.',
    },
    unavailable: {
      title: 'Keine Verbindung',
      body: 'Tallylight antwortet nicht. Sobald die Verbindung wieder steht, erscheint hier von selbst ein neuer Code.',
    },
  },
}
