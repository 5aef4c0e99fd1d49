import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";

import EditorHeader from "@/components/editor/EditorHeader";
import LogEntryForm from "@/components/editor/LogEntryForm";
import LogReadError from "@/components/log/LogReadError";
import LoadingIndicator from "@/components/ui/LoadingIndicator";
import ScrollScreen from "@/components/ui/ScrollScreen";
import { useEditorSource } from "@/hooks/useDrafts";
import type { ScreenProps } from "@/hooks/useStackNavigation";

export default function LogEntryEditorScreen({ route: { params } }: ScreenProps<"LogEntryEditor">): ReactNode {
  const [entryId] = useState(() => params.entryId ?? randomUUID());
  const sourceQuery = useEditorSource(entryId, { isNewEntry: params.entryId === undefined });

  if (sourceQuery.data) return <LogEntryForm entryId={entryId} source={sourceQuery.data} routeParams={params} />;

  return (
    <>
      <EditorHeader title="Edit find" />
      <ScrollScreen>
        {sourceQuery.isError ? (
          <LogReadError onRetry={sourceQuery.refetch} />
        ) : (
          <LoadingIndicator label="Loading your find" />
        )}
      </ScrollScreen>
    </>
  );
}
