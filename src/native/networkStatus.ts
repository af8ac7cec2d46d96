import NetInfo from '@react-native-community/netinfo';

import type {NetworkStatus} from '@/shared/services/device';

export function createNetworkStatus(): NetworkStatus {
  // By default, NetInfo polls a Google host on iOS. The app's own requests show whether the server is reachable.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    onChange: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
