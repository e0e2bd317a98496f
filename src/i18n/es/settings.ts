import type { Messages } from '../en'

export const settings: Messages['settings'] = {
  sections: {
    users: 'Usuarios',
    player: 'Reproductor',
    chat: 'Chat y emotes',
    notifications: 'Notificaciones',
    language: 'Idioma',
    hidden: 'Ocultos',
    storage: 'Almacenamiento',
    help: 'Ayuda',
    about: 'Acerca de',
  },
  percent: '{{value}} %',
  quality: {
    label: 'Calidad',
    description: 'La calidad inicial. Auto se adapta a tu conexión.',
    auto: 'Auto',
  },
  lowLatency: {
    label: 'Baja latencia',
    description: 'Más cerca del directo. Necesita una conexión estable.',
  },
  mode: { label: 'Modo inicial', description: 'La vista con la que se abre un directo.' },
  modes: {
    single: 'Pantalla completa',
    chatSide: 'Chat al lado',
    pip: 'Imagen en imagen',
    multi: 'Multistream',
  },
  previews: {
    label: 'Vistas previas en el inicio',
    description: 'Reproduce sin sonido el directo resaltado mientras exploras.',
  },
  pipCorner: { label: 'Esquina', description: 'Dónde se coloca el directo pequeño.' },
  corners: {
    topLeft: 'Arriba izq.',
    topRight: 'Arriba der.',
    bottomLeft: 'Abajo izq.',
    bottomRight: 'Abajo der.',
  },
  pipSize: { label: 'Tamaño', description: 'Cuánto ancho ocupa el directo pequeño.' },
  appLanguage: {
    label: 'Idioma de la app',
    description: 'Menús, fechas y números, para todos en este dispositivo.',
    device: 'Del dispositivo',
  },
  streamLanguages: {
    title: 'Idiomas de los directos',
    all: 'Todos los idiomas',
    description: 'O elige uno o varios. Los canales que sigues aparecen siempre.',
  },
  storage: {
    title: 'Espacio usado',
    images: { label: 'Imágenes', description: 'Carátulas, fotos de perfil y emotes.' },
    data: { label: 'Datos', description: 'Ajustes, historial y listas guardadas.' },
    usage: '{{used}} de {{budget}}',
    measuring: 'Calculando…',
    unknown: 'Sin calcular',
    clean: {
      label: 'Limpiar ahora',
      description: 'Borra emotes antiguos y lo que supere los límites.',
    },
    cleaning: 'Limpiando…',
    freed: '{{size}} liberados',
    nothingToClean: 'Nada que limpiar',
    cleanFailed: 'No se ha completado',
    note: 'Tallylight también limpia al abrirse y una vez al día, empezando por lo más antiguo. Tus cuentas, ajustes e historial nunca se borran.',
  },
  update: {
    label: 'Actualización',
    available: 'Versión {{version}} disponible',
    installed: 'Tienes la versión {{version}}.',
    howTo: 'Cómo actualizar',
    later: 'Más tarde',
    scanCode:
      'Escanea el código con el móvil o abre esta dirección para conseguir la nueva versión.',
    openStore: 'Consigue la nueva versión en la tienda o la web donde obtuviste Tallylight.',
    keepsData: 'Al actualizar conservas tus cuentas, ajustes e historial.',
  },
  about: {
    version: 'Versión {{version}}',
    summary:
      'Directos, vídeos y chat de Twitch, pensados para tu tele y su mando. Tallylight es una app independiente. No está afiliada a Twitch.',
    check: {
      label: 'Buscar actualizaciones',
      description: 'Tallylight también las busca una vez al día.',
    },
    checking: 'Buscando…',
    upToDate: 'Todo al día',
    checkFailed: 'Prueba más tarde',
    trademarks:
      '7TV, FrankerFaceZ y BetterTTV pertenecen a sus propietarios. Twitch es una marca de Twitch Interactive, Inc.',
  },
}
