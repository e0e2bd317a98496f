import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios'
import type { NetworkService } from '@/services/network/types'
import { getActiveAccount } from '@/stores/accountStore'
import type { components, ErrorCode } from './schema.gen'

const REQUEST_TIMEOUT_MS = 10_000
const DEFAULT_RETRY_DELAY_SEC = 5

/** `unreachable` means that no reply arrived: the connection failed or timed out. */
export type ApiErrorCode = ErrorCode | 'unreachable'

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** With `rate_limited`: when to retry, in milliseconds on the device's clock. */
    readonly retryAt?: number,
  ) {
    super(message)
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code
}

/** Returns when a rate-limited request may be repeated, or undefined for any other error. */
export function getRetryAt(error: unknown): number | undefined {
  return error instanceof ApiError ? error.retryAt : undefined
}

/** Returns the time until a rate limit resets, or `minDelayMs` if that is longer. */
export function getRetryDelay(error: unknown, minDelayMs = 0): number {
  return Math.max(minDelayMs, (getRetryAt(error) ?? 0) - Date.now())
}

function convertError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError<Partial<components['schemas']['Error']> | null>(error))
    return error
  const { response } = error
  if (!response) return new ApiError('unreachable', error.message)

  const message = response.data?.message ?? error.message
  if (response.status === 429) {
    // The header is a delay, so unlike resetAt it holds when the device's clock is wrong.
    const delaySec = Number(response.headers['retry-after']) || DEFAULT_RETRY_DELAY_SEC
    return new ApiError('rate_limited', message, Date.now() + delaySec * 1000)
  }
  return new ApiError(response.data?.code ?? 'internal', message)
}

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
})

export function configureHttpClient({ apiUrl, httpAdapter }: NetworkService): void {
  httpClient.defaults.baseURL = apiUrl
  httpClient.defaults.adapter = httpAdapter
}

export function createBearerHeader(accessToken: string | undefined): AxiosRequestConfig['headers'] {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {}
}

/**
 * Sends a request to the server, by default a GET. It rejects with an `ApiError`. It passes on the
 * active account's token but never waits for a refresh: a route that requires the token is called
 * through `sendAccountRequest`.
 */
export async function sendRequest<Reply = void>(
  path: string,
  config?: AxiosRequestConfig,
): Promise<Reply> {
  const headers = createBearerHeader(getActiveAccount()?.accessToken)
  const response = await httpClient<Reply>(path, { headers, ...config }).catch((error: unknown) => {
    throw convertError(error)
  })
  // A captive portal answers every address with its own page.
  if (response.status === 200 && typeof response.data !== 'object') {
    throw new ApiError('unreachable', `reply to ${path} is not JSON`)
  }
  return response.data
}
