import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { useTheme } from "@/hooks/useTheme";

type ChipRowProps = { children: ReactNode };

/** Scrolls horizontally, extending through the screen's gutters. */
export default function ChipRow({ children }: ChipRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 grow-0`}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {children}
    </ScrollView>
  );
}
