import { screen } from "@testing-library/react-native";

import { advanceTime } from "@/tests/support/appLifecycle";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { launchEditor, listStoredEntries } from "@/tests/support/logActions";
import { listLogRows } from "@/tests/support/screenQueries";
import { fillField, pressButton } from "@/tests/support/userActions";

const DUBLIN = { latitude: 53.3498, longitude: -6.2603, accuracyMeters: 5 };

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

test("permission is requested only by Use current position", async () => {
  const { locationService } = await launchEditor();
  expect(locationService.requestAccess).not.toHaveBeenCalled();

  await pressButton("Use current position");

  expect(locationService.requestAccess).toHaveBeenCalledTimes(1);
});

test("denied permission shows its message and leaves the label working", async () => {
  const { locationService } = await launchEditor();
  locationService.requestAccess.mockResolvedValue(false);

  await pressButton("Use current position");
  expect(screen.getByText("Location off. Type a place name instead.")).toBeVisible();
  await fillField("Location", "Canal path");
  await pressButton("Save");

  expect(listLogRows()).toEqual(["Wild garlic, 15 May 2026, Canal path"]);
});

test("a position is stored to 5 decimal places beside the label", async () => {
  const services = await launchEditor();
  await fillField("Location", "Canal path");
  await pressButton("Use current position");

  await pressButton("Save");

  expect(await listStoredEntries(services)).toMatchObject([
    { locationLabel: "Canal path", latitude: 51.39284, longitude: -2.33452, accuracyMeters: 8 },
  ]);
});

test("a British position shows its grid reference and accuracy", async () => {
  await launchEditor();

  await pressButton("Use current position");

  expect(screen.getByText("ST 7682 6603")).toBeVisible();
  expect(screen.getByText("51.39284, -2.33452 · within 8 m")).toBeVisible();
});

test("a position outside Britain shows coordinates only", async () => {
  const { locationService } = await launchEditor();
  locationService.getPosition.mockResolvedValue(DUBLIN);

  await pressButton("Use current position");

  expect(screen.getByText("53.34980, -6.26030")).toBeVisible();
  expect(screen.queryByText(/^[A-Z]{2} \d{4}/)).toBeNull();
});

test("a position worse than 100 m is marked approximate", async () => {
  const { locationService } = await launchEditor();
  locationService.getPosition.mockResolvedValue({ ...DUBLIN, accuracyMeters: 101 });

  await pressButton("Use current position");

  expect(screen.getByText("approximate, within 101 m")).toBeVisible();
});

test("a position can be removed", async () => {
  const services = await launchEditor();
  await pressButton("Use current position");

  await pressButton("Remove position");
  await pressButton("Save");

  expect(await listStoredEntries(services)).toMatchObject([{ latitude: null, longitude: null, accuracyMeters: null }]);
});

test("a position that takes over 20 seconds is reported and ignored", async () => {
  const { locationService } = await launchEditor();
  locationService.getPosition.mockImplementation(() => resolveAfter(21_000, DUBLIN));
  await pressButton("Use current position");

  await advanceTime(22_000);

  expect(screen.getByText(/^Couldn’t find your position/)).toBeVisible();
  expect(screen.queryByLabelText("Remove position")).toBeNull();
});

test("time spent in the permission dialog does not count towards the timeout", async () => {
  const { locationService } = await launchEditor();
  locationService.requestAccess.mockImplementation(() => resolveAfter(30_000, true));
  await pressButton("Use current position");

  await advanceTime(30_000);

  expect(screen.getByText("ST 7682 6603")).toBeVisible();
});

test("Save does not wait for a position", async () => {
  const { locationService } = await launchEditor();
  locationService.getPosition.mockImplementation(() => resolveAfter(10_000, DUBLIN));
  await pressButton("Use current position");

  await pressButton("Save");

  expect(listLogRows()).toEqual(["Wild garlic, 15 May 2026"]);
});

test("a recent place fills the label in one tap", async () => {
  await launchEditor({ entries: [buildLogEntry({ locationLabel: "Mill Lane hedge" })] });

  await pressButton("Mill Lane hedge");

  expect(screen.getByLabelText("Location")).toHaveDisplayValue("Mill Lane hedge");
});
