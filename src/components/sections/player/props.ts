import type { SlotPlayback } from '@/playback/syncPlaybacks'
import type { Player } from '@/stores/playerStore'

export type PlayerSectionProps = {
  player: Player
  /** The audible slot, on which the controls act. */
  focused: SlotPlayback
}
