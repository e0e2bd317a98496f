import type { Messages } from '../en'

export const search: Messages['search'] = {
  categories: { streams: 'Streams', channels: 'Kanäle', games: 'Spiele' },
  showCategory: {
    streams: 'Streams anzeigen',
    channels: 'Kanäle anzeigen',
    games: 'Spiele anzeigen',
  },
  prompt: {
    title: 'Finde etwas zum Anschauen',
    body: 'Gib mindestens zwei Buchstaben eines Kanals oder Spiels ein.',
  },
  recent: { title: 'Letzte Suchen', clear: 'Letzte Suchen löschen' },
  noMatches: {
    title: 'Keine Treffer',
    body: 'Prüfe die Schreibweise oder nimm weniger Buchstaben.',
    streams: 'Unter diesem Namen läuft gerade kein Stream.',
    channels: 'Es gibt keinen Kanal mit diesem Namen.',
    games: 'Es gibt kein Spiel mit diesem Namen.',
  },
}
