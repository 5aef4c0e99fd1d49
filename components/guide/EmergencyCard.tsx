import { useState, type ReactNode } from "react";
import { Linking, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import { useTheme } from "@/hooks/useTheme";

export default function EmergencyCard(): ReactNode {
  const { tw, isLargeText } = useTheme();
  const [failedNumber, setFailedNumber] = useState<string | null>(null);

  function dialNumber(phoneNumber: string): void {
    setFailedNumber(null);
    Linking.openURL(`tel:${phoneNumber}`).catch(() => setFailedNumber(phoneNumber));
  }

  const emergencyButton = (
    <Button label="Call 999" iconName="call" variant="danger" onPress={() => dialNumber("999")} style={tw`mt-1`} />
  );

  return (
    <View style={tw`gap-2 rounded-2xl border-2 border-deadly bg-error-container p-4`}>
      {/* Large text would push the button off the first screen. */}
      {isLargeText && emergencyButton}
      <AppText role="heading" variant="title" color="error">
        Someone may have eaten a poisonous plant
      </AppText>
      <AppText variant="body">Call now. Don’t wait for symptoms: they can take hours or days to start.</AppText>
      {!isLargeText && emergencyButton}
      <Button
        label={"Not sure it’s harmful? Call\u00A0111"}
        variant="dangerOutline"
        onPress={() => dialNumber("111")}
      />
      {failedNumber && <Notice message={`The call didn’t start. Dial ${failedNumber} from any phone.`} />}
    </View>
  );
}
