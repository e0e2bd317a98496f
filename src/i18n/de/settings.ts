import type { Messages } from '../en'

export const settings: Messages['settings'] = {
  sections: {
    users: 'Nutzer',
    player: 'Player',
    chat: 'Chat und Emotes',
    notifications: 'Benachrichtigungen',
    language: 'Sprache',
    hidden: 'Ausgeblendet',
    storage: 'Speicher',
    help: 'Hilfe',
    about: 'Info',
  },
  percent: '{{value}} %',
  quality: {
    label: 'Qualität',
    description: 'So starten Streams. Auto richtet sich nach deiner Verbindung.',
    auto: 'Auto',
  },
  lowLatency: {
    label: 'Geringe Latenz',
    description: 'Näher am Live-Geschehen. Braucht eine stabile Verbindung.',
  },
  mode: { label: 'Standardmodus', description: 'In dieser Ansicht öffnet sich ein Stream.' },
  modes: {
    single: 'Vollbild',
    chatSide: 'Chat daneben',
    pip: 'Bild-in-Bild',
    multi: 'Multistream',
  },
  previews: {
    label: 'Vorschau auf der Startseite',
    description: 'Spielt den markierten Stream beim Stöbern ohne Ton ab.',
  },
  pipCorner: { label: 'Ecke', description: 'Hier sitzt der kleine Stream.' },
  corners: {
    topLeft: 'Oben links',
    topRight: 'Oben rechts',
    bottomLeft: 'Unten links',
    bottomRight: 'Unten rechts',
  },
  pipSize: { label: 'Größe', description: 'So viel der Breite nimmt der kleine Stream ein.' },
  appLanguage: {
    label: 'Sprache der App',
    description: 'Menüs, Datum und Zahlen, für alle an diesem Gerät.',
    device: 'Wie das Gerät',
  },
  streamLanguages: {
    title: 'Sprachen der Streams',
    all: 'Alle Sprachen',
    description: 'Oder wähle eine oder mehrere. Gefolgte Kanäle siehst du immer.',
  },
  storage: {
    title: 'Belegter Speicher',
    images: { label: 'Bilder', description: 'Cover, Profilbilder und Emotes.' },
    data: { label: 'Daten', description: 'Einstellungen, Verlauf und gespeicherte Listen.' },
    usage: '{{used}} von {{budget}}',
    measuring: 'Wird berechnet …',
    unknown: 'Nicht messbar',
    clean: {
      label: 'Jetzt aufräumen',
      description: 'Entfernt alte Emote-Listen und alles über dem Limit.',
    },
    cleaning: 'Räumt auf …',
    freed: '{{size}} freigegeben',
    nothingToClean: 'Nichts aufzuräumen',
    cleanFailed: 'Hat nicht geklappt',
    note: 'Tallylight räumt auch beim Start und einmal täglich auf, Ältestes zuerst. Deine Konten, Einstellungen und dein Verlauf werden nie entfernt.',
  },
  update: {
    label: 'Update',
    available: 'Version {{version}} ist verfügbar',
    installed: 'Du hast Version {{version}}.',
    howTo: 'So aktualisierst du',
    later: 'Später',
    scanCode:
      'Scanne den Code mit dem Handy oder öffne diese Adresse, um die neue Version zu laden.',
    openStore: 'Lade die neue Version im Store oder auf der Website, von der du Tallylight hast.',
    keepsData: 'Konten, Einstellungen und Verlauf bleiben erhalten.',
  },
  about: {
    version: 'Version {{version}}',
    summary:
      'Twitch-Streams, Videos und Chat, gemacht für Fernseher und Fernbedienung. Tallylight ist eine unabhängige App und steht in keiner Verbindung zu Twitch.',
    check: {
      label: 'Nach Updates suchen',
      description: 'Tallylight sucht auch einmal täglich von selbst.',
    },
    checking: 'Sucht …',
    upToDate: 'Alles aktuell',
    checkFailed: 'Versuch es später',
    trademarks:
      '7TV, FrankerFaceZ und BetterTTV gehören ihren Inhabern. Twitch ist eine Marke von Twitch Interactive, Inc.',
  },
}
