import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import type { Network } from '../ports/network';

// `isInternetReachable` is ignored: the server can be in an office network without internet.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

function isSameConnection(left: NetworkState, right: NetworkState): boolean {
  return left.type === right.type && isConnected(left) === isConnected(right);
}

export const network: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  isOnWifi: async () => (await getNetworkStateAsync()).type === NetworkStateType.WIFI,
  subscribe(listener) {
    let lastState: NetworkState | undefined;
    // Android also emits an event for each change of signal strength.
    const subscription = addNetworkStateListener((state) => {
      if (lastState && isSameConnection(state, lastState)) return;
      lastState = state;
      listener(isConnected(state));
    });
    return () => subscription.remove();
  },
};
