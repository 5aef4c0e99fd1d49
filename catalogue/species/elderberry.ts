import { defineSpecies } from "@/catalogue/defineSpecies";
import { BUCKTHORN, DOGWOOD, DWARF_ELDER, IVY, TUTSAN, WILD_PRIVET } from "@/catalogue/harmfulPlants";
import { DEADLY_NIGHTSHADE } from "@/catalogue/poisonous/deadly-nightshade";

export const ELDERBERRY = defineSpecies({
  id: "elderberry",
  commonName: "Elderberry",
  scientificName: "Sambucus nigra",
  synonyms: [],
  otherNames: ["elder", "black elder", "common elder", "bourtree", "boortree", "ellern", "scaw"],
  habitats: ["hedgerow", "woodland"],
  freeTier: true,
  partSeasons: [{ part: "fruit", months: [8, 9, 10] }],
  identification: [
    "A woody shrub or small tree, usually 3–6 m tall.",
    "The grey-brown bark is corky and furrowed. The twigs are warty, with white pith inside.",
    "The leaves grow in opposite pairs, each with 5–7 toothed leaflets, and smell rank when bruised.",
    "Each branched head carries scores of small, purple-black berries.",
    "Ripe heads hang down on red-purple stalks.",
  ],
  unreliableTests: [
    "Don’t trust dark berries on red stalks: Virginia creeper and pokeweed, both poisonous garden escapes, have them too. The creeper climbs by tendrils, with leaflets spread like a hand. Pokeweed has undivided leaves and long spikes of berries.",
    "Don’t trust the number of leaflets: poisonous dwarf elder can have as few as true elder. Look for a woody trunk with bark.",
  ],
  harmlessConfusions: [],
  cautions: [
    "Elderberries must be cooked. Raw berries and raw juice contain poisons, some of which release cyanide, and cause vomiting and diarrhoea.",
    "Bring them to the boil, then simmer for at least 20 minutes. Freezing, drying or steeping in alcohol is no substitute.",
    "Remove the stalks and every green or red berry.",
    "Never eat the leaves, bark, twigs or roots, and don’t make pea-shooters or whistles from the stems.",
    "Ask a pharmacist before taking syrups or extracts if you are pregnant or breastfeeding, or take immune-suppressing medicine, diabetes medicine or water tablets.",
  ],
  harvestDescription:
    "Snip whole heads once they hang down and the berries are purple-black. Trace each head back to a woody branch with toothed leaflets, and don’t nibble as you go.",
  foragingNotes: [
    "Look in hedges, along wood edges and round old farmyards, where the soil is rich. Bushes in full sun ripen first and most evenly.",
    "Comb the berries from their stalks with a fork, and pick out any that are green or red. Boil, then simmer for at least 20 minutes, before making syrup, jelly or a spiced sauce.",
    "Once cooked they are dark, earthy and winey, with little sharpness of their own. Apple, lemon or cloves bring them to life.",
    "Take a few heads from each bush without bending the brittle branches. Blackcaps, thrushes and starlings feed up on the rest.",
  ],
  lookAlikes: [
    {
      ...DEADLY_NIGHTSHADE,
      distinguishingFeatures:
        "Deadly nightshade bears single, cherry-sized berries, each on a green star, on a soft-stemmed plant. Elder is woody, and its tiny berries hang by the score.",
      differences: [
        {
          feature: "Fruit",
          edibleTrait: "Scores of tiny berries in a hanging head",
          lookAlikeTrait: "Single, cherry-sized, on a five-pointed green star",
        },
        { feature: "Leaves", edibleTrait: "5–7 toothed leaflets", lookAlikeTrait: "Undivided, untoothed" },
        { feature: "Stem", edibleTrait: "Woody, with bark", lookAlikeTrait: "Soft, with no bark; usually up to 1.5 m" },
      ],
    },
    {
      ...WILD_PRIVET,
      distinguishingFeatures:
        "Privet holds its black berries in stiff, upright cones, among narrow, untoothed leaves. Elderberries hang in wide heads, among toothed leaflets.",
      differences: [
        {
          feature: "Fruit",
          edibleTrait: "Wide, hanging heads on red stalks",
          lookAlikeTrait: "Stiff, upright, cone-shaped clusters",
        },
        {
          feature: "Leaves",
          edibleTrait: "5–7 toothed leaflets",
          lookAlikeTrait: "Undivided, narrow, leathery, untoothed",
        },
      ],
    },
    {
      ...DWARF_ELDER,
      distinguishingFeatures:
        "Dwarf elder, or danewort, has green, grooved stems with no bark, and holds its berries upright. True elder has a woody trunk, and its ripe heads droop.",
      differences: [
        {
          feature: "Stem",
          edibleTrait: "Woody trunk with bark",
          lookAlikeTrait: "Green, grooved, 1–2 m, in patches; dies back each winter",
        },
        { feature: "Fruit", edibleTrait: "Ripe heads droop", lookAlikeTrait: "Heads stay upright" },
        {
          feature: "Leaves",
          edibleTrait: "5–7 oval leaflets; no leafy flaps at the foot of the stalk",
          lookAlikeTrait: "Usually 7–13 narrow leaflets; leafy flaps at the foot of the stalk",
        },
      ],
    },
    {
      ...DOGWOOD,
      distinguishingFeatures:
        "Dogwood has smooth, dark red twigs, undivided leaves and one hard stone in each berry. Elder has warty grey-brown twigs, toothed leaflets and several tiny seeds in each berry.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "5–7 toothed leaflets",
          lookAlikeTrait: "Undivided, untoothed; veins curve to the tip and show threads when torn",
        },
        { feature: "Twigs", edibleTrait: "Grey-brown, warty", lookAlikeTrait: "Smooth, dark red" },
        {
          feature: "Fruit",
          edibleTrait: "Hanging, with several tiny seeds",
          lookAlikeTrait: "Mostly upright, with one hard stone",
        },
      ],
    },
    {
      ...IVY,
      distinguishingFeatures:
        "Ivy can climb right over an elder. Ivy berries are firm and set in balls, among glossy evergreen leaves. Elderberries are juicy and hang in wide heads.",
      differences: [
        {
          feature: "Growth",
          edibleTrait: "Free-standing; bare in winter",
          lookAlikeTrait: "Evergreen climber; may cover an elder",
        },
        {
          feature: "Fruit",
          edibleTrait: "Juicy, in wide, hanging heads; ripe in early autumn",
          lookAlikeTrait: "Firm, flat-capped, in ball-shaped heads; ripe in winter",
        },
        { feature: "Leaves", edibleTrait: "Toothed leaflets", lookAlikeTrait: "Undivided, glossy, leathery" },
      ],
    },
    {
      ...BUCKTHORN,
      distinguishingFeatures:
        "Buckthorn berries are bunched tightly along twigs that often end in a spine. Elderberries hang in branched heads from the ends of thornless shoots.",
      differences: [
        {
          feature: "Fruit",
          edibleTrait: "Branched heads at the ends of shoots",
          lookAlikeTrait: "Bunched tightly along the twigs",
        },
        { feature: "Twigs", edibleTrait: "Thornless", lookAlikeTrait: "Often tipped with a spine" },
        { feature: "Leaves", edibleTrait: "5–7 leaflets", lookAlikeTrait: "Undivided; veins curve to the tip" },
      ],
    },
    {
      ...TUTSAN,
      distinguishingFeatures:
        "Tutsan is a low shrub with a few upright berries, each on a leafy collar. Elder grows above head height, and its berries hang by the score.",
      differences: [
        { feature: "Height", edibleTrait: "Above head height", lookAlikeTrait: "Usually under 1 m" },
        {
          feature: "Fruit",
          edibleTrait: "Many berries, hanging",
          lookAlikeTrait: "A few upright berries, red then black, each on a five-leaved collar",
        },
        { feature: "Leaves", edibleTrait: "Toothed leaflets", lookAlikeTrait: "Undivided, stalkless, untoothed" },
      ],
    },
  ],
});
