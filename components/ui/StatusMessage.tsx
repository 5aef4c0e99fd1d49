import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/hooks/useTheme";

type StatusMessageProps = {
  /** Without a graphic the message stays at the top, clear of the keyboard. */
  graphic?: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
};

/** An empty, locked, failed or finished state. `children` are its actions. */
export default function StatusMessage({ graphic, title, message, children }: StatusMessageProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  return (
    <View style={[tw`items-center gap-2 py-6`, !!graphic && tw`grow justify-center`, !isLargeText && tw`px-5`]}>
      {graphic}
      <AppText role="heading" variant="title" style={tw`mt-2 text-center`}>
        {title}
      </AppText>
      <AppText color="foreground-secondary" style={tw`text-center`}>
        {message}
      </AppText>
      <View style={tw`mt-3 gap-2 self-stretch`}>{children}</View>
    </View>
  );
}
