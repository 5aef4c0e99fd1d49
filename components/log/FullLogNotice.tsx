import type { ReactNode } from "react";

import Notice from "@/components/ui/Notice";
import { useEntryCount } from "@/hooks/useLogQueries";
import { FREE_ENTRY_LIMIT } from "@/lib/logLimits";
import { FULL_LOG_MESSAGE } from "@/lib/messages";

export default function FullLogNotice(): ReactNode {
  const entryCount = useEntryCount() ?? 0;
  return entryCount >= FREE_ENTRY_LIMIT && <Notice variant="info" message={FULL_LOG_MESSAGE} />;
}
