import type { AxiosRequestConfig } from 'axios'

export type NetworkService = {
  /** The base address of the Tallylight server. */
  apiUrl: string
  httpAdapter: AxiosRequestConfig['adapter']
  WebSocket: new (url: string) => object
}
