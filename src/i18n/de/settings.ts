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
}
