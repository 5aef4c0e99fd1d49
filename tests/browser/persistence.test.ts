import { expect, test } from "@playwright/test";

import { fillField, openPreview, openTab, pressButton } from "@/scripts/preview/previewPage";

test("a saved entry is listed after a reload", async ({ page }) => {
  await openPreview(page);
  await pressButton(page, /^Blackberry,/);
  await pressButton(page, "Log a find");
  await fillField(page, "Location", "Canal path");
  await pressButton(page, "Save");
  await page.getByText("1 of 10 entries").waitFor();

  await page.reload();
  await openTab(page, "Log");

  await expect(page.getByRole("button", { name: "Blackberry, 20 Sep 2026, Canal path" })).toBeVisible();
});
