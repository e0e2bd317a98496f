import * as ExpoNetwork from 'expo-network'
import type { ConnectivityService } from './types'

type NetworkModule = Pick<typeof ExpoNetwork, 'getNetworkStateAsync' | 'addNetworkStateListener'>

// Internet reachability is ignored, because the server can be on the local network.
function isConnected(state: ExpoNetwork.NetworkState): boolean {
  // On Android, isConnected is false for a transport that expo-network cannot name, such as USB.
  return state.isConnected !== false || state.type === ExpoNetwork.NetworkStateType.UNKNOWN
}

export function createExpoConnectivity(network: NetworkModule): ConnectivityService {
  return {
    checkIsOnline: async () => isConnected(await network.getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = network.addNetworkStateListener((state) => listener(isConnected(state)))
      return () => subscription.remove()
    },
  }
}
