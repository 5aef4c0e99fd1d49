import { Image } from "expo-image";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getIllustration } from "@/catalogue/illustrations";
import AppText from "@/components/ui/AppText";
import ZoomableView from "@/components/ui/ZoomableView";
import { useTheme } from "@/hooks/useTheme";

type IllustrationViewerProps = {
  illustrationId: string;
  isHazardous?: boolean;
  /** The warnings that stay under the illustration. */
  children: ReactNode;
};

export default function IllustrationViewer({
  illustrationId,
  isHazardous = false,
  children,
}: IllustrationViewerProps): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const illustration = getIllustration(illustrationId);
  if (!illustration) throw new Error(`No illustration for illustrationId "${illustrationId}"`);

  return (
    <View style={[tw`flex-1`, isHazardous ? tw`bg-error-container` : tw`bg-primary-container`]}>
      <ZoomableView>
        <Image
          accessible
          accessibilityLabel={illustration.caption}
          source={illustration.image}
          contentFit="contain"
          allowDownscaling={false}
          style={tw`flex-1`}
        />
      </ZoomableView>
      <View style={[tw`max-h-1/2 border-t border-divider bg-surface`, { paddingBottom: insets.bottom }]}>
        <ScrollView persistentScrollbar contentContainerStyle={tw`gap-2 px-4 py-3`}>
          {children}
          <AppText variant="secondary" color="foreground-secondary">
            {illustration.caption}
          </AppText>
        </ScrollView>
      </View>
    </View>
  );
}
