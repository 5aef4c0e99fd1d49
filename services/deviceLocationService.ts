import * as Location from "expo-location";

import type { LocationService } from "@/lib/deviceTypes";

export function createDeviceLocationService(): LocationService {
  return {
    async requestAccess() {
      const permission = await Location.requestForegroundPermissionsAsync();
      return permission.granted && (await Location.hasServicesEnabledAsync());
    },

    async getPosition() {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // Declining Android's network-location dialog rejects the request even though GPS works.
        mayShowUserSettingsDialog: false,
      });
      return { latitude: coords.latitude, longitude: coords.longitude, accuracyMeters: coords.accuracy };
    },
  };
}
