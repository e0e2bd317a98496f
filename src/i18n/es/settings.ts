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
}
