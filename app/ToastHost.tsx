import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { TAB_BAR_HEIGHT } from "@/app/navigation/TabBar";
import MessageToast from "@/components/MessageToast";
import { useUndo } from "@/hooks/useStores";

const VISIBILITY_DURATION_MS = 5000;
const ANIMATION_DURATION_MS = 180;
const TAB_BAR_GAP = 16;

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1, isVisible, hide }) => <MessageToast message={text1} isVisible={isVisible} onDismiss={hide} />,
};

export default function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const hasUndoFailed = useUndo((state) => state.hasUndoFailed);
  const clearDeletedEntries = useUndo((state) => state.clearDeletedEntries);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + TAB_BAR_GAP}
      swipeable={false}
      autoHide={!hasUndoFailed}
      visibilityTime={VISIBILITY_DURATION_MS}
      animationConfig={{ type: "timing", duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS }}
      onHide={clearDeletedEntries}
    />
  );
}
