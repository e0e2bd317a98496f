import { accounts } from './accounts'
import { catalog } from './catalog'
import { chat } from './chat'
import { common } from './common'
import { history } from './history'
import { player } from './player'
import { search } from './search'
import { settings } from './settings'

export const es = { accounts, catalog, chat, common, history, player, search, settings }
