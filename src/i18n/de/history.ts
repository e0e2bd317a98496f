import type { Messages } from '../en'

export const history: Messages['history'] = {
  tabs: { live: 'Live', vod: 'Videos', clip: 'Clips' },
  continueWatching: 'Weiterschauen',
  position: '{{position}} von {{duration}}',
  livePosition: 'Verlassen bei {{position}}',
  watched: 'Angesehen',
  opening: 'Wird geöffnet …',
  delete: 'Löschen',
  deleteEntry: '{{title}} löschen',
  deleteAll: 'Alle löschen',
  entryDialogBody: 'Aus deinem Verlauf löschen? Auch die zuletzt gesehene Stelle geht verloren.',
  deleteAllDialog: {
    title: 'Deinen ganzen Verlauf löschen?',
    body: 'Live, Videos und Clips werden geleert, samt den zuletzt gesehenen Stellen. Das lässt sich nicht rückgängig machen.',
  },
  empty: {
    live: {
      title: 'Noch keine Streams angesehen',
      body: 'Ein Stream erscheint hier, sobald du ihn 30 Sekunden lang angesehen hast.',
    },
    vod: {
      title: 'Noch keine Videos angesehen',
      body: 'Sieh dir eine frühere Übertragung oder ein Highlight 30 Sekunden lang an, dann kannst du hier weiterschauen.',
    },
    clip: {
      title: 'Noch keine Clips angesehen',
      body: 'Clips erscheinen hier, sobald du sie angesehen hast.',
    },
    action: 'Streams entdecken',
  },
}
