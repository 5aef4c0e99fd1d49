import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import SeasonBar from "@/components/guide/SeasonBar";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";
import { getNextMonth, getPreviousMonth, MONTHS } from "@/lib/months";

type MonthSelectorProps = { shownMonth: number; currentMonth: number; onSelectMonth(month: number): void };

/** The arrows are the accessible controls. Twelve 48 pt targets do not fit, so a tap on an initial is only a shortcut. */
export default function MonthSelector({ shownMonth, currentMonth, onSelectMonth }: MonthSelectorProps): ReactNode {
  const { tw } = useTheme();
  const [barWidth, setBarWidth] = useState(0);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => {
      const month = MONTHS[Math.floor((x / barWidth) * MONTHS.length)];
      if (month) onSelectMonth(month);
    });

  return (
    <View style={tw`flex-row rounded-full border border-divider bg-surface`}>
      <Touchable
        aria-label="Previous month"
        onPress={() => onSelectMonth(getPreviousMonth(shownMonth))}
        style={tw`z-10 items-center justify-center`}
      >
        <Icon name="chevron-back" />
      </Touchable>
      <GestureDetector gesture={tap}>
        <View onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)} style={tw`-mx-2 flex-1 justify-center`}>
          <SeasonBar
            shadedMonths={[shownMonth]}
            outlinedMonth={shownMonth === currentMonth ? undefined : currentMonth}
          />
        </View>
      </GestureDetector>
      <Touchable
        aria-label="Next month"
        onPress={() => onSelectMonth(getNextMonth(shownMonth))}
        style={tw`z-10 items-center justify-center`}
      >
        <Icon name="chevron-forward" />
      </Touchable>
    </View>
  );
}
