import { useState, type ReactNode } from "react";
import { View } from "react-native";

import PlanOption from "@/components/premium/PlanOption";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import LoadingIndicator from "@/components/ui/LoadingIndicator";
import Notice from "@/components/ui/Notice";
import { usePlans, usePurchase } from "@/hooks/useBilling";
import { useTheme } from "@/hooks/useTheme";
import type { PlanId } from "@/lib/billingTypes";
import { STORE_UNREACHABLE_MESSAGE } from "@/lib/messages";
import { formatPlanTerms, getPurchaseErrorNotice } from "@/lib/planText";

export default function PlanSelector(): ReactNode {
  const { tw } = useTheme();
  const plansQuery = usePlans();
  const purchase = usePurchase();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);

  if (plansQuery.isPending) return <LoadingIndicator label="Loading plans" />;

  if (plansQuery.isError) {
    return (
      <View style={tw`gap-3`}>
        <Notice message={STORE_UNREACHABLE_MESSAGE} />
        <Button label="Retry" onPress={plansQuery.refetch} />
      </View>
    );
  }

  const plans = plansQuery.data;
  if (plans.length === 0) return <Notice variant="info" message="Subscriptions aren't available yet" />;

  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];
  return (
    <View style={tw`gap-3`}>
      <View role="radiogroup" style={tw`gap-2`}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            isDisabled={purchase.isPending}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      {purchase.isError && <Notice {...getPurchaseErrorNotice(purchase.error)} />}
      <Button
        label={selectedPlan.trialDays > 0 ? "Start free trial" : "Subscribe"}
        isBusy={purchase.isPending}
        onPress={() => purchase.mutate(selectedPlan.id)}
      />
      <AppText variant="secondary" color="foreground-secondary" style={tw`text-center`}>
        {formatPlanTerms(selectedPlan)}
      </AppText>
    </View>
  );
}
