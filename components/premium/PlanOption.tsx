import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Tag from "@/components/ui/Tag";
import Touchable from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";
import type { Plan } from "@/lib/billingTypes";
import { formatPlanPrice, PLAN_NAMES } from "@/lib/planText";
import { joinNonEmpty } from "@/lib/textFormatting";

type PlanOptionProps = { plan: Plan; isSelected: boolean; isDisabled: boolean; onSelect(): void };

export default function PlanOption({ plan, isSelected, isDisabled, onSelect }: PlanOptionProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const trialLabel = plan.trialDays > 0 && `${plan.trialDays} days free`;
  const borderClasses = isSelected ? "border-2 border-primary p-[14px]" : "border border-outline p-[15px]";

  return (
    <Touchable
      role="radio"
      aria-label={joinNonEmpty([PLAN_NAMES[plan.id], trialLabel, formatPlanPrice(plan)], ", ")}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={tw.style(`flex-row items-center gap-2.5 rounded-2xl bg-surface ${borderClasses}`)}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        color={isSelected ? "primary" : "outline"}
        size={26}
      />
      <View style={[tw`flex-1 gap-x-2`, !isLargeText && tw`flex-row items-center justify-between`]}>
        <View style={[tw`flex-row flex-wrap items-center gap-x-2`, !isLargeText && tw`flex-1`]}>
          <AppText face="semibold">{PLAN_NAMES[plan.id]}</AppText>
          {trialLabel && <Tag label={trialLabel} />}
        </View>
        <AppText face="semibold">{formatPlanPrice(plan)}</AppText>
      </View>
    </Touchable>
  );
}
