import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { MediaItem } from '@/lib/catalogItem'

export type HomeTab =
  'live' | 'featured' | 'games' | 'following' | 'history' | 'search' | 'settings'

export type RouteParams = {
  Home: { tab: HomeTab }
  Channel: { channelId: string }
  Game: { gameId: string }
  /** More than one item opens the multistream grid. */
  Player: { items: MediaItem[]; startPositionSec?: number }
  UserSelect: undefined
  AddAccount: undefined
}

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>
