import { test, type Page } from "@playwright/test";

import { openPreview, openTab, pressButton } from "@/scripts/preview/previewPage";
import { GUIDE_CASES } from "@/scripts/screenshots/guideCases";
import { LOG_CASES } from "@/scripts/screenshots/logCases";
import type { ScreenshotCase } from "@/scripts/screenshots/screenshotCase";
import { PAYWALL_CASES, SETTINGS_CASES } from "@/scripts/screenshots/settingsCases";
import { TEXT_VARIANTS } from "@/lib/designTokens";

/** Covers the fake store's response, the database worker's start, image decoding and transitions. */
const RENDER_DELAY_MS = 900;

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const PROFILES = [
  { name: "regular", ...REGULAR_PHONE, highContrast: false, fontScale: 1 },
  { name: "regular-high-contrast", ...REGULAR_PHONE, highContrast: true, fontScale: 1 },
  { name: "small", ...SMALL_PHONE, highContrast: false, fontScale: 1 },
  { name: "small-high-contrast", ...SMALL_PHONE, highContrast: true, fontScale: 1 },
  { name: "small-large-text", ...SMALL_PHONE, highContrast: false, fontScale: 2 },
];

type Profile = (typeof PROFILES)[number];

/** Enlarges text as a phone would, identifying each variant by its unique font size. Icons do not scale. */
function createFontScaleCss(fontScale: number): string {
  const rules = Object.values(TEXT_VARIANTS).map(({ fontSize, lineHeight, maxFontScale }) => {
    const scale = Math.min(fontScale, maxFontScale);
    return `:is([style*="line-height"], input, textarea)[style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  return rules.join("\n");
}

async function captureScreenshot(page: Page, profile: Profile, screenshotCase: ScreenshotCase): Promise<void> {
  const { name, query, storedState, tab, steps = [], isLoadingState } = screenshotCase;
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: profile.insets });
  if (profile.fontScale > 1)
    page.on("load", () => page.addStyleTag({ content: createFontScaleCss(profile.fontScale) }));

  await openPreview(page, {
    query: { ...query, fontScale: String(profile.fontScale) },
    storedState: { ...storedState, highContrast: profile.highContrast },
  });
  await page.getByRole("heading").first().waitFor();
  if (tab) await openTab(page, tab);
  for (const step of steps) {
    await (typeof step === "function" ? step(page) : pressButton(page, step));
  }

  if (!isLoadingState) await page.getByLabel(/^Loading/).waitFor({ state: "hidden" });
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: `output/screenshots/${profile.name}/${name}.png` });
}

for (const profile of PROFILES) {
  test.describe(() => {
    test.use({ viewport: profile.viewport, deviceScaleFactor: 2 });

    for (const screenshotCase of [...GUIDE_CASES, ...LOG_CASES, ...PAYWALL_CASES, ...SETTINGS_CASES]) {
      test(`${profile.name}/${screenshotCase.name}`, ({ page }) => captureScreenshot(page, profile, screenshotCase));
    }
  });
}
