import type { Page } from "@playwright/test";

import type { PreviewQuery } from "@/dev/browser/previewOptions";
import type { StoredState } from "@/lib/storedState";

/** The instant at which every automated preview starts. */
export const PREVIEW_TIME = "2026-09-20T09:30:00.000Z";

export type PreviewSetup = { query?: PreviewQuery; storedState?: Partial<StoredState> };

/** Opens the preview in Playwright, past the safety notice unless `storedState` says otherwise. */
export async function openPreview(page: Page, { query = {}, storedState }: PreviewSetup = {}): Promise<void> {
  const fields = Object.entries({ safetyAcknowledgedAt: PREVIEW_TIME, ...storedState });

  await page.clock.setSystemTime(PREVIEW_TIME);
  await page.addInitScript((storedFields) => {
    for (const [key, value] of storedFields) {
      if (value !== null) localStorage.setItem(key, JSON.stringify(value));
    }
  }, fields);
  await page.goto(`/?${new URLSearchParams(query)}`);
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).first().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name, exact: true }).click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  const field = page.getByLabel(label, { exact: true }).filter({ visible: true });
  await field.fill(text);
  await field.blur();
}

export async function chooseFile(page: Page, buttonName: string, filePath: string): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, buttonName)]);
  await fileChooser.setFiles(filePath);
}
