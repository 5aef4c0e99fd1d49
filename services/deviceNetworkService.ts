import { getNetworkStateAsync } from "expo-network";

import type { NetworkService } from "@/lib/deviceTypes";

export function createDeviceNetworkService(): NetworkService {
  return {
    async isOnline() {
      const networkState = await getNetworkStateAsync();
      return networkState.isConnected === true;
    },
  };
}
