import { screen } from "@testing-library/react-native";

import { pressBillingButton } from "@/tests/support/billingActions";
import {
  buildLogEntries,
  launchEditor,
  launchLog,
  listStoredEntries,
  openFirstEntry,
} from "@/tests/support/logActions";
import { listLogRows } from "@/tests/support/screenQueries";
import { fillField, pressButton } from "@/tests/support/userActions";

describe("a free user with 10 entries", () => {
  let services;

  beforeEach(async () => {
    services = await launchEditor({ entries: buildLogEntries(10) });
    await fillField("Notes", "The eleventh");
  });

  test("is told in the editor that the log is full", () => {
    expect(screen.getByText(/^Your log is full/)).toBeVisible();
  });

  test("gets the Paywall on saving an 11th, and the count stays at 10", async () => {
    await pressButton("Save");

    expect(screen.getByText("Trug Premium")).toBeVisible();
    expect(await listStoredEntries(services)).toHaveLength(10);
  });

  test("keeps the form after closing the Paywall", async () => {
    await pressButton("Save");

    await pressButton("Close");

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("The eleventh");
  });

  test("can save the form after buying Premium", async () => {
    await pressBillingButton("Save");
    await pressBillingButton("Start free trial");

    await pressButton("Save");

    expect(listLogRows()[0]).toBe("Wild garlic, 15 May 2026, The eleventh");
  });
});

test("a lapsed user with 14 entries can still edit one", async () => {
  await launchLog({ entries: buildLogEntries(14) });
  await openFirstEntry();
  await fillField("Notes", "Edited");

  await pressButton("Save");

  expect(listLogRows()[0]).toBe("Dandelion, 10 May 2026, Edited");
});

test("a lapsed user with 14 entries cannot add one", async () => {
  const services = await launchEditor({ entries: buildLogEntries(14) });

  await pressButton("Save");

  expect(await listStoredEntries(services)).toHaveLength(14);
});
