import type { Messages } from '../en'

export const help: Messages['help'] = {
  topics: { remote: 'Mando', readouts: 'Indicadores', setup: 'Primeros pasos' },
  keys: {
    ok: 'OK',
    holdOk: 'Mantén OK',
    leftRight: 'Izq., Der.',
    up: 'Arriba',
    down: 'Abajo',
    back: 'Atrás',
    media: 'Multimedia',
  },
  modes: {
    browsing: {
      title: 'Al explorar',
      ok: 'Abre lo resaltado, o empieza y termina de cambiar un ajuste',
      holdOk: 'Más opciones para la tarjeta resaltada',
      leftRight: 'Recorre una fila. El menú está a la izquierda',
      up: 'Va a la fila de arriba',
      down: 'Va a la fila de abajo',
      back: 'Vuelve un paso. Desde el menú, sale de la app',
      media: 'Solo se usan mientras ves algo',
    },
    single: {
      title: 'Un directo',
      ok: 'Muestra u oculta los controles',
      holdOk: 'Más: leer el chat, opciones del chat, temporizador',
      leftRight: 'En un vídeo, salta 10 segundos. Mantén para ir más rápido',
      up: 'Elige otro directo sin parar este',
      down: 'Muestra los controles, empezando en Pausa',
      back: 'Sale del reproductor',
      media: 'Pausa, salta por un vídeo o vuelve al directo',
    },
    pip: {
      title: 'Imagen en imagen',
      ok: 'Muestra u oculta los controles',
      holdOk: 'Más: intercambiar, cambiar o cerrar el pequeño',
      leftRight: 'Intercambia el directo principal y el pequeño',
      up: 'Elige otro directo sin parar este',
      down: 'Muestra los controles, empezando en Pausa',
      back: 'Cierra el directo pequeño',
      media: 'Pausa, salta por un vídeo o vuelve al directo',
    },
    multi: {
      title: 'Multistream',
      ok: 'Muestra los controles. En un hueco, añade un directo',
      holdOk: 'Más: cambiar, quitar o ver a pantalla completa',
      leftRight: 'Pasa de un directo a otro. El sonido te sigue',
      up: 'Pasa al directo de arriba',
      down: 'Pasa al directo de abajo',
      back: 'Sale del reproductor, tras preguntar',
      media: 'Pausa, salta por un vídeo o vuelve al directo',
    },
  },
  readouts: {
    latency: 'Cuánto vas por detrás de lo más reciente en Twitch.',
    broadcasterLatency: 'El retraso total desde el streamer hasta tu pantalla.',
    resolution: 'El tamaño de la imagen que se reproduce, en píxeles.',
    bitrate: 'Cuántos datos necesita esta calidad cada segundo.',
    droppedFrames:
      'Fotogramas que este dispositivo se ha saltado. Si no paran de subir, baja la calidad.',
    buffer: 'Segundos de vídeo ya cargados: unos 6 en directo, o 2 con baja latencia.',
    network:
      'Buena: más de 4 s de búfer. Regular: de 1 a 4 s. Mala: menos de 1 s, o un corte en los últimos 30 s. La baja latencia usa poco búfer a propósito, así que marca Regular.',
  },
  missingReadout:
    'Un guion indica que el valor no está disponible para este vídeo o en este dispositivo.',
  setup: {
    signIn: {
      label: 'Inicia sesión para ver a quién sigues',
      description:
        'Abre Usuarios en el menú, elige Añadir cuenta y escanea el código con el móvil.',
    },
    household: {
      label: 'Comparte la tele',
      description: 'Añade una cuenta por persona. Cada una tiene sus canales, historial y ajustes.',
    },
    chat: {
      label: 'Coloca el chat a tu gusto',
      description: 'Mientras ves algo, pulsa OK y abre Modo para elegir lado, ancho y opacidad.',
    },
    multistream: {
      label: 'Mira hasta cuatro directos',
      description: 'Abre Modo, elige Multistream y pulsa OK en un hueco.',
    },
    notifications: {
      label: 'Entérate cuando empiece un directo',
      description: 'Con la sesión iniciada, elige tus avisos en Notificaciones.',
    },
    stutter: {
      label: 'Si el vídeo va a tirones',
      description: 'Desactiva Baja latencia o elige una calidad menor en Reproductor.',
    },
  },
}
