import NetInfo from '@react-native-community/netinfo';

import type { Connection } from '@/src/services/connection';

export function createConnection(): Connection {
  // Left alone, NetInfo polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onReconnect(listener) {
      let previous: string | null | undefined;
      // A move from dead Wi-Fi to mobile data counts too. The first report is only the present state.
      return NetInfo.addEventListener(({ isConnected, type }) => {
        const network = isConnected ? type : null;
        const joined = network !== null && previous !== undefined && network !== previous;
        previous = network;
        if (joined) listener();
      });
    },
  };
}
