import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

export interface Connectivity {
  /** There is a link. Only a request proves that it leads anywhere. */
  connected: boolean;
  /** `other` is a cable, a VPN, or any link in a browser. */
  transport: 'wifi' | 'cellular' | 'other' | 'none';
}

function toConnectivity({ type, isConnected }: NetworkState): Connectivity {
  if (isConnected === false || type === NetworkStateType.NONE) {
    return { connected: false, transport: 'none' };
  }
  if (type === NetworkStateType.WIFI) return { connected: true, transport: 'wifi' };
  return { connected: true, transport: type === NetworkStateType.CELLULAR ? 'cellular' : 'other' };
}

export async function readConnectivity(): Promise<Connectivity> {
  return toConnectivity(await getNetworkStateAsync());
}

/** Returns a function that stops watching. The system may repeat a state that has not changed. */
export function watchConnectivity(listener: (connectivity: Connectivity) => void): () => void {
  const subscription = addNetworkStateListener((state) => listener(toConnectivity(state)));
  return () => subscription.remove();
}
