import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NetworkType } from '@/lib/device/network-monitor';

export type ConnectionStatus = 'online' | 'noNetwork' | 'serverUnreachable';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { networkType: 'wifi' as NetworkType, isServerReachable: true },
  reducers: {
    setNetworkType(state, action: PayloadAction<NetworkType>) {
      state.networkType = action.payload;
    },
    setServerReachable(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectNetworkType: (state) => state.networkType,
    selectConnectionStatus(state): ConnectionStatus {
      if (state.networkType === 'none') {
        return 'noNetwork';
      }
      return state.isServerReachable ? 'online' : 'serverUnreachable';
    },
  },
});

export const { setNetworkType, setServerReachable } = connectionSlice.actions;
export const { selectNetworkType, selectConnectionStatus } = connectionSlice.selectors;
