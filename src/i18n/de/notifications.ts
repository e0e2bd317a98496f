import type { Messages } from '../en'

export const notifications: Messages['notifications'] = {
  live: '{{name}} ist live: {{title}}',
  liveUntitled: '{{name}} ist live',
  game: '{{name}} spielt jetzt {{game}}',
  title: '{{name}} hat den Titel geändert',
  justNow: 'gerade eben',
  whileAway: 'während du weg warst',
  summary: {
    live: '{{value}} Kanäle sind live gegangen, während du weg warst',
    mixed: 'Neues von {{value}} Kanälen, während du weg warst',
    namesAndMore: '{{names}} und {{value}} mehr',
  },
  channelName: 'Gefolgte Kanäle',
  settings: {
    notifyLive: { label: 'Geht live', hint: 'Wenn ein Kanal, dem du folgst, zu streamen beginnt.' },
    notifyGame: {
      label: 'Wechselt das Spiel',
      hint: 'Wenn ein Live-Kanal zu einem anderen Spiel wechselt.',
    },
    notifyTitle: {
      label: 'Ändert den Titel',
      hint: 'Wenn ein Live-Kanal seinen Stream umbenennt.',
    },
    note: 'Einzelne Kanäle schaltest du mit der Glocke auf ihrer Seite stumm.',
    interval: {
      label: 'Prüfintervall',
      hint: 'Wie oft Tallylight nachsieht, auch wenn es geschlossen ist.',
      value: '{{value}} Min.',
    },
  },
  denied: {
    title: 'Benachrichtigungen sind blockiert',
    body: 'Dieses Gerät erlaubt Tallylight keine Benachrichtigungen, deshalb werden deine Kanäle nicht mehr geprüft.',
    openSettings: 'Geräteeinstellungen öffnen',
    openSettingsHint: 'Erlaube dort Benachrichtigungen und komm zurück.',
  },
}
