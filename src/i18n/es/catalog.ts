import type { Messages } from '../en'

export const catalog: Messages['catalog'] = {
  kinds: { live: 'En directo', vod: 'Vídeo', clip: 'Clip', game: 'Juego', channel: 'Canal' },
  periods: { day: 'Hoy', week: 'Esta semana', month: 'Este mes', all: 'Siempre' },
  goTo: 'Ir a {{name}}',
  follow: 'Seguir a {{name}}',
  unfollow: 'Dejar de seguir a {{name}}',
  featured: {
    streams: 'Directos destacados',
    clips: 'Clips de la semana',
    games: 'Juegos populares',
    empty: {
      title: 'No hay nada destacado ahora',
      body: 'A lo largo del día aparecen aquí nuevos directos y clips.',
    },
  },
  noGames: {
    title: 'No hay juegos que mostrar',
    body: 'Un juego aparece aquí cuando alguien lo emite.',
  },
  game: {
    watchTop: 'Ver los {{streamCount}} más vistos',
    streams: 'Directos',
    streamOrder: 'Más espectadores primero',
    clips: 'Mejores clips',
    noStreams: 'Nadie lo está emitiendo ahora.',
    noStreamsInLanguages: 'Nadie lo está emitiendo ahora en tus idiomas.',
    noClips: 'No hay clips de este periodo.',
    hiddenTitle: 'Este juego está oculto',
    notFound: { title: 'No encontramos este juego', body: 'Puede que Twitch lo haya retirado.' },
  },
  channel: {
    watchLive: 'Ver en directo',
    watchLatest: 'Ver la última emisión',
    followers_one: '{{value}} seguidor',
    followers_other: '{{value}} seguidores',
    lastLive: 'Última emisión: {{age}}',
    broadcasts: 'Emisiones anteriores',
    highlights: 'Momentos destacados',
    clips: 'Clips',
    empty: {
      title: 'Aún no hay nada que ver',
      body: '{{name}} no está en directo y no tiene emisiones anteriores, momentos destacados ni clips.',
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
    title: 'Has ocultado {{name}}',
    body: 'Sus directos y clips no saldrán en tus listas ni búsquedas hasta que vuelvas a mostrarlo.',
    note: 'Cada usuario tiene su propia lista. El historial sigue mostrando lo que has visto.',
    empty: {
      title: 'No hay nada oculto',
      body: 'Para quitar un canal o un juego de tus listas, mantén OK en su tarjeta o elige Ocultar en su página.',
    },
    undoHint: 'Puedes volver a mostrarlo en Ajustes.',
  },
}
