import { tagPage, type ChannelItem, type Page, type VideoItem } from '@/lib/catalogItem'
import type { ChannelPage, FollowIds, FollowsPage, VideoPage } from './schema.gen'
import { sendAccountRequest } from './session'

export type FollowSetName = keyof FollowIds

const SET_PATHS: Record<FollowSetName, string> = {
  channelIds: '/follows/channels',
  gameIds: '/follows/games',
  mutedChannelIds: '/notifications/mutes',
}

export function fetchFollows(accountId: string): Promise<FollowsPage> {
  return sendAccountRequest(accountId, '/follows')
}

export function fetchFollowIds(accountId: string): Promise<FollowIds> {
  return sendAccountRequest(accountId, '/follows/ids')
}

export async function fetchFollowedChannels(
  accountId: string,
  cursor?: string,
): Promise<Page<ChannelItem>> {
  const config = { params: { cursor } }
  return tagPage(
    'channel',
    await sendAccountRequest<ChannelPage>(accountId, '/follows/channels', config),
  )
}

export async function fetchFollowedVideos(
  accountId: string,
  cursor?: string,
): Promise<Page<VideoItem>> {
  const config = { params: { cursor } }
  return tagPage('vod', await sendAccountRequest<VideoPage>(accountId, '/follows/videos', config))
}

/** Adds `id` to one of the account's sets of follows or mutes, or removes it. */
export function saveMembership(
  accountId: string,
  setName: FollowSetName,
  id: string,
  isMember: boolean,
): Promise<void> {
  const path = `${SET_PATHS[setName]}/${encodeURIComponent(id)}`
  return sendAccountRequest(accountId, path, { method: isMember ? 'PUT' : 'DELETE' })
}
