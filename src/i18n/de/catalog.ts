import type { Messages } from '../en'

export const catalog: Messages['catalog'] = {
  kinds: { live: 'Live', vod: 'Video', clip: 'Clip', game: 'Spiel', channel: 'Kanal' },
  periods: { day: 'Heute', week: 'Diese Woche', month: 'Dieser Monat', all: 'Gesamt' },
  goTo: 'Zu {{name}}',
  follow: '{{name}} folgen',
  unfollow: '{{name}} nicht mehr folgen',
  featured: {
    streams: 'Empfohlene Streams',
    clips: 'Clips der Woche',
    games: 'Beliebte Spiele',
    empty: {
      title: 'Gerade gibt es keine Empfehlungen',
      body: 'Neue Streams, Clips und Spiele erscheinen hier im Lauf des Tages.',
    },
  },
  noGames: {
    title: 'Keine Spiele gefunden',
    body: 'Ein Spiel erscheint hier, sobald es jemand streamt.',
  },
  game: {
    watchTop: 'Top {{streamCount}} ansehen',
    streams: 'Livestreams',
    streamOrder: 'Meiste Zuschauer zuerst',
    clips: 'Top-Clips',
    noStreams: 'Das streamt gerade niemand.',
    noStreamsInLanguages: 'Das streamt gerade niemand in deinen Sprachen.',
    noClips: 'Aus diesem Zeitraum gibt es keine Clips.',
    hiddenTitle: 'Dieses Spiel ist ausgeblendet',
    notFound: {
      title: 'Wir finden dieses Spiel nicht',
      body: 'Vielleicht hat Twitch es entfernt.',
    },
  },
  channel: {
    watchLive: 'Live ansehen',
    watchLatest: 'Letzte Übertragung ansehen',
    followers_one: '{{value}} Follower',
    followers_other: '{{value}} Follower',
    lastLive: 'Letzte Übertragung: {{age}}',
    broadcasts: 'Frühere Übertragungen',
    highlights: 'Highlights',
    clips: 'Clips',
    empty: {
      title: 'Noch nichts zu sehen',
      body: '{{name}} ist offline und hat keine früheren Übertragungen, Highlights oder Clips.',
    },
    hiddenTitle: 'Dieser Kanal ist ausgeblendet',
    notFound: {
      title: 'Wir finden diesen Kanal nicht',
      body: 'Vielleicht wurde er geschlossen oder gesperrt.',
    },
  },
  hidden: {
    hide: 'Ausblenden',
    hideNamed: '{{name}} ausblenden',
    show: 'Wieder anzeigen',
    title: '{{name}} ist ausgeblendet',
    body: 'Seine Streams und Clips fehlen in deinen Listen und Suchen, bis du das rückgängig machst.',
    note: 'Jeder Nutzer hat eine eigene Liste. Der Verlauf zeigt weiterhin, was du angesehen hast.',
    empty: {
      title: 'Nichts ist ausgeblendet',
      body: 'Halte OK auf einer Karte gedrückt oder wähle „Ausblenden“ auf der Seite eines Kanals oder Spiels.',
    },
    undoHint: 'In den Einstellungen kannst du das rückgängig machen.',
  },
}
