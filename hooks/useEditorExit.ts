import { useEffect, useEffectEvent } from "react";

import { useStackNavigation } from "@/hooks/useStackNavigation";

export type ExitReason = "added" | "updated" | "deleted" | "discarded";

/** Leaves the editor once `exitReason` is set. Call it after `usePreventRemove`, which must be released first. */
export function useEditorExit(entryId: string, exitReason: ExitReason | null): void {
  const navigation = useStackNavigation();

  const leaveScreen = useEffectEvent((reason: ExitReason) => {
    navigation.goBack();
    if (reason === "added" || reason === "updated") {
      const params = reason === "added" ? { addedEntryId: entryId } : undefined;
      navigation.navigate("LogTab", { screen: "Log", params, pop: true, merge: true });
    }
  });

  useEffect(() => {
    if (exitReason) leaveScreen(exitReason);
  }, [exitReason]);
}
