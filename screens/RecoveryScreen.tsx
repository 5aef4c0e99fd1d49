import type { ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import EmergencyCard from "@/components/guide/EmergencyCard";
import ErrorState from "@/components/ui/ErrorState";
import ScrollScreen from "@/components/ui/ScrollScreen";
import { useTheme } from "@/hooks/useTheme";

type RecoveryScreenProps = { onRetry(): void };

/** Replaces the navigator after a render error, so it carries the emergency numbers itself. */
export default function RecoveryScreen({ onRetry }: RecoveryScreenProps): ReactNode {
  const { tw } = useTheme();
  return (
    <SafeAreaView edges={["top"]} style={tw`flex-1`}>
      <ScrollScreen>
        <ErrorState
          title="Something went wrong"
          message="Trug couldn’t show that screen. Your saved finds are still on this phone."
          onRetry={onRetry}
        />
        <EmergencyCard />
      </ScrollScreen>
    </SafeAreaView>
  );
}
