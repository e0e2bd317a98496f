import type { Messages } from '../en'

export const keyboard: Messages['keyboard'] = {
  title: 'Teclado',
  fields: {
    search: { label: 'Texto de búsqueda', placeholder: 'Canal o juego' },
    chat: { label: 'Mensaje', placeholder: 'Di algo' },
  },
  keys: {
    space: 'Espacio',
    delete: 'Borrar',
    clear: 'Vaciar',
    shift: 'Mayúscula',
    capsLock: 'Bloquear mayúsculas',
    lowercase: 'Minúsculas',
    letters: 'Letras',
    symbols: 'Números y símbolos',
    accents: 'Acentos y más símbolos',
  },
  system: {
    open: 'Voz o teclado de la TV',
    openShort: 'Voz',
    tooLong: 'Es demasiado largo. Caben {{maxLength}} caracteres.',
  },
  phone: {
    open: 'Escribir con el móvil',
    openShort: 'Móvil',
    replace: 'Obtener otro código',
    ready: {
      title: 'Escanéalo con el móvil',
      body: 'Lo que escribas allí aparece en esta TV. No hay que instalar nada, y el código sirve para un móvil hasta que salgas de esta pantalla.',
    },
    connected: {
      title: 'Móvil conectado',
      body: 'Puede escribir aquí hasta que salgas de esta pantalla. Para desconectarlo o usar otro móvil, obtén otro código.',
    },
    unavailable: {
      title: 'Sin conexión',
      body: 'Tallylight no responde. Aparecerá un código nuevo en cuanto vuelva la conexión.',
    },
  },
}
