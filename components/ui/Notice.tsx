import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

const NOTICE_VARIANTS = {
  error: { iconName: "alert-circle", contentColor: "error", fillColor: "error-container" },
  info: { iconName: "information-circle", contentColor: "primary", fillColor: "primary-container" },
} as const;

type NoticeProps = { message: string; variant?: keyof typeof NOTICE_VARIANTS };

export default function Notice({ message, variant = "error" }: NoticeProps): ReactNode {
  const { tw, isHighContrast, isLargeText } = useTheme();
  const { iconName, contentColor, fillColor } = NOTICE_VARIANTS[variant];
  useAnnouncement(message);

  return (
    <View
      style={[
        tw.style(`flex-row gap-2.5 rounded-2xl bg-${fillColor} px-3.5 py-3`),
        isHighContrast && tw.style(`border-2 border-${contentColor}`),
      ]}
    >
      {!isLargeText && <Icon name={iconName} color={contentColor} />}
      <AppText role="alert" variant="secondary" face="semibold" color={contentColor} style={tw`flex-1 self-center`}>
        {message}
      </AppText>
    </View>
  );
}
