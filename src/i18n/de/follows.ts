import type { Messages } from '../en'

export const follows: Messages['follows'] = {
  follow: 'Folgen',
  following: 'Gefolgt',
  notificationsOn: 'Benachrichtigungen an',
  notificationsOff: 'Benachrichtigungen aus',
  liveCount: '{{value}} live',
  rows: {
    live: 'Live-Kanäle',
    games: 'Deine Spiele',
    archive: 'Letzte Übertragungen',
    highlight: 'Neue Highlights',
    channels: 'Alle deine Kanäle',
  },
  empty: {
    title: 'Keiner deiner Kanäle ist live',
    notifyBody: 'Wir sagen Bescheid, sobald einer loslegt.',
    body: 'Kanäle, denen du folgst, erscheinen hier, wenn sie live sind.',
    browse: 'Livestreams entdecken',
  },
  notice: {
    title: 'In Tallylight gespeichert',
    channelBody:
      'Twitch lässt andere Apps nicht ändern, wem du folgst, deshalb gilt das nur in Tallylight. Scanne den Code, um es für {{name}} auch auf Twitch zu ändern.',
    gameBody:
      'Twitch lässt andere Apps nicht ändern, wem du folgst, deshalb gilt deine Wahl für {{name}} nur in Tallylight.',
    confirm: 'Verstanden',
  },
  failure: {
    follow: 'Du folgst {{name}} noch nicht',
    unfollow: 'Du folgst {{name}} noch immer',
    notifications: 'Benachrichtigungen für {{name}} wurden nicht geändert',
    tryAgain: 'Versuch es gleich noch einmal.',
    limitReached: 'Die Liste ist voll. Entferne zuerst etwas daraus.',
  },
}
