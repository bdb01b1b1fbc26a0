import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

/** `wifi` stands for every connection that is not mobile data. */
export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface NetworkMonitor {
  /** Calls `listener` with the current type, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (type: NetworkType) => void): () => void;
}

function toNetworkType(state: NetInfoState): NetworkType {
  if (state.isConnected === false) {
    return 'none';
  }
  return state.type === NetInfoStateType.cellular ? 'cellular' : 'wifi';
}

export const phoneNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // The default reachability check polls a third party. Failed API requests tell us the same.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(toNetworkType(state)));
  },
};
