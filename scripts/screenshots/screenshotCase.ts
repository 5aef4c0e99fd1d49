import type { Page } from "@playwright/test";

import { PREVIEW_TIME, type PreviewSetup } from "@/scripts/preview/previewPage";
import type { StoredState } from "@/lib/storedState";

/** A string or pattern presses the button with that name. */
export type ScreenshotStep = string | RegExp | ((page: Page) => Promise<unknown>);

export type ScreenshotCase = PreviewSetup & {
  name: string;
  tab?: "Catalogue" | "Log" | "Settings";
  steps?: ScreenshotStep[];
  /** Captures the loading indicator instead of waiting for it to disappear. */
  isLoadingState?: boolean;
};

const YEARLY_ENTITLEMENT = { active: true, plan: "yearly", expiresAt: "2027-09-20T09:30:00.000Z" } as const;

export const PREMIUM_STATE: Partial<StoredState> = {
  entitlementCache: { ...YEARLY_ENTITLEMENT, checkedAt: PREVIEW_TIME },
};

export const STALE_PREMIUM_STATE: Partial<StoredState> = {
  entitlementCache: { ...YEARLY_ENTITLEMENT, checkedAt: "2026-09-01T09:30:00.000Z" },
};

/** Returns a step that waits for `text` and scrolls it into view. */
export function revealText(text: string | RegExp, block: ScrollLogicalPosition = "center"): ScreenshotStep {
  return (page) =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last()
      .evaluate((element, position) => {
        element.style.scrollMargin = "24px";
        element.scrollIntoView({ block: position });
      }, block);
}
