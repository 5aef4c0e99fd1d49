import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IllustrationBanner from "@/components/guide/IllustrationBanner";
import PlanSelector from "@/components/premium/PlanSelector";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Icon from "@/components/ui/Icon";
import Notice from "@/components/ui/Notice";
import RoundButton from "@/components/ui/RoundButton";
import { usePurchaseRestoration } from "@/hooks/useBilling";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/hooks/useStackNavigation";
import { useEntitlement } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";
import { FULL_LOG_MESSAGE, UNCONFIRMED_SUBSCRIPTION_MESSAGE } from "@/lib/messages";

/** On a shorter window the illustrations would push the purchase button off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 700;

export default function PaywallScreen({ route, navigation }: ScreenProps<"Paywall">): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const { catalogue } = useServices();
  const premiumStatus = useEntitlement((state) => state.premiumStatus);
  const { restorePurchases, isRestoring, restoreMessage } = usePurchaseRestoration();
  const benefits = [
    `All ${catalogue.length} plants, with their warnings`,
    "Unlimited log entries",
    "Still offline, still no ads or tracking",
  ];

  useEffect(() => {
    if (premiumStatus === "active" && isFocused) navigation.goBack();
  }, [premiumStatus, isFocused, navigation]);

  return (
    <View style={[tw`flex-1 bg-primary-container`, { paddingTop: insets.top }]}>
      <RoundButton label="Close" iconName="close" onPress={navigation.goBack} style={tw`my-1 mr-4 self-end`} />
      <ScrollView style={tw`bg-background`} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        {height >= MIN_ILLUSTRATED_HEIGHT && (
          <View style={tw`bg-primary-container pb-2`}>
            <IllustrationBanner />
          </View>
        )}

        <View style={tw`gap-4 p-4`}>
          {route.params?.isLogFull && <Notice variant="info" message={FULL_LOG_MESSAGE} />}
          {premiumStatus === "unconfirmed" && <Notice variant="info" message={UNCONFIRMED_SUBSCRIPTION_MESSAGE} />}
          <View style={tw`gap-2`}>
            <AppText role="heading" variant="display">
              Trug Premium
            </AppText>
            {benefits.map((benefit) => (
              <View key={benefit} style={tw`flex-row items-center gap-3`}>
                <Icon name="checkmark" color="primary" size={22} />
                <AppText style={tw`flex-1`}>{benefit}</AppText>
              </View>
            ))}
          </View>

          <PlanSelector />
          {restoreMessage && <Notice message={restoreMessage} />}

          <View style={tw`-mt-2 flex-row flex-wrap justify-evenly`}>
            <Button
              label="Restore purchases"
              variant="text"
              isBusy={isRestoring}
              onPress={restorePurchases}
              style={tw`max-w-full`}
            />
            <Button label="Terms" variant="text" onPress={() => navigation.navigate("TextPage", { pageId: "terms" })} />
            <Button
              label="Privacy"
              variant="text"
              onPress={() => navigation.navigate("TextPage", { pageId: "privacy" })}
            />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
