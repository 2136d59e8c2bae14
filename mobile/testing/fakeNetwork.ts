import { useSyncExternalStore } from 'react';

type Link = 'WIFI' | 'CELLULAR' | 'NONE';

const stateOf = (type: Link) => ({
  type,
  isConnected: type !== 'NONE',
  isInternetReachable: type !== 'NONE',
});

let state = stateOf('WIFI');
const listeners = new Set<(next: typeof state) => void>();

function subscribe(listener: (next: typeof state) => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Changes what expo-network reports. Wrap it in `act` once a screen is showing. */
export function setNetwork(type: Link) {
  state = stateOf(type);
  listeners.forEach((listener) => listener(state));
}

export function resetNetwork() {
  state = stateOf('WIFI');
}

export const expoNetwork = {
  NetworkStateType: jest.requireActual('expo-network/build/Network.types').NetworkStateType,
  getNetworkStateAsync: async () => state,
  addNetworkStateListener: (listener: (next: typeof state) => void) => ({
    remove: subscribe(listener),
  }),
  useNetworkState: () => useSyncExternalStore(subscribe, () => state),
};
