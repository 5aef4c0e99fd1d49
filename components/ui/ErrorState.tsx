import type { ReactNode } from "react";

import Button from "@/components/ui/Button";
import StatusIcon from "@/components/ui/StatusIcon";
import StatusMessage from "@/components/ui/StatusMessage";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type ErrorStateProps = { title: string; message: string; onRetry(): void };

export default function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  useAnnouncement(title);
  return (
    <StatusMessage graphic={<StatusIcon name="alert-circle" color="error" />} title={title} message={message}>
      <Button label="Retry" onPress={onRetry} />
    </StatusMessage>
  );
}
