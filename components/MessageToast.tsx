import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Touchable from "@/components/ui/Touchable";
import { useUndoDeletion } from "@/hooks/useEntryDeletion";
import { useTheme } from "@/hooks/useTheme";

type MessageToastProps = { message?: string; isVisible: boolean };

/** Offers Undo with any message while a deletion is undoable, so that a second toast never takes it away. */
export default function MessageToast({ message, isVisible }: MessageToastProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const undoDeletion = useUndoDeletion();
  const avoidsAddButton = undoDeletion !== null && !isLargeText;
  if (!isVisible) return null;

  return (
    <View
      style={[
        tw`mx-4 min-h-14 flex-row items-center self-stretch rounded-[28px] bg-foreground px-5 shadow-md`,
        avoidsAddButton && tw`mr-22`,
      ]}
    >
      <AppText color="surface" style={tw`flex-1 py-2`}>
        {message}
      </AppText>
      {undoDeletion && (
        <Touchable aria-label="Undo" onPress={undoDeletion} style={tw`-mr-3 justify-center px-3`}>
          <AppText face="semibold" color="primary-container">
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
