import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useUndoDeletion } from "@/hooks/useEntryDeletion";
import { useUndo } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";

type MessageToastProps = { message?: string; isVisible: boolean; onDismiss(): void };

/** Offers Undo with any message while a deletion is undoable, so that a second toast never takes it away. */
export default function MessageToast({ message, isVisible, onDismiss }: MessageToastProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const undoDeletion = useUndoDeletion();
  const hasUndoFailed = useUndo((state) => state.hasUndoFailed);
  const avoidsAddButton = undoDeletion !== null && !isLargeText;
  if (!isVisible) return null;

  return (
    <View
      style={[
        tw`mx-4 min-h-14 flex-row flex-wrap content-center items-center justify-end self-stretch rounded-[28px] bg-foreground px-5 shadow-md`,
        avoidsAddButton && tw`mr-22`,
      ]}
    >
      <AppText color="surface" style={[tw`shrink grow py-3`, isLargeText ? tw`basis-32` : tw`basis-24`]}>
        {message}
      </AppText>
      <View style={tw`flex-row`}>
        {undoDeletion && (
          // Without `cancelable={false}`, the toast's pan responder takes over any tap that moves by 2 pt.
          <Touchable aria-label="Undo" cancelable={false} onPress={undoDeletion} style={tw`-mr-3 justify-center px-3`}>
            <AppText face="semibold" color="primary-container">
              Undo
            </AppText>
          </Touchable>
        )}
        {hasUndoFailed && (
          <Touchable
            aria-label="Dismiss"
            cancelable={false}
            onPress={() => onDismiss()}
            style={tw`-mr-4 ml-2 items-center justify-center`}
          >
            <Icon name="close" color="surface" />
          </Touchable>
        )}
      </View>
    </View>
  );
}
