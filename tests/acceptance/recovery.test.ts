import { screen } from "@testing-library/react-native";

import { WILD_GARLIC } from "@/catalogue/species/wild-garlic";
import { launchApp } from "@/tests/support/appLifecycle";
import { listSpeciesNames } from "@/tests/support/screenQueries";
import { getButton, pressButton } from "@/tests/support/userActions";

describe("after a render error", () => {
  let invalidSpecies;

  beforeEach(async () => {
    // React logs the error that the boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    invalidSpecies = { ...WILD_GARLIC, habitats: [] };
    await launchApp({ catalogue: [invalidSpecies] });
  });

  test("the recovery screen keeps the emergency numbers", () => {
    expect(screen.getByText("Something went wrong")).toBeVisible();
    expect(getButton("Call 999")).toBeVisible();
  });

  test("Retry reopens the app", async () => {
    invalidSpecies.habitats = WILD_GARLIC.habitats;

    await pressButton("Retry");

    expect(listSpeciesNames()).toEqual(["Wild garlic"]);
  });
});
