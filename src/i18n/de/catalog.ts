import type { Messages } from '../en'

export const catalog: Messages['catalog'] = {}
