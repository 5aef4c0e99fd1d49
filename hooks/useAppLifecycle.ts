import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useCalendar, useEntitlement } from "@/hooks/useStores";

const MINUTE_MS = 60_000;

/** Calls `listener` at the start of every minute, so that midnight is seen on time. Returns the unsubscribe function. */
function subscribeToMinuteChange(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleNextCall(): void {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timer = setTimeout(() => {
      listener();
      scheduleNextCall();
    }, delayMs);
  }

  scheduleNextCall();
  return () => clearTimeout(timer);
}

/** Keeps the date and the entitlement current at launch, on returning to the foreground and while the app is open. */
export function useAppLifecycle(): void {
  const refreshCurrentDate = useCalendar((state) => state.refreshCurrentDate);
  const clearSelectedMonth = useCalendar((state) => state.clearSelectedMonth);
  const refreshPremiumStatus = useEntitlement((state) => state.refreshPremiumStatus);
  const checkEntitlement = useEntitlement((state) => state.checkEntitlement);

  const handleTimeChange = useEffectEvent(() => {
    refreshCurrentDate();
    refreshPremiumStatus();
  });

  const handleForeground = useEffectEvent(() => {
    handleTimeChange();
    clearSelectedMonth();
    void checkEntitlement();
  });

  useEffect(() => subscribeToMinuteChange(() => handleTimeChange()), []);

  useEffect(() => {
    handleForeground();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
