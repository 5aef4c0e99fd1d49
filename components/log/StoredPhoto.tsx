import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";

type StoredPhotoProps = { fileName: string };

/** Fills its parent with a cropped photo, or says that the file is missing. */
export default function StoredPhoto({ fileName }: StoredPhotoProps): ReactNode {
  const { tw } = useTheme();
  const { fileService } = useServices();
  const [failedFileName, setFailedFileName] = useState<string | null>(null);

  if (failedFileName === fileName) {
    return (
      <View style={tw`flex-1 items-center justify-center rounded-xl border border-divider bg-background`}>
        <AppText variant="compact" color="foreground-secondary" style={tw`text-center`}>
          Photo missing
        </AppText>
      </View>
    );
  }

  return (
    <Image
      testID="stored-photo"
      source={{ uri: fileService.photoDirectory.getFileUri(fileName) }}
      // A disk cache would keep a copy after the photo is deleted.
      cachePolicy="memory"
      onError={() => setFailedFileName(fileName)}
      style={tw`flex-1 rounded-xl bg-primary-container`}
    />
  );
}
