import { Clock } from '@/components/features/status/Clock'
import { NotFoundMessage } from '@/components/features/status/NotFoundMessage'
import { QueryBoundary } from '@/components/features/status/QueryBoundary'
import { GameHeader } from '@/components/sections/game/GameHeader'
import { GameRows } from '@/components/sections/game/GameRows'
import { SubjectLayout } from '@/components/sections/subject/SubjectLayout'
import { SubjectSkeleton } from '@/components/sections/subject/SubjectSkeleton'
import { useGameOverview } from '@/hooks/useGameOverview'
import { useVisibleItems } from '@/hooks/useVisibleItems'
import type { ScreenProps } from '@/navigation/routes'

export function GameScreen({ route }: ScreenProps<'Game'>) {
  const query = useGameOverview(route.params.gameId)
  const streams = useVisibleItems(query.data?.streams?.firstPage.items)
  return (
    <>
      <QueryBoundary
        query={query}
        skeleton={<SubjectSkeleton kind="game" />}
        notFound={<NotFoundMessage kind="game" />}
      >
        {(overview) => (
          <SubjectLayout
            backdropUrl={streams[0]?.posterUrl ?? overview.game.boxArtUrl}
            isBackdropBlurred
            header={<GameHeader game={overview.game} streams={overview.streams && streams} />}
          >
            <GameRows overview={overview} onRetry={() => void query.refetch()} />
          </SubjectLayout>
        )}
      </QueryBoundary>
      <Clock />
    </>
  )
}
