import { expect, test } from "@playwright/test";

import { ILLUSTRATION_CAPTIONS } from "@/catalogue/illustrationCaptions";
import { LOG_ROW_LABEL } from "@/scripts/preview/logRowLabel";
import { openPreview, openTab, pressButton } from "@/scripts/preview/previewPage";
import { pinchOpen, swipeLeft, tapCenter } from "@/scripts/preview/touchGestures";

async function openLogWithTwoEntries(page) {
  await openPreview(page, { query: { entries: "2" } });
  await openTab(page, "Log");
  const rows = page.getByRole("button", { name: LOG_ROW_LABEL });
  await expect(rows).toHaveCount(2);
  return rows;
}

test("a left swipe reveals Delete, which removes the entry", async ({ page }) => {
  const rows = await openLogWithTwoEntries(page);

  await swipeLeft(rows.first());
  await page.getByRole("button", { name: "Delete" }).tap();

  await expect(rows).toHaveCount(1);
});

test("Undo restores an entry deleted by a swipe", async ({ page }) => {
  const rows = await openLogWithTwoEntries(page);
  await swipeLeft(rows.first());
  await pressButton(page, "Delete");
  await expect(rows).toHaveCount(1);

  await page.getByRole("button", { name: "Undo" }).tap();

  await expect(rows).toHaveCount(2);
});

test("a tap over the hidden Delete action opens the entry", async ({ page }) => {
  const rows = await openLogWithTwoEntries(page);

  await rows.first().tap({ position: { x: 330, y: 40 } });

  await expect(page.getByRole("heading", { name: "Edit find" })).toBeVisible();
});

test("a pinch enlarges the full-screen illustration", async ({ page }) => {
  await openPreview(page);
  await pressButton(page, /^Blackberry,/);
  await pressButton(page, "View full screen");
  const illustration = page.getByRole("img", { name: ILLUSTRATION_CAPTIONS.blackberry });

  await pinchOpen(illustration);

  await expect
    .poll(async () => (await illustration.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test("a tap on a month's initial shows that month", async ({ page }) => {
  await openPreview(page);

  await tapCenter(page.getByText("F", { exact: true }));

  await expect(page.getByRole("heading", { name: "February" })).toBeVisible();
});
