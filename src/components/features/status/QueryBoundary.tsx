import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { getRetryAt, hasErrorCode } from '@/api/client'
import { ErrorMessage } from './ErrorMessage'
import { OfflineLayer } from './OfflineLayer'
import { RateLimitMessage } from './RateLimitMessage'

type Props<Data> = {
  query: UseQueryResult<Data>
  skeleton: ReactNode
  /** Replaces the error state on a 404. */
  notFound?: ReactNode
  children: (data: Data) => ReactNode
}

/** Renders a query's data, or its loading, error, offline or rate-limited state. */
export function QueryBoundary<Data>({ query, skeleton, notFound, children }: Props<Data>) {
  function renderContent(): ReactNode {
    // A failed refresh leaves the earlier data on screen.
    if (query.data !== undefined) return children(query.data)
    const retryAt = getRetryAt(query.failureReason)
    if (retryAt !== undefined) return <RateLimitMessage retryAt={retryAt} />
    if (!query.isError) return skeleton
    if (notFound && hasErrorCode(query.error, 'not_found')) return notFound
    return <ErrorMessage error={query.error} onRetry={() => void query.refetch()} />
  }

  return (
    <>
      {renderContent()}
      <OfflineLayer />
    </>
  )
}
