import { Children, isValidElement, Fragment, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import Divider from "@/components/ui/Divider";
import { useTheme } from "@/hooks/useTheme";

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** A bordered surface with a divider between its children. */
export default function Card({ children, style }: CardProps): ReactNode {
  const { tw } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[tw`overflow-hidden rounded-2xl border border-divider bg-surface`, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
