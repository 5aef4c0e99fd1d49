import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { useEntitlement } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/lib/dates";
import { PLAN_NAMES } from "@/lib/planText";
import { joinNonEmpty } from "@/lib/textFormatting";

export default function ActivePremiumRow(): ReactNode {
  const { tw } = useTheme();
  const entitlementCache = useEntitlement((state) => state.entitlementCache);
  const planText = entitlementCache?.plan && `${PLAN_NAMES[entitlementCache.plan]} plan`;
  const expiryText = entitlementCache?.expiresAt && `until ${formatDate(entitlementCache.expiresAt)}`;

  return (
    <View style={tw`flex-row items-center gap-3 bg-primary p-4`}>
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="subtitle" color="surface">
          Premium is active
        </AppText>
        <AppText variant="secondary" color="surface">
          {joinNonEmpty([planText, expiryText], " · ")}
        </AppText>
      </View>
      <Icon name="ribbon" color="surface" size={28} />
    </View>
  );
}
