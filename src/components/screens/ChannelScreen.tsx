import { Clock } from '@/components/features/status/Clock'
import { NotFoundMessage } from '@/components/features/status/NotFoundMessage'
import { QueryBoundary } from '@/components/features/status/QueryBoundary'
import { ChannelHeader } from '@/components/sections/channel/ChannelHeader'
import { ChannelRows } from '@/components/sections/channel/ChannelRows'
import { SubjectLayout } from '@/components/sections/subject/SubjectLayout'
import { SubjectSkeleton } from '@/components/sections/subject/SubjectSkeleton'
import { useChannelOverview } from '@/hooks/useChannelOverview'
import type { ScreenProps } from '@/navigation/routes'

export function ChannelScreen({ route }: ScreenProps<'Channel'>) {
  const query = useChannelOverview(route.params.channelId)
  return (
    <>
      <QueryBoundary
        query={query}
        skeleton={<SubjectSkeleton kind="channel" />}
        notFound={<NotFoundMessage kind="channel" />}
      >
        {(overview) => (
          <SubjectLayout
            backdropUrl={overview.bannerUrl || overview.live?.[0]?.posterUrl}
            header={<ChannelHeader overview={overview} />}
          >
            <ChannelRows overview={overview} onRetry={() => void query.refetch()} />
          </SubjectLayout>
        )}
      </QueryBoundary>
      <Clock />
    </>
  )
}
