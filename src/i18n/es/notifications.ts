import type { Messages } from '../en'

export const notifications: Messages['notifications'] = {
  live: '{{name}} está en directo: {{title}}',
  liveUntitled: '{{name}} está en directo',
  game: '{{name}} ahora juega a {{game}}',
  title: '{{name}} ha cambiado el título',
  justNow: 'ahora mismo',
  whileAway: 'mientras no estabas',
  summary: {
    live: '{{value}} canales empezaron mientras no estabas',
    mixed: 'Novedades de {{value}} canales mientras no estabas',
    namesAndMore: '{{names}} y {{value}} más',
  },
  channelName: 'Canales que sigues',
  settings: {
    notifyLive: {
      label: 'Empieza un directo',
      hint: 'Cuando un canal que sigues empieza a emitir.',
    },
    notifyGame: { label: 'Cambia de juego', hint: 'Cuando un canal en directo pasa a otro juego.' },
    notifyTitle: {
      label: 'Cambia el título',
      hint: 'Cuando un canal en directo cambia el nombre de su emisión.',
    },
    note: 'Para silenciar un solo canal, usa la campana de su página.',
    interval: {
      label: 'Comprobar cada',
      hint: 'Tallylight lo comprueba incluso con la app cerrada.',
      value: '{{value}} min',
    },
  },
  denied: {
    title: 'Las notificaciones están bloqueadas',
    body: 'Este dispositivo no deja que Tallylight te avise, así que ha dejado de comprobar tus canales.',
    openSettings: 'Abrir ajustes del dispositivo',
    openSettingsHint: 'Permite allí las notificaciones y vuelve.',
  },
}
