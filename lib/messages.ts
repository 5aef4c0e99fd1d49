import type { ConfirmationRequest } from "@/lib/deviceTypes";

export const FULL_LOG_MESSAGE = "Your log is full. Your finds are kept, but new ones need Premium.";
export const SAVE_ERROR_MESSAGE = "Couldn't save. Try again.";
export const EXPORT_ERROR_MESSAGE = "Couldn’t export. Check that your phone has free space, then try again.";
export const LOG_UNCHANGED_MESSAGE = "Your log is unchanged.";
export const STORE_UNREACHABLE_MESSAGE = "Couldn’t reach the store. Check your connection and try again.";
export const UNCONFIRMED_SUBSCRIPTION_MESSAGE = "Connect to confirm your subscription";
export const UNKNOWN_SPECIES_NAME = "Unknown species";

export const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: "Discard changes?",
  message: "What you entered hasn’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep",
};
