import { Alert } from "react-native";

import type { DialogService } from "@/lib/deviceTypes";

export function createDeviceDialogService(): DialogService {
  return {
    requestConfirmation({ title, message, confirmLabel, cancelLabel }) {
      return new Promise((resolve) => {
        Alert.alert(
          title,
          message,
          [
            { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
            { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
          ],
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      });
    },
  };
}
