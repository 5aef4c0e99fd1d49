import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { POISONOUS_PLANTS } from "@/catalogue/poisonousPlants";
import { launchApp } from "@/tests/support/appLifecycle";
import { listHeadings } from "@/tests/support/screenQueries";
import { getButton, openSpecies, openTab, pressButton, pressPlantRow } from "@/tests/support/userActions";

beforeEach(() => launchApp());

test.each(["In Season", "Catalogue", "Settings"])(
  "a free user reaches Poison help in one tap from %s",
  async (tabName) => {
    await openTab(tabName);

    await pressButton("Poison help");

    expect(getButton("Call 999")).toBeVisible();
  },
);

test("the look-alike panel links to Poison help", async () => {
  await openSpecies("Chickweed");

  await pressButton(/^Poison help/);

  expect(getButton("Call 999")).toBeVisible();
});

describe("Poison help", () => {
  beforeEach(() => pressButton("Poison help"));

  test.each(["999", "111"])("dials %s", async (phoneNumber) => {
    Linking.openURL.mockResolvedValueOnce(true);

    await pressButton(new RegExp(`Call ${phoneNumber}$`));

    expect(Linking.openURL).toHaveBeenCalledWith(`tel:${phoneNumber}`);
  });

  test("repeats the number on a device that cannot dial", async () => {
    Linking.openURL.mockRejectedValueOnce(new Error("No handler for tel:"));

    await pressButton("Call 999");

    expect(screen.getByText(/Dial 999 from any phone/)).toBeVisible();
  });

  test("covers each kind of first aid", () => {
    const expectedTopics = [/CPR/, /recovery position/i, /allergic/i, /sap/i, /pet/i];

    expect(listHeadings()).toEqual(expect.arrayContaining(expectedTopics.map((topic) => expect.stringMatching(topic))));
  });

  test.each(POISONOUS_PLANTS)("opens a complete page for $name", async (plant) => {
    await pressPlantRow(plant.name);

    for (const text of [
      ...plant.identification,
      plant.habitatDescription,
      plant.toxicParts,
      plant.contactHazard,
      plant.onset,
      ...plant.symptoms,
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });
});
