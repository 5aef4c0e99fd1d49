import { defineSpecies } from "@/catalogue/defineSpecies";
import { DOGWOOD, DWARF_ELDER, HOGWEED, ROWAN } from "@/catalogue/harmfulPlants";
import { COWBANE } from "@/catalogue/poisonous/cowbane";
import { GIANT_HOGWEED } from "@/catalogue/poisonous/giant-hogweed";
import { HEMLOCK } from "@/catalogue/poisonous/hemlock";
import { HEMLOCK_WATER_DROPWORT } from "@/catalogue/poisonous/hemlock-water-dropwort";

export const ELDERFLOWER = defineSpecies({
  id: "elderflower",
  commonName: "Elderflower",
  scientificName: "Sambucus nigra",
  synonyms: [],
  otherNames: ["elder", "elder blossom", "elder blow", "bourtree", "boortree", "ellern", "scaw"],
  habitats: ["hedgerow", "woodland"],
  freeTier: true,
  partSeasons: [{ part: "flowers", months: [5, 6, 7] }],
  identification: [
    "It always grows on a woody shrub or tree. Trace each head back to bark.",
    "The flat, creamy heads are 10–25 cm across. Their stalks fork again and again, unlike the spokes of an umbrella.",
    "Each tiny flower has five rounded, joined petals and five pale yellow pollen tips.",
    "The leaves grow in opposite pairs, each with 5–7 toothed leaflets. They are never ferny.",
    "Fresh flowers smell sweetly of muscat grapes, and old ones of cats.",
  ],
  unreliableTests: [
    "Don’t trust height: deadly hemlock can top 2 m, and it grows up through elder bushes.",
    "Don’t trust bark alone: wayfaring-tree, guelder-rose and firethorn are woody, with similar heads, and are not for eating. None of them has leaves divided into separate leaflets.",
  ],
  harmlessConfusions: [],
  cautions: [
    "Infuse and strain the flowers, or cook them. Eaten raw in quantity, they can upset the stomach.",
    "Use only the flowers, and trim off the stalks. The leaves, bark and green stalks can release cyanide.",
    "Never take white flower heads from a soft green stem that rises from the ground.",
    "Check for giant hogweed before you reach into the bush.",
    "Home-made fizz can burst glass. Use bottles made for pressure, and let the gas out regularly.",
    "Leave most of the heads to become berries.",
  ],
  harvestDescription:
    "On a dry, sunny morning, snip creamy heads whose flowers have just opened. Follow each one back to a woody branch before you cut, and pass over any that are browning.",
  foragingNotes: [
    "Look along sunny hedges, wood edges and towpaths, away from traffic. The season starts in late May in the south and runs into July further north.",
    "Shake out the insects and snip the flowers from their green stalks. Steep them in hot syrup with lemon and strain for cordial, or fry them in a light batter. Use them the day that you pick.",
    "The flavour is all muscat grape, pear and honey, and is never better than with gooseberries.",
    "Every head that you take is a bunch of berries lost to the birds, so spread your picking over several bushes.",
  ],
  lookAlikes: [
    {
      ...HEMLOCK,
      distinguishingFeatures:
        "Hemlock has a green, hollow stem, usually blotched with purple, and ferny leaves. It can grow up through an elder bush. Elderflowers always come from a woody branch with bark.",
      differences: [
        {
          feature: "Stem",
          edibleTrait: "Woody branch with bark",
          lookAlikeTrait: "Green, hollow, hairless, usually purple-blotched",
        },
        {
          feature: "Leaves",
          edibleTrait: "In opposite pairs; 5–7 broad leaflets",
          lookAlikeTrait: "Set singly; finely cut and fern-like",
        },
        {
          feature: "Flower head",
          edibleTrait: "Cream, flat, unevenly branched",
          lookAlikeTrait: "Small, white, on umbrella spokes from one point",
        },
      ],
    },
    {
      ...HEMLOCK_WATER_DROPWORT,
      distinguishingFeatures:
        "Hemlock water-dropwort carries domes of white pompoms on a green, grooved stem, and can grow through elder on wet ground. Elderflowers form one flat, creamy plate on a woody branch.",
      differences: [
        {
          feature: "Stem",
          edibleTrait: "Woody branch with bark",
          lookAlikeTrait: "Green, hollow, grooved, hairless, with no blotches",
        },
        { feature: "Leaves", edibleTrait: "5–7 broad leaflets", lookAlikeTrait: "Much divided, like flat parsley" },
        {
          feature: "Flower head",
          edibleTrait: "One flat, creamy plate",
          lookAlikeTrait: "A dome of separate white pompoms on spokes",
        },
        {
          feature: "Where it grows",
          edibleTrait: "Hedges and wood edges, but riverbanks too",
          lookAlikeTrait: "Ditches and watersides; can grow through elder",
        },
      ],
    },
    {
      ...COWBANE,
      distinguishingFeatures:
        "Cowbane rises from water or mud on a hollow green stem, with white flowers on umbrella spokes. Elderflowers are creamy, unevenly branched and borne on wood.",
      differences: [
        {
          feature: "Stem",
          edibleTrait: "Woody branch with bark",
          lookAlikeTrait: "Green, hollow, hairless; rooted in water or mud",
        },
        {
          feature: "Leaves",
          edibleTrait: "In opposite pairs; divided once into oval leaflets",
          lookAlikeTrait: "Set singly; divided 2–3 times into narrow, sharply toothed leaflets",
        },
        {
          feature: "Flower head",
          edibleTrait: "Cream, unevenly branched",
          lookAlikeTrait: "White, on umbrella spokes",
        },
      ],
    },
    {
      ...GIANT_HOGWEED,
      distinguishingFeatures:
        "Don’t touch giant hogweed, which has a very thick, bristly, purple-blotched stem and can be as tall as a small tree. Elder has woody branches and far smaller leaves and flower heads.",
      differences: [
        {
          feature: "Stem",
          edibleTrait: "Woody branch with bark",
          lookAlikeTrait: "Very thick, bristly, purple-blotched; don’t touch",
        },
        { feature: "Leaves", edibleTrait: "About 20–30 cm long", lookAlikeTrait: "Jagged, 1 m or more across" },
        {
          feature: "Flower head",
          edibleTrait: "Cream, 10–25 cm across",
          lookAlikeTrait: "White, up to 80 cm across, on many spokes",
        },
      ],
    },
    {
      ...HOGWEED,
      distinguishingFeatures:
        "Hogweed has a hollow, bristly stem and spoked flower heads with large, notched outer petals. Elderflowers have equal, rounded petals and grow from a woody branch.",
      differences: [
        {
          feature: "Stem",
          edibleTrait: "Woody branch with bark",
          lookAlikeTrait: "Hollow, ridged, bristly; sap blisters skin in sunlight",
        },
        {
          feature: "Flowers",
          edibleTrait: "Equal, rounded petals",
          lookAlikeTrait: "On spokes; outer petals enlarged and notched",
        },
      ],
    },
    {
      ...DWARF_ELDER,
      distinguishingFeatures:
        "Dwarf elder, or danewort, has green, grooved stems and flowers with red-purple pollen tips. True elder is woody, and its pollen tips are pale yellow.",
      differences: [
        { feature: "Stem", edibleTrait: "Woody branch with bark", lookAlikeTrait: "Green, grooved, 1–2 m, in patches" },
        { feature: "Pollen tips", edibleTrait: "Pale yellow", lookAlikeTrait: "Red-purple; petals often tinged pink" },
        {
          feature: "Leaves",
          edibleTrait: "5–7 oval leaflets",
          lookAlikeTrait: "Usually 7–13 narrow leaflets; leafy flaps at the foot of the stalk",
        },
      ],
    },
    {
      ...ROWAN,
      distinguishingFeatures:
        "Rowan is woody too, but has fluffy-looking flowers, smooth silvery bark and about 11–17 leaflets to a leaf. Elder has corky bark and 5–7 leaflets.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "In opposite pairs; 5–7 leaflets",
          lookAlikeTrait: "Set singly; about 11–17 leaflets",
        },
        {
          feature: "Flowers",
          edibleTrait: "Five pollen stalks each",
          lookAlikeTrait: "About 20 pollen stalks each, so they look fluffy",
        },
        { feature: "Bark", edibleTrait: "Corky, furrowed", lookAlikeTrait: "Smooth, silvery" },
      ],
    },
    {
      ...DOGWOOD,
      distinguishingFeatures:
        "Dogwood is woody too, but has four narrow petals and undivided leaves. Elder has five rounded petals and toothed leaflets.",
      differences: [
        { feature: "Flowers", edibleTrait: "Five rounded petals", lookAlikeTrait: "Four narrow, pointed petals" },
        {
          feature: "Leaves",
          edibleTrait: "Toothed leaflets",
          lookAlikeTrait: "Undivided, untoothed, with curved veins",
        },
      ],
    },
  ],
});
