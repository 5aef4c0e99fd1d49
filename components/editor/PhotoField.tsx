import type { ReactNode } from "react";
import { View } from "react-native";

import FormField from "@/components/editor/FormField";
import StoredPhoto from "@/components/log/StoredPhoto";
import Button from "@/components/ui/Button";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import type { PhotoRequest } from "@/hooks/usePhotoRequest";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";
import { MAX_PHOTO_COUNT } from "@/lib/logLimits";

const SOURCE_BUTTONS = [
  { source: "camera", label: "Take photo", iconName: "camera" },
  { source: "library", label: "Choose photo", iconName: "images" },
] as const;

type PhotoFieldProps = { fileNames: string[]; photoRequest: PhotoRequest; onRemove(fileName: string): void };

export default function PhotoField({ fileNames, photoRequest, onRemove }: PhotoFieldProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const { startRequest, pendingSource, errorMessage } = photoRequest;

  return (
    <FormField label="Photos" counterText={`${fileNames.length} of ${MAX_PHOTO_COUNT}`} error={errorMessage}>
      {fileNames.length > 0 && (
        <View style={tw`-mx-1 flex-row`}>
          {fileNames.map((fileName, index) => (
            <View key={fileName} style={tw`w-1/3 px-1`}>
              <Touchable
                aria-label={`View photo ${index + 1}`}
                onPress={() => navigation.navigate("Photo", { fileName })}
                style={tw`aspect-square w-full`}
              >
                <StoredPhoto fileName={fileName} />
              </Touchable>
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => onRemove(fileName)}
                style={tw`items-center justify-center`}
              >
                <Icon name="trash-outline" color="error" size={22} />
              </Touchable>
            </View>
          ))}
        </View>
      )}
      {fileNames.length < MAX_PHOTO_COUNT && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {SOURCE_BUTTONS.map(({ source, label, iconName }) => (
            <Button
              key={source}
              label={label}
              iconName={iconName}
              variant="tonal"
              isBusy={pendingSource === source}
              isDisabled={pendingSource !== null}
              onPress={() => startRequest(source)}
              style={tw`grow`}
            />
          ))}
        </View>
      )}
    </FormField>
  );
}
