import { NetworkStateType, type NetworkState } from 'expo-network'
import { createExpoConnectivity } from './expoConnectivity'

function createNetworkModule(state: NetworkState) {
  const listeners = new Set<(state: NetworkState) => void>()
  return {
    getNetworkStateAsync: async () => state,
    addNetworkStateListener(listener: (state: NetworkState) => void) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    emitState: (nextState: NetworkState) => listeners.forEach((listener) => listener(nextState)),
  }
}

it.each([
  ['no network', { isConnected: false, type: NetworkStateType.NONE }, false],
  ['an unknown transport', { isConnected: false, type: NetworkStateType.UNKNOWN }, true],
  ['a local network without internet', { isConnected: true, isInternetReachable: false }, true],
  ['an unknown state', {}, true],
])('classifies %s', async (_description, state, expected) => {
  const connectivity = createExpoConnectivity(createNetworkModule(state))

  expect(await connectivity.checkIsOnline()).toBe(expected)
})

it('reports changes until the listener unsubscribes', () => {
  const network = createNetworkModule({})
  const listener = jest.fn()
  const unsubscribe = createExpoConnectivity(network).subscribe(listener)

  network.emitState({ isConnected: false })
  unsubscribe()
  network.emitState({ isConnected: true })

  expect(listener.mock.calls).toEqual([[false]])
})
