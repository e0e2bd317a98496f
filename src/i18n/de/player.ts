import type { Messages } from '../en'

export const player: Messages['player'] = {}
