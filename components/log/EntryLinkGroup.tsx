import type { ReactNode } from "react";

import CardGroup from "@/components/ui/CardGroup";
import Icon from "@/components/ui/Icon";
import RowText from "@/components/ui/RowText";
import Touchable from "@/components/ui/Touchable";
import { useSpecies } from "@/hooks/useSpecies";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/lib/dates";
import { formatEntryLocation } from "@/lib/entryLocation";
import type { LogEntry } from "@/lib/logTypes";

type EntryLinkRowProps = { entry: LogEntry };

function EntryLinkRow({ entry }: EntryLinkRowProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const { speciesName } = useSpecies(entry.speciesId);
  const title = formatEntryLocation(entry) ?? "No place noted";
  const description = `${speciesName} · ${formatDate(entry.foundOn)}`;

  return (
    <Touchable
      aria-label={`${title}, ${description}`}
      onPress={() => navigation.navigate("LogEntryEditor", { entryId: entry.id })}
      style={tw`flex-row items-center gap-3 px-4 py-2.5`}
    >
      <Icon name="location" color="primary" size={22} />
      <RowText title={title} description={description} />
      <Icon name="chevron-forward" color="outline" />
    </Touchable>
  );
}

type EntryLinkGroupProps = { heading: string; entries: LogEntry[] };

/** Renders nothing if `entries` is empty. */
export default function EntryLinkGroup({ heading, entries }: EntryLinkGroupProps): ReactNode {
  if (entries.length === 0) return null;

  return (
    <CardGroup heading={heading}>
      {entries.map((entry) => (
        <EntryLinkRow key={entry.id} entry={entry} />
      ))}
    </CardGroup>
  );
}
