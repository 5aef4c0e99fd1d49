import type { ReactNode } from "react";

import ErrorState from "@/components/ui/ErrorState";

type LogReadErrorProps = { onRetry(): void };

export default function LogReadError({ onRetry }: LogReadErrorProps): ReactNode {
  return (
    <ErrorState
      title="Couldn’t open your log"
      message="Nothing has been deleted. Check that your phone has free space and that Trug is up to date."
      onRetry={onRetry}
    />
  );
}
