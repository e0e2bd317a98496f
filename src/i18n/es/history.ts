import type { Messages } from '../en'

export const history: Messages['history'] = {
  tabs: { live: 'Directos', vod: 'Vídeos', clip: 'Clips' },
  continueWatching: 'Seguir viendo',
  position: '{{position}} de {{duration}}',
  livePosition: 'Lo dejaste en {{position}}',
  watched: 'Visto',
  opening: 'Abriendo…',
  delete: 'Borrar',
  deleteEntry: 'Borrar {{title}}',
  deleteAll: 'Borrar todo',
  entryDialogBody: '¿Borrarlo de tu historial? También se olvidará dónde lo dejaste.',
  deleteAllDialog: {
    title: '¿Borrar todo tu historial?',
    body: 'Se vaciarán Directos, Vídeos y Clips, y se olvidará dónde lo dejaste. No se puede deshacer.',
  },
  empty: {
    live: {
      title: 'Aún no has visto directos',
      body: 'Un directo aparece aquí cuando lo has visto durante 30 segundos.',
    },
    vod: {
      title: 'Aún no has visto vídeos',
      body: 'Mira una emisión anterior o un momento destacado durante 30 segundos y podrás retomarlo aquí.',
    },
    clip: {
      title: 'Aún no has visto clips',
      body: 'Los clips aparecen aquí cuando los has visto.',
    },
    action: 'Buscar algo que ver',
  },
}
