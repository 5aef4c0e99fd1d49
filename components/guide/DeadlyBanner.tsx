import type { ReactNode } from "react";

import Banner from "@/components/ui/Banner";
import type { Species } from "@/lib/catalogueTypes";

type DeadlyBannerProps = { species: Species; onPress(): void };

export default function DeadlyBanner({ species, onPress }: DeadlyBannerProps): ReactNode {
  const deadlyCount = species.lookAlikes.filter((lookAlike) => lookAlike.severity === "deadly").length;
  if (deadlyCount === 0) return null;

  return (
    <Banner
      title={deadlyCount === 1 ? "Has a deadly look-alike" : "Has deadly look-alikes"}
      description="Read the warnings before you pick"
      fillColor="deadly"
      leadingIconName="skull"
      trailingIconName="arrow-down"
      onPress={onPress}
    />
  );
}
