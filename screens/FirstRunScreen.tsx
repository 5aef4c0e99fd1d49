import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import IllustrationBanner from "@/components/guide/IllustrationBanner";
import SafetyNotice from "@/components/guide/SafetyNotice";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { usePreferences } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";

/** The checkbox scrolls with the notice, so on a small screen it is reached only after the whole text. */
export default function FirstRunScreen(): ReactNode {
  const { tw } = useTheme();
  const acknowledgeSafetyNotice = usePreferences((state) => state.acknowledgeSafetyNotice);
  const [isChecked, setIsChecked] = useState(false);

  return (
    <SafeAreaView style={tw`flex-1`}>
      <ScrollView contentContainerStyle={tw`grow pt-2`}>
        <IllustrationBanner />
        <View style={tw`grow p-4`}>
          <SafetyNotice />
        </View>
        <View style={tw`gap-2 border-t border-divider px-4 py-3`}>
          <Touchable
            role="checkbox"
            aria-label="I understand"
            aria-checked={isChecked}
            onPress={() => setIsChecked(!isChecked)}
            style={tw`flex-row items-center gap-3`}
          >
            <Icon name={isChecked ? "checkbox" : "square-outline"} color="primary" size={30} />
            <AppText variant="body" face="semibold" style={tw`flex-1`}>
              I understand
            </AppText>
          </Touchable>
          <Button label="Continue" isDisabled={!isChecked} onPress={acknowledgeSafetyNotice} />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}
