import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/hooks/useTheme";
import { getMonthName, MONTHS } from "@/lib/months";

type SeasonBarProps = { shadedMonths: number[]; outlinedMonth?: number };

/** Twelve initials, with consecutive shaded months merged into one capsule. The parent supplies the spoken text. */
export default function SeasonBar({ shadedMonths, outlinedMonth }: SeasonBarProps): ReactNode {
  const { tw } = useTheme();

  return (
    <View aria-hidden style={tw`flex-row`}>
      {MONTHS.map((month) => {
        const isShaded = shadedMonths.includes(month);
        const isOutlined = month === outlinedMonth;
        // A joined edge overlaps its neighbour, which hides the seam at fractional column widths.
        const leftEdge = shadedMonths.includes(month - 1) ? "-left-px" : "left-0 rounded-l-full";
        const rightEdge = shadedMonths.includes(month + 1) ? "right-0" : "right-0 rounded-r-full";

        return (
          <View key={month} style={[tw`h-7.5 flex-1 items-center justify-center`, isOutlined && tw`z-10`]}>
            {isShaded && (
              <View
                testID={`shaded-month-${month}`}
                style={tw.style(`absolute inset-y-0 bg-primary ${leftEdge} ${rightEdge}`)}
              />
            )}
            {isOutlined && (
              <View
                testID={`outlined-month-${month}`}
                style={tw`absolute -inset-y-1 inset-x-0 rounded-[10px] border-2 border-foreground`}
              >
                <View style={tw`flex-1 rounded-lg border-2 border-surface`} />
              </View>
            )}
            <AppText variant="compact" color={isShaded ? "surface" : "foreground-secondary"}>
              {getMonthName(month).charAt(0)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
