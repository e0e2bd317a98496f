import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios'
import type { ErrorCode } from '@/api/schema.gen'

export type RecordedRequest = {
  /** The method and path, such as `GET /live`. */
  route: string
  params: Record<string, unknown>
  body: unknown
  authorization: string | undefined
}

type Reply = { status: number; data?: unknown; headers?: Record<string, string> }
type Handler = (request: RecordedRequest) => Promise<Reply>

/** Answers the app's HTTP requests. A route without a handler gets a 404. */
export class FakeApi {
  readonly requests: RecordedRequest[] = []
  private readonly handlers = new Map<string, Handler>()

  /** `body` is the reply, or a function that returns or promises it. Without one, the reply is a 204. */
  setReply(route: string, body?: object | ((request: RecordedRequest) => unknown)): void {
    this.handlers.set(route, async (request) => {
      const data = typeof body === 'function' ? await body(request) : body
      return { status: data === undefined ? 204 : 200, data }
    })
  }

  setError(route: string, status: number, code: ErrorCode, headers?: Record<string, string>): void {
    this.handlers.set(route, async () => ({ status, data: { code, message: code }, headers }))
  }

  /** Leaves requests to `route` unanswered until they time out. */
  setNoReply(route: string): void {
    this.handlers.set(route, () => new Promise(() => undefined))
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route)
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      authorization: config.headers.Authorization?.toString(),
    }
    this.requests.push(request)
    const pendingReply = this.handlers.get(request.route)?.(request) ?? {
      status: 404,
      data: { code: 'not_found' },
    }
    const {
      status,
      data,
      headers = {},
    }: Reply = await Promise.race([pendingReply, rejectAfterTimeout(config)])

    const response: AxiosResponse = {
      status,
      statusText: '',
      data: JSON.stringify(data),
      headers,
      config,
    }
    if (status >= 400) throw new AxiosError(`status ${status}`, undefined, config, null, response)
    return response
  }
}

function rejectAfterTimeout(config: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    setTimeout(
      () => reject(new AxiosError('timeout', AxiosError.ECONNABORTED, config)),
      config.timeout,
    )
  })
}
