import type { UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'
import { fetchGameClips, fetchGameDetail } from '@/api/catalog'
import type { ClipPeriod, GameDetail } from '@/api/schema.gen'
import { fetchGameStreams } from '@/api/streams'
import {
  tagPage,
  type ClipItem,
  type GameItem,
  type LiveItem,
  type Page,
  type PagedList,
} from '@/lib/catalogItem'
import { useSettings } from '@/stores/settingsStore'
import { useMultipartQuery } from './useMultipartQuery'
import { useScreenQuery } from './useScreenQuery'

/** The period of the clips that arrive with the game. */
export const OVERVIEW_CLIP_PERIOD: ClipPeriod = 'week'

/** A row that failed to load is null. */
export type GameOverview = {
  game: GameItem
  streams: PagedList<LiveItem> | null
  clips: PagedList<ClipItem> | null
}

function createClipList(
  gameId: string,
  period: ClipPeriod,
  firstPage: Page<ClipItem>,
): PagedList<ClipItem> {
  return {
    key: ['gameClips', gameId, period],
    firstPage,
    fetchPage: (cursor) => fetchGameClips(gameId, period, cursor),
  }
}

function createOverview({ game, streams, clips }: GameDetail, languages: string[]): GameOverview {
  return {
    game: { ...game, kind: 'game' },
    streams: streams && {
      key: ['game', game.id, languages],
      firstPage: tagPage('live', streams),
      fetchPage: (cursor) => fetchGameStreams(game.id, languages, cursor),
    },
    clips: clips && createClipList(game.id, OVERVIEW_CLIP_PERIOD, tagPage('clip', clips)),
  }
}

export function useGameOverview(gameId: string): UseQueryResult<GameOverview> {
  const languages = useSettings((settings) => settings.streamLanguages)
  return useMultipartQuery({
    queryKey: ['game', gameId, languages],
    queryFn: () => fetchGameDetail(gameId, languages),
    select: useCallback((detail: GameDetail) => createOverview(detail, languages), [languages]),
  })
}

/** Loads the clips of any period but `OVERVIEW_CLIP_PERIOD`. */
export function useGameClips(
  gameId: string,
  period: ClipPeriod,
): UseQueryResult<PagedList<ClipItem>> {
  return useScreenQuery({
    queryKey: ['gameClips', gameId, period],
    queryFn: () => fetchGameClips(gameId, period),
    select: useCallback(
      (page: Page<ClipItem>) => createClipList(gameId, period, page),
      [gameId, period],
    ),
    enabled: period !== OVERVIEW_CLIP_PERIOD,
  })
}
