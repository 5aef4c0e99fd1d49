import * as Haptics from "expo-haptics";

import type { HapticService } from "@/lib/deviceTypes";

/** A device without a vibration motor may reject, which must not affect the action that the haptic confirms. */
function ignoreHapticError(): void {}

export function createDeviceHapticService(): HapticService {
  return {
    playSuccess() {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreHapticError);
    },

    playImpact() {
      Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreHapticError);
    },
  };
}
