import Constants from "expo-constants";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TEXT_PAGES } from "@/catalogue/textPages";
import ForagingLawRow from "@/components/guide/ForagingLawRow";
import PoisonHelpRow from "@/components/guide/PoisonHelpRow";
import SubscriptionCard from "@/components/premium/SubscriptionCard";
import AppText from "@/components/ui/AppText";
import CardGroup from "@/components/ui/CardGroup";
import LinkRow from "@/components/ui/LinkRow";
import ScreenTitle from "@/components/ui/ScreenTitle";
import SwitchRow from "@/components/ui/SwitchRow";
import TabScreen from "@/components/ui/TabScreen";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { usePreferences } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/lib/dates";

const ABOUT_ROWS = [
  { pageId: "about", iconName: "leaf" },
  { pageId: "privacy", iconName: "lock-closed" },
  { pageId: "terms", iconName: "document-text" },
] as const;

export default function SettingsScreen(): ReactNode {
  const { tw, isHighContrast } = useTheme();
  const navigation = useStackNavigation();
  const setHighContrast = usePreferences((state) => state.setHighContrast);
  const lastBackupAt = usePreferences((state) => state.lastBackupAt);
  const lastBackupText = lastBackupAt ? `Last backup created ${formatDate(lastBackupAt)}` : "No backup created yet";

  return (
    <TabScreen>
      <View style={tw`gap-2`}>
        <ScreenTitle title="Settings" />
        <SubscriptionCard />
      </View>

      <CardGroup heading="Safety">
        <LinkRow
          label="Safety notice"
          iconName="shield-checkmark"
          onPress={() => navigation.navigate("SafetyNotice")}
        />
        <PoisonHelpRow />
        <ForagingLawRow />
      </CardGroup>

      <CardGroup heading="Display">
        <SwitchRow
          label="High contrast"
          iconName="contrast"
          iconColor="foreground"
          isOn={isHighContrast}
          onChange={setHighContrast}
        />
      </CardGroup>

      <CardGroup heading="Your log">
        <LinkRow
          label="Back up and export"
          description={lastBackupText}
          iconName="archive"
          iconColor="secondary"
          onPress={() => navigation.navigate("Backup")}
        />
        <LinkRow
          label="Restore from a backup"
          iconName="download"
          iconColor="secondary"
          onPress={() => navigation.navigate("Restore")}
        />
      </CardGroup>

      <CardGroup heading="About">
        {ABOUT_ROWS.map(({ pageId, iconName }) => (
          <LinkRow
            key={pageId}
            label={TEXT_PAGES[pageId].title}
            iconName={iconName}
            onPress={() => navigation.navigate("TextPage", { pageId })}
          />
        ))}
      </CardGroup>

      <AppText variant="secondary" color="foreground-secondary" style={tw`text-center`}>
        Trug {Constants.expoConfig?.version}
      </AppText>
    </TabScreen>
  );
}
