import type { Messages } from '../en'

export const catalog: Messages['catalog'] = {
  kinds: { live: 'En vivo', vod: 'Video', clip: 'Clip', game: 'Juego', channel: 'Canal' },
  periods: { day: 'Hoy', week: 'Esta semana', month: 'Este mes', all: 'Siempre' },
  goTo: 'Ir a {{name}}',
  follow: 'Seguir a {{name}}',
  unfollow: 'Dejar de seguir a {{name}}',
  featured: {
    streams: 'Transmisiones destacadas',
    clips: 'Clips de la semana',
    games: 'Juegos populares',
    empty: {
      title: 'No hay nada destacado ahora',
      body: 'A lo largo del día aparecen aquí nuevas transmisiones, clips y juegos.',
    },
  },
  noGames: {
    title: 'No hay juegos que mostrar',
    body: 'Un juego aparece aquí cuando alguien lo transmite.',
  },
  game: {
    watchTop: 'Ver los {{streamCount}} más vistos',
    streams: 'Transmisiones en vivo',
    streamOrder: 'Más espectadores primero',
    clips: 'Mejores clips',
    noStreams: 'Nadie lo está transmitiendo ahora.',
    noStreamsInLanguages: 'Nadie lo está transmitiendo ahora en tus idiomas.',
    noClips: 'No hay clips de este periodo.',
    hiddenTitle: 'Este juego está oculto',
    notFound: { title: 'No encontramos este juego', body: 'Puede que Twitch lo haya retirado.' },
  },
  channel: {
    watchLive: 'Ver en vivo',
    watchLatest: 'Ver la última transmisión',
    followers_one: '{{value}} seguidor',
    followers_other: '{{value}} seguidores',
    lastLive: 'Última transmisión: {{age}}',
    broadcasts: 'Transmisiones anteriores',
    highlights: 'Momentos destacados',
    clips: 'Clips',
    empty: {
      title: 'Aún no hay nada que ver',
      body: '{{name}} no está en vivo y no tiene transmisiones anteriores, momentos destacados ni clips.',
    },
    hiddenTitle: 'Este canal está oculto',
    notFound: {
      title: 'No encontramos este canal',
      body: 'Puede que lo hayan cerrado o suspendido.',
    },
  },
  hidden: {
    hide: 'Ocultar',
    hideNamed: 'Ocultar {{name}}',
    show: 'Volver a mostrar',
    title: 'Se ocultó {{name}}',
    body: 'Sus transmisiones y clips no saldrán en tus listas ni búsquedas hasta que vuelvas a mostrarlo.',
    note: 'Cada usuario tiene su propia lista. El historial sigue mostrando lo que has visto.',
    empty: {
      title: 'No hay nada oculto',
      body: 'Para quitar un canal o un juego de tus listas, mantén OK en su tarjeta o elige Ocultar en su página.',
    },
    undoHint: 'Puedes volver a mostrarlo en Ajustes.',
  },
}
