import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import ScrollScreen from "@/components/ui/ScrollScreen";
import StatusIcon from "@/components/ui/StatusIcon";
import StatusMessage from "@/components/ui/StatusMessage";
import ZoomableView from "@/components/ui/ZoomableView";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";

export default function PhotoScreen({ route }: ScreenProps<"Photo">): ReactNode {
  const { tw } = useTheme();
  const { fileService } = useServices();
  const [isMissing, setIsMissing] = useState(false);

  if (isMissing) {
    return (
      <ScrollScreen>
        <StatusMessage
          graphic={<StatusIcon name="image-outline" />}
          title="This photo is missing"
          message="Its file is no longer on this phone. The rest of your find is unchanged."
        />
      </ScrollScreen>
    );
  }

  return (
    <View style={tw`flex-1 bg-foreground`}>
      <ZoomableView>
        <Image
          accessible
          accessibilityLabel="Your photo of this find"
          source={{ uri: fileService.photoDirectory.getFileUri(route.params.fileName) }}
          cachePolicy="memory"
          contentFit="contain"
          allowDownscaling={false}
          onError={() => setIsMissing(true)}
          style={tw`flex-1`}
        />
      </ZoomableView>
    </View>
  );
}
