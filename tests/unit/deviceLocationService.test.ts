import * as Location from "expo-location";

import { createDeviceLocationService } from "@/services/deviceLocationService";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 51.5, longitude: 0, accuracy: 6 } })),
}));

test.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])("granted=%s with servicesEnabled=%s gives access=%s", async (granted, servicesEnabled, expectedAccess) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.hasServicesEnabledAsync.mockResolvedValue(servicesEnabled);

  expect(await createDeviceLocationService().requestAccess()).toBe(expectedAccess);
});

test("a position carries its accuracy", async () => {
  expect(await createDeviceLocationService().getPosition()).toEqual({
    latitude: 51.5,
    longitude: 0,
    accuracyMeters: 6,
  });
});

test("a position is requested at high accuracy, without Android's network-location dialog", async () => {
  await createDeviceLocationService().getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});
