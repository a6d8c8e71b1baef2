import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

// The reachability check polls a Google server, and the app's own requests are a better signal.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // isConnected is null on a network of unknown type, where requests can still succeed.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
};
