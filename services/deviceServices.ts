import AsyncStorage from "@react-native-async-storage/async-storage";

import type { DeviceServices } from "@/lib/serviceTypes";
import DeviceDatePicker from "@/services/DeviceDatePicker";
import { createDeviceDialogService } from "@/services/deviceDialogService";
import { createDeviceFileService } from "@/services/deviceFileService";
import { createDeviceHapticService } from "@/services/deviceHapticService";
import { createDeviceLocationService } from "@/services/deviceLocationService";
import { createDeviceNetworkService } from "@/services/deviceNetworkService";
import { createDevicePhotoService } from "@/services/devicePhotoService";
import { createLogRepository } from "@/services/logRepository";
import { openDeviceDatabase } from "@/services/openDeviceDatabase";

export function createDeviceServices(): DeviceServices {
  return {
    keyValueStorage: AsyncStorage,
    logRepository: createLogRepository(openDeviceDatabase),
    fileService: createDeviceFileService(),
    photoService: createDevicePhotoService(),
    locationService: createDeviceLocationService(),
    networkService: createDeviceNetworkService(),
    dialogService: createDeviceDialogService(),
    hapticService: createDeviceHapticService(),
    DatePicker: DeviceDatePicker,
  };
}
