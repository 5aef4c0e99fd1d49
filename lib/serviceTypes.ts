import type { ComponentType } from "react";

import type { BillingService } from "@/lib/billingTypes";
import type { Species } from "@/lib/catalogueTypes";
import type {
  DatePickerProps,
  DialogService,
  HapticService,
  KeyValueStorage,
  LocationService,
  NetworkService,
} from "@/lib/deviceTypes";
import type { FileService } from "@/lib/fileTypes";
import type { LogRepository } from "@/lib/logTypes";
import type { PhotoService } from "@/lib/photoTypes";

export type DeviceServices = {
  keyValueStorage: KeyValueStorage;
  logRepository: LogRepository;
  fileService: FileService;
  photoService: PhotoService;
  locationService: LocationService;
  networkService: NetworkService;
  dialogService: DialogService;
  hapticService: HapticService;
  DatePicker: ComponentType<DatePickerProps>;
};

/** Everything that an entry point passes to `App`. */
export type Services = DeviceServices & { billingService: BillingService; catalogue: Species[] };
