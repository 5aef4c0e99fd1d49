import { Image } from "expo-image";
import type { ReactNode } from "react";

import { getIllustration } from "@/catalogue/illustrations";
import { useTheme } from "@/hooks/useTheme";

type PlantIllustrationProps = { illustrationId: string };

/** Fits the whole illustration inside its parent. */
export default function PlantIllustration({ illustrationId }: PlantIllustrationProps): ReactNode {
  const { tw } = useTheme();
  const illustration = getIllustration(illustrationId);
  if (!illustration) return null;

  return (
    <Image
      accessible
      accessibilityLabel={illustration.caption}
      source={illustration.image}
      contentFit="contain"
      style={tw`flex-1`}
    />
  );
}
