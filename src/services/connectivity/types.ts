export type ConnectivityService = {
  checkIsOnline: () => Promise<boolean>
  subscribe: (listener: (isOnline: boolean) => void) => () => void
}
