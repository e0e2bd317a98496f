import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useId, useState } from 'react'
import { createDeviceCode, type IssuedCode } from '@/api/auth'
import { startSignInPoll, type SignInStatus } from '@/api/signInPoll'
import { useServices } from '@/services/services'
import { addAccount } from '@/stores/accountActions'

/** Requests a code of its own for each mount, and keeps it until `replaceCode`. */
export function useDeviceCode(): { query: UseQueryResult<IssuedCode>; replaceCode: () => void } {
  const [codeIndex, setCodeIndex] = useState(0)
  const query = useQuery({
    queryKey: ['deviceCode', useId(), codeIndex],
    queryFn: createDeviceCode,
    staleTime: 'static',
    gcTime: 0,
  })
  return { query, replaceCode: () => setCodeIndex(codeIndex + 1) }
}

/** Waits for the viewer to approve `code`, then saves the account and opens it. */
export function useSignInStatus(code: IssuedCode): SignInStatus {
  const { storage } = useServices()
  const [status, setStatus] = useState<SignInStatus>('pending')
  useEffect(
    () =>
      startSignInPoll(code, {
        onStatus: setStatus,
        onSignIn: (signIn) => void addAccount(storage, signIn),
      }),
    [code, storage],
  )
  return status
}
