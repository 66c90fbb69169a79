import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../ports/network';

// `isInternetReachable` is ignored: the server can be in an office network without internet.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    let isOnline: boolean | undefined;
    // Android also emits an event for each change of signal strength.
    const subscription = addNetworkStateListener((state) => {
      if (isConnected(state) === isOnline) return;
      isOnline = isConnected(state);
      listener(isOnline);
    });
    return () => subscription.remove();
  },
};
