import type { Messages } from '../en'

export const accounts: Messages['accounts'] = {
  signedInAs: 'Angemeldet als {{name}}',
  default: 'Standard',
  add: 'Konto hinzufügen',
  switchUser: 'Nutzer wechseln',
  select: { title: 'Wer schaut zu?', guest: 'Ohne Konto fortfahren' },
  signIn: {
    title: 'Twitch-Konto hinzufügen',
    openStep: 'Scanne den QR-Code mit dem Handy oder öffne',
    enterStep: 'Melde dich an und gib den Code ein.',
    waitStep: 'Hier geht es dann von selbst weiter.',
    code: 'Dein Code',
    expiresIn: 'Läuft ab in {{time}}',
    retrying: 'Noch keine Antwort. Wir versuchen es weiter …',
    newCode: 'Neuen Code holen',
    expired: { title: 'Der Code ist abgelaufen', body: 'Hol dir einen neuen, um fortzufahren.' },
    declined: {
      title: 'Anmeldung abgelehnt',
      body: 'Es wurde nichts hinzugefügt. Versuch es mit einem neuen Code.',
    },
  },
  expired: {
    title: 'Anmeldung abgelaufen',
    body: 'Füge {{name}} erneut hinzu, um Gefolgtes, Chat und Benachrichtigungen zurückzubekommen. Verlauf und Einstellungen bleiben erhalten.',
    signInAgain: 'Neu anmelden',
    later: 'Später',
  },
  settings: {
    accountsHeading: 'Konten auf diesem Gerät',
    startOnSelect: 'Mit Nutzerauswahl starten',
    startOnSelectHint: 'Fragt bei jedem Start, wer zuschaut.',
    addHint: 'Alle haben eigene Kanäle, Verläufe und Einstellungen.',
    active: 'Schaut gerade',
    signedIn: 'Angemeldet',
    setDefault: 'Als Standard nutzen',
    setDefaultHint: 'Tallylight startet mit diesem Konto.',
    signInAgainHint: 'Verlauf und Einstellungen bleiben erhalten.',
  },
  remove: {
    action: 'Entfernen',
    hint: 'Nur auf diesem Gerät abmelden.',
    title: '{{name}} entfernen?',
    body: 'Das Konto wird hier abgemeldet, Verlauf und Einstellungen werden von diesem Gerät gelöscht. Gefolgtes und andere Geräte bleiben unverändert.',
  },
  deleteData: {
    action: 'Meine Daten löschen',
    hint: 'Gespeichertes löschen und überall abmelden.',
    title: 'Daten von {{name}} löschen?',
    body: 'Gelöscht werden Gefolgtes und Benachrichtigungen in Tallylight sowie Verlauf und Einstellungen auf diesem Gerät. Alle Geräte werden abgemeldet und Tallylight verliert den Zugriff auf Twitch. Das Twitch-Konto bleibt bestehen. Das lässt sich nicht rückgängig machen.',
    pending: 'Wird gelöscht …',
    failed: 'Das hat nicht geklappt. Prüfe die Verbindung und versuch es noch einmal.',
    needsSignIn:
      'Die Anmeldung ist abgelaufen. Melde dich zuerst neu an, damit wir wissen, dass du es bist.',
    done: 'Deine Daten wurden gelöscht',
  },
}
