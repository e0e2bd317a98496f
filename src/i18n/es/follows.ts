import type { Messages } from '../en'

export const follows: Messages['follows'] = {
  follow: 'Seguir',
  following: 'Siguiendo',
  notificationsOn: 'Notificaciones activadas',
  notificationsOff: 'Notificaciones desactivadas',
  liveCount: '{{value}} en directo',
  rows: {
    live: 'Canales en directo',
    games: 'Tus juegos',
    archive: 'Emisiones recientes',
    highlight: 'Momentos destacados recientes',
    channels: 'Todos tus canales',
  },
  empty: {
    title: 'Ningún canal que sigues está en directo',
    notifyBody: 'Te avisaremos cuando empiece alguno.',
    body: 'Los canales que sigues aparecen aquí cuando están en directo.',
    browse: 'Explorar directos',
  },
  notice: {
    title: 'Guardado en Tallylight',
    channelBody:
      'Twitch no deja que otras apps cambien tus seguidos, así que esto solo vale en Tallylight. Escanea el código para hacer lo mismo con {{name}} en Twitch.',
    gameBody:
      'Twitch no deja que otras apps cambien tus seguidos, así que tu elección para {{name}} solo vale en Tallylight.',
    confirm: 'Entendido',
  },
  failure: {
    follow: 'No se ha podido seguir a {{name}}',
    unfollow: 'No se ha podido dejar de seguir a {{name}}',
    notifications: 'No se han podido cambiar las notificaciones de {{name}}',
    tryAgain: 'Inténtalo de nuevo en un momento.',
    limitReached: 'La lista está llena. Quita algo primero.',
  },
}
