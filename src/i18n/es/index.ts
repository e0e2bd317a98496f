import { accounts } from './accounts'
import { catalog } from './catalog'
import { chat } from './chat'
import { common } from './common'
import { follows } from './follows'
import { help } from './help'
import { history } from './history'
import { notifications } from './notifications'
import { keyboard } from './keyboard'
import { player } from './player'
import { search } from './search'
import { settings } from './settings'

export const es = {
  accounts,
  catalog,
  chat,
  common,
  follows,
  help,
  history,
  keyboard,
  notifications,
  player,
  search,
  settings,
}
