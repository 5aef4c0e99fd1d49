import type { ReactNode } from "react";

import Button from "@/components/ui/Button";
import StatusIcon from "@/components/ui/StatusIcon";
import StatusMessage from "@/components/ui/StatusMessage";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const TITLE = "Couldn’t open your log";

type LogReadErrorProps = { onRetry(): void };

export default function LogReadError({ onRetry }: LogReadErrorProps): ReactNode {
  useAnnouncement(TITLE);
  return (
    <StatusMessage
      graphic={<StatusIcon name="alert-circle" color="error" />}
      title={TITLE}
      message="Nothing has been deleted. Check that your phone has free space and that Trug is up to date."
    >
      <Button label="Retry" onPress={onRetry} />
    </StatusMessage>
  );
}
