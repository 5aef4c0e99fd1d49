import type { Position } from "@/lib/logTypes";

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

export type NetworkService = {
  isOnline(): Promise<boolean>;
};

export type LocationService = {
  /** Resolves to false if permission is denied or the device's location services are off. */
  requestAccess(): Promise<boolean>;
  /** May never settle, so callers set a timeout. */
  getPosition(): Promise<Position>;
};

export type ConfirmationRequest = { title: string; message: string; confirmLabel: string; cancelLabel: string };

export type DialogService = {
  /** Asks before a destructive action. Dismissing the dialog resolves to false. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
};

export type HapticService = {
  playSuccess(): void;
  playImpact(): void;
};

/** A date picker is open while it is mounted. */
export type DatePickerProps = {
  value: Date;
  maximumDate: Date;
  onSelect(date: Date): void;
  onClose(): void;
};
