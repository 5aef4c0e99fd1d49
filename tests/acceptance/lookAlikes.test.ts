import { screen, within } from "@testing-library/react-native";

import { SPECIES_CATALOGUE } from "@/catalogue/speciesCatalogue";
import { STANDARD_PALETTE } from "@/lib/designTokens";
import { launchApp } from "@/tests/support/appLifecycle";
import { getBackgroundColor } from "@/tests/support/colorContrast";
import { goBack, openSpecies, pressButton } from "@/tests/support/userActions";

describe.each(SPECIES_CATALOGUE)("$commonName", (species) => {
  beforeEach(async () => {
    await launchApp({ isPremium: true, catalogue: [species] });
    await openSpecies(species.commonName);
  });

  test("lists every look-alike with its features and a badge in its severity's colour", () => {
    expect.hasAssertions();
    for (const { id, severity, distinguishingFeatures } of species.lookAlikes) {
      const warning = within(screen.getByTestId(`look-alike-${id}`));
      const badge = warning.getByText(new RegExp(`^${severity}$`, "i"));

      expect(warning.getByText(distinguishingFeatures)).not.toHaveProp("numberOfLines");
      expect(getBackgroundColor(badge)).toBe(STANDARD_PALETTE[severity]);
    }
  });

  test("has the red banner exactly when a look-alike is deadly", () => {
    const hasDeadlyLookAlike = species.lookAlikes.some(({ severity }) => severity === "deadly");

    const bannerColors = screen.queryAllByText(/^Has (a )?deadly look-alike/).map(getBackgroundColor);

    expect(bannerColors).toEqual(hasDeadlyLookAlike ? [STANDARD_PALETTE.deadly] : []);
  });

  test("opens a comparison for every look-alike, with each trait under its own plant", async () => {
    for (const { name, differences, effects } of species.lookAlikes) {
      await pressButton(`Compare side by side with ${name}`);

      expect(screen.getByText(effects)).toBeVisible();
      for (const { edibleTrait, lookAlikeTrait } of differences) {
        expect(screen.getAllByLabelText(`${species.commonName}: ${edibleTrait}`)[0]).toHaveTextContent(
          species.commonName + edibleTrait,
        );
        expect(screen.getAllByLabelText(`${name}: ${lookAlikeTrait}`)[0]).toHaveTextContent(name + lookAlikeTrait);
      }
      await goBack();
    }
  });
});
