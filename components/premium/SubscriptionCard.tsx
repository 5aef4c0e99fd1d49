import type { ReactNode } from "react";
import { View } from "react-native";

import ActivePremiumRow from "@/components/premium/ActivePremiumRow";
import UpgradeBanner from "@/components/premium/UpgradeBanner";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import LinkRow from "@/components/ui/LinkRow";
import Notice from "@/components/ui/Notice";
import { useOpenSubscriptionManagement, usePurchaseRestoration } from "@/hooks/useBilling";
import { useServices } from "@/hooks/useServices";
import { useEntitlement } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";
import { FREE_ENTRY_LIMIT } from "@/lib/logLimits";
import { UNCONFIRMED_SUBSCRIPTION_MESSAGE } from "@/lib/messages";

export default function SubscriptionCard(): ReactNode {
  const { tw } = useTheme();
  const { catalogue } = useServices();
  const premiumStatus = useEntitlement((state) => state.premiumStatus);
  const { restorePurchases, isRestoring, restoreMessage } = usePurchaseRestoration();
  const openManagement = useOpenSubscriptionManagement();
  const freeSpeciesCount = catalogue.filter((species) => species.freeTier).length;
  const allowanceText = `${freeSpeciesCount} plants and ${FREE_ENTRY_LIMIT} log entries`;
  const isUnconfirmed = premiumStatus === "unconfirmed";

  return (
    <View style={tw`gap-2`}>
      <Card>
        {premiumStatus === "active" ? (
          <ActivePremiumRow />
        ) : (
          <View style={tw`gap-0.5 p-4`}>
            <AppText variant="subtitle">{isUnconfirmed ? UNCONFIRMED_SUBSCRIPTION_MESSAGE : "Free plan"}</AppText>
            <AppText variant="secondary" color="foreground-secondary">
              {isUnconfirmed ? `Until then you have ${allowanceText}. All your finds are kept.` : allowanceText}
            </AppText>
          </View>
        )}
        {premiumStatus === "free" && <UpgradeBanner />}
        <LinkRow label="Restore purchases" iconName="refresh" isBusy={isRestoring} onPress={restorePurchases} />
        <LinkRow label="Manage subscription" iconName="card" onPress={openManagement} />
      </Card>
      {restoreMessage && <Notice message={restoreMessage} />}
    </View>
  );
}
