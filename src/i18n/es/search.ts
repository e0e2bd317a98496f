import type { Messages } from '../en'

export const search: Messages['search'] = {
  categories: { streams: 'Directos', channels: 'Canales', games: 'Juegos' },
  showCategory: { streams: 'Ver directos', channels: 'Ver canales', games: 'Ver juegos' },
  prompt: {
    title: 'Encuentra algo que ver',
    body: 'Escribe al menos dos letras de un canal o un juego.',
  },
  recent: { title: 'Búsquedas recientes', clear: 'Borrar búsquedas recientes' },
  noMatches: {
    title: 'Sin resultados',
    body: 'Revisa la ortografía o prueba con menos letras.',
    streams: 'Ahora no hay ningún directo con ese nombre.',
    channels: 'No hay ningún canal con ese nombre.',
    games: 'No hay ningún juego con ese nombre.',
  },
}
