import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";

type EditorHeaderProps = { title: string; saveButton?: ReactNode };

/** At large text sizes the title is hidden, so that both actions fit. */
export default function EditorHeader({ title, saveButton }: EditorHeaderProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[tw`flex-row items-center py-2 pl-2 pr-4`, { marginTop: insets.top }]}>
      <View style={tw`flex-1 items-start`}>
        <Button label="Cancel" variant="text" onPress={navigation.goBack} />
      </View>
      {!isLargeText && (
        <AppText role="heading" variant="body" face="semibold">
          {title}
        </AppText>
      )}
      <View style={tw`flex-1 items-end`}>{saveButton}</View>
    </View>
  );
}
