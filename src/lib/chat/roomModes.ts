import type { ChatRoomState } from '@/api/schema.gen'

const ROOM_MODES = ['emoteOnly', 'subscribersOnly', 'followersOnly', 'slow', 'unique'] as const

type RoomMode = (typeof ROOM_MODES)[number]

/** Returns the modes that are on, the most restrictive first. */
export function listRoomModes(state: ChatRoomState): RoomMode[] {
  const isOn: Record<RoomMode, boolean> = {
    emoteOnly: state.isEmoteOnly,
    subscribersOnly: state.isSubscribersOnly,
    followersOnly: state.followersOnlyMinutes !== null,
    slow: state.slowModeSec > 0,
    unique: state.isUniqueOnly,
  }
  return ROOM_MODES.filter((mode) => isOn[mode])
}
