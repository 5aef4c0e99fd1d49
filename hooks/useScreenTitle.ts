import { useLayoutEffect } from "react";

import { useStackNavigation } from "@/hooks/useStackNavigation";

export function useScreenTitle(title: string): void {
  const navigation = useStackNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
