import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/hooks/useTheme";

const BOTTOM_PADDING = 24;

type ScrollScreenProps = { children: ReactNode };

/** The scrolling body of a screen under a navigation header. */
export default function ScrollScreen({ children }: ScrollScreenProps): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[tw`grow gap-4 px-4 pt-2`, { paddingBottom: insets.bottom + BOTTOM_PADDING }]}
    >
      {children}
    </ScrollView>
  );
}
