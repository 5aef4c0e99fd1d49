import type { ReactNode } from "react";

import Banner from "@/components/ui/Banner";
import { useServices } from "@/hooks/useServices";
import { useStackNavigation } from "@/hooks/useStackNavigation";

export default function UpgradeBanner(): ReactNode {
  const navigation = useStackNavigation();
  const { catalogue } = useServices();

  return (
    <Banner
      title={`Unlock all ${catalogue.length} plants`}
      description="With their warnings, and an unlimited log"
      fillColor="primary"
      trailingIconName="arrow-forward"
      onPress={() => navigation.navigate("Paywall")}
    />
  );
}
