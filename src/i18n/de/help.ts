import type { Messages } from '../en'

export const help: Messages['help'] = {
  topics: { remote: 'Fernbedienung', readouts: 'Anzeigen im Player', setup: 'Erste Schritte' },
  keys: {
    ok: 'OK',
    holdOk: 'OK halten',
    leftRight: 'Links, Rechts',
    up: 'Oben',
    down: 'Unten',
    back: 'Zurück',
    media: 'Medientasten',
  },
  modes: {
    browsing: {
      title: 'Stöbern',
      ok: 'Markiertes öffnen oder eine Einstellung bearbeiten und bestätigen',
      holdOk: 'Mehr Optionen für die markierte Karte',
      leftRight: 'Durch eine Reihe gehen. Ganz links ist das Menü',
      up: 'Zur Reihe darüber',
      down: 'Zur Reihe darunter',
      back: 'Einen Schritt zurück. Im Menü: App verlassen',
      media: 'Nur beim Zuschauen belegt',
    },
    single: {
      title: 'Ein Stream',
      ok: 'Steuerung ein- oder ausblenden',
      holdOk: 'Mehr: Chat lesen, Chat-Optionen, Sleeptimer',
      leftRight: 'Im Video 10 Sekunden springen. Halten spult schneller',
      up: 'Anderen Stream wählen, während dieser läuft',
      down: 'Steuerung öffnen, direkt bei Pause',
      back: 'Player verlassen',
      media: 'Pausieren, im Video spulen oder zu Live springen',
    },
    pip: {
      title: 'Bild-in-Bild',
      ok: 'Steuerung ein- oder ausblenden',
      holdOk: 'Mehr: kleinen Stream tauschen, ersetzen oder schließen',
      leftRight: 'Großen und kleinen Stream tauschen',
      up: 'Anderen Stream wählen, während dieser läuft',
      down: 'Steuerung öffnen, direkt bei Pause',
      back: 'Kleinen Stream schließen',
      media: 'Pausieren, im Video spulen oder zu Live springen',
    },
    multi: {
      title: 'Multistream',
      ok: 'Steuerung öffnen. Auf leerem Feld: Stream hinzufügen',
      holdOk: 'Mehr: ersetzen, entfernen oder Vollbild',
      leftRight: 'Zwischen Streams wechseln. Der Ton folgt',
      up: 'Zum Stream darüber',
      down: 'Zum Stream darunter',
      back: 'Player nach Rückfrage verlassen',
      media: 'Pausieren, im Video spulen oder zu Live springen',
    },
  },
  readouts: {
    latency: 'So weit liegst du hinter dem neuesten Bild bei Twitch.',
    broadcasterLatency: 'Die gesamte Verzögerung vom Streamer bis zu deinem Bildschirm.',
    resolution: 'Die Größe des laufenden Bildes in Pixeln.',
    bitrate: 'So viele Daten braucht diese Qualität pro Sekunde.',
    droppedFrames:
      'Bilder, die dieses Gerät ausgelassen hat. Steigt die Zahl ständig, senke die Qualität.',
    buffer: 'Sekunden, die schon geladen sind: live etwa 6, mit geringer Latenz 2.',
    network:
      'Gut: über 4 s Puffer. Mittel: 1 bis 4 s. Schlecht: unter 1 s oder ein Stocken in den letzten 30 s. Geringe Latenz hält den Puffer bewusst klein und zeigt daher Mittel.',
  },
  missingReadout:
    'Ein Strich heißt, dass es den Wert für dieses Video oder auf diesem Gerät nicht gibt.',
  setup: {
    signIn: {
      label: 'Anmelden und gefolgte Kanäle sehen',
      description: 'Öffne „Nutzer“, wähle „Konto hinzufügen“ und scanne den Code mit dem Handy.',
    },
    household: {
      label: 'Den Fernseher teilen',
      description:
        'Füge pro Person ein Konto hinzu. Kanäle, Verlauf und Einstellungen bleiben getrennt.',
    },
    chat: {
      label: 'Den Chat platzieren',
      description:
        'Drücke beim Zuschauen OK und stelle unter „Modus“ Seite, Breite und Deckkraft ein.',
    },
    multistream: {
      label: 'Bis zu vier Streams sehen',
      description: 'Öffne „Modus“, wähle „Multistream“ und drücke OK auf einem leeren Feld.',
    },
    notifications: {
      label: 'Erfahren, wer live geht',
      description:
        'Nach der Anmeldung wählst du unter „Benachrichtigungen“, was du erfahren willst.',
    },
    stutter: {
      label: 'Wenn das Video ruckelt',
      description:
        'Schalte unter „Player“ die geringe Latenz aus oder wähle eine niedrigere Qualität.',
    },
  },
}
