import { useTranslation } from 'react-i18next'
import type { VideoType } from '@/api/schema.gen'
import { CardRow } from '@/components/sections/catalog/CardRow'
import { FailedRow } from '@/components/sections/catalog/FailedRow'
import { RowSkeleton } from '@/components/sections/catalog/RowSkeleton'
import { useFollowedVideos } from '@/hooks/useFollowedVideos'

type Props = { type: VideoType }

export function FollowedVideoRow({ type }: Props) {
  const { t } = useTranslation()
  const { lists, isError, retryLoad, handleItemFocus } = useFollowedVideos()
  const title = t(`follows.rows.${type}`)
  if (lists) return <CardRow title={title} list={lists[type]} onItemFocus={handleItemFocus} />
  return isError ? <FailedRow title={title} onRetry={retryLoad} /> : <RowSkeleton />
}
