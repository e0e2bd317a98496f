import type { UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'
import type { LivePage } from '@/api/schema.gen'
import { fetchGameStreams, fetchLiveOverview, fetchLiveStreams } from '@/api/streams'
import { tagPage, type LiveItem, type PagedList } from '@/lib/catalogItem'
import { pinRowOrder } from '@/lib/savedLivePage'
import { includesSubject, type Subject } from '@/lib/subjects'
import { useHiddenStore } from '@/stores/hiddenStore'
import { getSavedLivePage, saveLivePage } from '@/stores/savedLivePageStore'
import { useSettings } from '@/stores/settingsStore'
import { useScreenQuery } from './useScreenQuery'

export type LiveOverview = {
  topStreams: PagedList<LiveItem>
  gameRows: { gameId: string; gameName: string; streams: PagedList<LiveItem> }[]
}

function createOverview(
  page: LivePage,
  languages: string[],
  hiddenSubjects: Subject[],
): LiveOverview {
  // The row of a hidden game would request further pages in search of a card.
  const gameRows = page.gameRows.filter(
    ({ gameId }) => !includesSubject(hiddenSubjects, { kind: 'game', id: gameId }),
  )
  return {
    topStreams: {
      key: ['live', languages],
      firstPage: tagPage('live', page),
      fetchPage: (cursor) => fetchLiveStreams(languages, cursor),
    },
    gameRows: gameRows.map(({ gameId, gameName, streams }) => ({
      gameId,
      gameName,
      streams: {
        key: ['live', languages, gameId],
        firstPage: tagPage('live', streams),
        fetchPage: (cursor) => fetchGameStreams(gameId, languages, cursor),
      },
    })),
  }
}

export function useLiveOverview(): UseQueryResult<LiveOverview> {
  const languages = useSettings((settings) => settings.streamLanguages)
  const hiddenSubjects = useHiddenStore((state) => state.subjects)
  return useScreenQuery({
    queryKey: ['live', languages],
    async queryFn() {
      const page = pinRowOrder(await fetchLiveOverview(languages), getSavedLivePage(languages))
      saveLivePage(page, languages)
      return page
    },
    // Unlike initial data, a placeholder gives way to the error state if the first request fails.
    placeholderData: getSavedLivePage(languages),
    select: useCallback(
      (page: LivePage) => createOverview(page, languages, hiddenSubjects),
      [languages, hiddenSubjects],
    ),
  })
}
