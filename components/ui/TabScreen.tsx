import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/hooks/useTheme";

type TabScreenProps = { children: ReactNode };

/** The scrolling first screen of a tab, which has no navigation header. */
export default function TabScreen({ children }: TabScreenProps): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <View style={[tw`flex-1`, { paddingTop: insets.top }]}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={tw`gap-4 p-4 pb-6`}
      >
        {children}
      </ScrollView>
    </View>
  );
}
