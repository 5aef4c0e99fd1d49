import { AccessibilityInfo } from "react-native";
import Toast, { type ToastOptions } from "react-native-toast-message";

export function showToast(message: string, options?: Pick<ToastOptions, "autoHide">): void {
  Toast.show({ text1: message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}
