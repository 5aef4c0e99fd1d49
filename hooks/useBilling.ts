import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { QUERY_KEYS } from "@/hooks/queryKeys";
import { showToast } from "@/hooks/showToast";
import { useServices } from "@/hooks/useServices";
import { useEntitlement, useIsPremium } from "@/hooks/useStores";
import { PLAN_IDS, type Plan, type PlanId } from "@/lib/billingTypes";

type PurchaseRestoration = { restorePurchases(): void; isRestoring: boolean; restoreMessage: string | null };

function sortPlans(plans: Plan[]): Plan[] {
  return [...plans].sort((first, second) => PLAN_IDS.indexOf(first.id) - PLAN_IDS.indexOf(second.id));
}

export function usePlans(): UseQueryResult<Plan[]> {
  const { billingService } = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.plans,
    queryFn: () => billingService.getPlans(),
    select: sortPlans,
    gcTime: 0,
  });
}

export function usePurchase(): UseMutationResult<void, Error, PlanId> {
  const { hapticService } = useServices();
  const purchasePlan = useEntitlement((state) => state.purchasePlan);
  return useMutation({ mutationFn: purchasePlan, onSuccess: () => hapticService.playSuccess() });
}

export function usePurchaseRestoration(): PurchaseRestoration {
  const { hapticService } = useServices();
  const isPremium = useIsPremium();
  const restorePurchases = useEntitlement((state) => state.restorePurchases);
  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: restorePurchases,
    onSuccess: (result) => {
      if (result !== "restored") return;
      hapticService.playSuccess();
      showToast("Premium restored");
    },
  });

  function getRestoreMessage(): string | null {
    if (isError) return "Couldn’t restore purchases. Check your connection and try again.";
    return data === "notFound" && !isPremium ? "No active subscription found" : null;
  }

  return { restorePurchases: () => mutate(), isRestoring: isPending, restoreMessage: getRestoreMessage() };
}

export function useOpenSubscriptionManagement(): () => void {
  const { billingService } = useServices();
  const { mutate } = useMutation({
    mutationFn: () => billingService.openManagement(),
    onError: () => showToast("Couldn’t open the store. Try again."),
  });
  return () => mutate();
}
