import type { ReactNode } from "react";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import IconTile from "@/components/ui/IconTile";
import RowText from "@/components/ui/RowText";
import { showToast } from "@/hooks/showToast";
import { useDeleteDraft, useDrafts } from "@/hooks/useDrafts";
import { useServices } from "@/hooks/useServices";
import { useSpecies } from "@/hooks/useSpecies";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/lib/dates";
import type { LogDraft } from "@/lib/logDrafts";
import { DISCARD_CONFIRMATION, SAVE_ERROR_MESSAGE } from "@/lib/messages";
import { joinNonEmpty } from "@/lib/textFormatting";

type DraftPromptProps = { draft: LogDraft };

function DraftPrompt({ draft: { entryId, values } }: DraftPromptProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const { dialogService } = useServices();
  const deleteDraft = useDeleteDraft();
  const { speciesName } = useSpecies(values.speciesId);
  const description = joinNonEmpty([values.speciesId !== "" && speciesName, formatDate(values.foundOn)], " · ");

  async function discardDraft(): Promise<void> {
    if (await dialogService.requestConfirmation(DISCARD_CONFIRMATION)) {
      deleteDraft(entryId, { onError: () => showToast(SAVE_ERROR_MESSAGE) });
    }
  }

  return (
    <View style={tw`gap-3 rounded-2xl border border-outline bg-surface p-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile name="create" color="secondary" />
        <RowText title="You have an unfinished find" description={description} />
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button label="Discard" variant="tonal" onPress={discardDraft} style={tw`grow`} />
        <Button
          label="Carry on"
          variant="compact"
          onPress={() => navigation.navigate("LogEntryEditor", { entryId })}
          style={tw`grow`}
        />
      </View>
    </View>
  );
}

export default function DraftPrompts(): ReactNode {
  const drafts = useDrafts();
  return drafts.map((draft) => <DraftPrompt key={draft.entryId} draft={draft} />);
}
