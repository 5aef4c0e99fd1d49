import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { useDeleteDraft } from "@/hooks/useDrafts";
import { useServices } from "@/hooks/useServices";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { DISCARD_CONFIRMATION } from "@/lib/messages";

type ExitReason = "added" | "updated" | "deleted" | "discarded";

type EditorExit = { isExiting: boolean; exitEditor(reason: ExitReason): void };

/** Asks before a changed form is left by any route: Cancel, Android Back or the iOS back gesture. */
export function useEditorExit(entryId: string, hasChanges: boolean): EditorExit {
  const navigation = useStackNavigation();
  const { dialogService } = useServices();
  const deleteDraft = useDeleteDraft();
  const [exitReason, setExitReason] = useState<ExitReason | null>(null);

  usePreventRemove(hasChanges && exitReason === null, async () => {
    if (await dialogService.requestConfirmation(DISCARD_CONFIRMATION)) setExitReason("discarded");
  });

  const leaveScreen = useEffectEvent((reason: ExitReason) => {
    deleteDraft(entryId);
    navigation.goBack();
    if (reason === "added" || reason === "updated") {
      const params = reason === "added" ? { addedEntryId: entryId } : undefined;
      navigation.navigate("LogTab", { screen: "Log", params, pop: true, merge: true });
    }
  });

  // Navigation waits for the render that releases `usePreventRemove`, which would otherwise block it.
  useEffect(() => {
    if (exitReason) leaveScreen(exitReason);
  }, [exitReason]);

  return { isExiting: exitReason !== null, exitEditor: setExitReason };
}
