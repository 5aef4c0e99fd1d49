import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export function showToast(message: string, { autoHide }: { autoHide: boolean } = { autoHide: true }): void {
  Toast.show({ type: "message", text1: message, autoHide });
  AccessibilityInfo.announceForAccessibility(message);
}
