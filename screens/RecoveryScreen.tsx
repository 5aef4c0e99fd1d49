import type { ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import EmergencyCard from "@/components/guide/EmergencyCard";
import Button from "@/components/ui/Button";
import ScrollScreen from "@/components/ui/ScrollScreen";
import StatusMessage from "@/components/ui/StatusMessage";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

const TITLE = "Something went wrong";

type RecoveryScreenProps = { onRetry(): void };

/** Replaces the navigator after a render error, so it carries the emergency numbers itself. */
export default function RecoveryScreen({ onRetry }: RecoveryScreenProps): ReactNode {
  const { tw } = useTheme();
  useAnnouncement(TITLE);

  return (
    <SafeAreaView edges={["top"]} style={tw`flex-1`}>
      <ScrollScreen>
        <StatusMessage title={TITLE} message="Your saved finds are still on this phone.">
          <Button label="Retry" onPress={onRetry} />
        </StatusMessage>
        <EmergencyCard />
      </ScrollScreen>
    </SafeAreaView>
  );
}
