import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import type { Connectivity } from "@/lib/ports/Connectivity";

// NetInfo would otherwise poll a Google address. A second call would drop every listener.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online, so that it never blocks a request that could succeed. */
function isStateOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetInfoConnectivity(): Connectivity {
  return {
    // `fetch` answers from a cache, which misses the changes made while the app was suspended.
    isOnline: async () => isStateOnline(await NetInfo.refresh()),

    addChangeListener(listener) {
      let wasOnline: boolean | undefined;
      // NetInfo reports the current state first, and then every change of the network's details.
      return NetInfo.addEventListener((state) => {
        const isOnline = isStateOnline(state);
        const hasChanged = wasOnline === !isOnline;
        wasOnline = isOnline;
        if (hasChanged) listener(isOnline);
      });
    },
  };
}
