import { defineSpecies } from "@/catalogue/defineSpecies";
import { BUTTERBUR, RHUBARB } from "@/catalogue/harmfulPlants";
import { DEADLY_NIGHTSHADE } from "@/catalogue/poisonous/deadly-nightshade";
import { FOXGLOVE } from "@/catalogue/poisonous/foxglove";

export const BURDOCK = defineSpecies({
  id: "burdock",
  commonName: "Burdock",
  scientificName: "Arctium minus",
  synonyms: ["Lappa minor", "Arctium pubens"],
  otherNames: [
    "lesser burdock",
    "greater burdock",
    "beggar’s buttons",
    "sticky bobs",
    "clotbur",
    "cockle buttons",
    "gobo",
  ],
  habitats: ["hedgerow", "woodland"],
  freeTier: false,
  partSeasons: [
    { part: "roots", months: [3, 4, 9, 10, 11] },
    { part: "shoots", months: [5, 6] },
  ],
  identification: [
    "It lives for two years: first as a rosette of leaves, then as a branched stem with burs.",
    "The leaves are very large and dull, with a heart-shaped base, a wavy edge and grey felt beneath.",
    "Purple, thistle-like flowers sit in globes of hooks.",
    "There is one deep, tapering root, with brown skin and white flesh.",
    "Greater burdock (Arctium lappa) has solid leaf stalks and bigger burs, and is prepared in the same way.",
  ],
  unreliableTests: [
    "Don’t trust a pale, downy underside, or the colour of the stalk and central rib: deadly foxglove can match them.",
    "Don’t trust a root without its leaves, even if old burs stand nearby: it could belong to another plant.",
  ],
  harmlessConfusions: [],
  cautions: [
    "The roots must be well cooked. They contain inulin, a fibre that causes wind. Peel the young stems.",
    "Take a root or stem only while it is attached to leaves that you have identified, and only from a plant that has not yet flowered.",
    "You need the landowner’s permission to uproot it (Wildlife and Countryside Act 1981, section 13).",
    "It can affect people who are allergic to the daisy family, and can cause a skin rash.",
    "The hairs inside the burs irritate the eyes, skin and airways.",
    "Avoid it if you are pregnant or breastfeeding. Ask a pharmacist first if you take diabetes medicine, water tablets or blood thinners.",
    "Field edges may be sprayed.",
  ],
  harvestDescription:
    "With permission, dig the root of a leafy rosette in its first autumn or the next spring, keeping the leaves attached. In May and June, cut young flower stems while they still bend, checking the lowest leaves first: foxglove sends up its stems then too.",
  foragingNotes: [
    "Look along tracks, hedges and woodland clearings. Choose a plant in loose, stone-free soil, since the root can go down further than your spade.",
    "Scrub and peel the root, slice it thinly, then simmer, braise or roast it until tender. Peel the stems down to their pale core, and steam them.",
    "The root is sweet, earthy and nutty, much like Jerusalem artichoke. The stems are closer to globe artichoke.",
    "Digging kills the plant, so take one or two only where there are many, and fill in the hole. Leave the rest to flower for bees and seed for goldfinches.",
  ],
  lookAlikes: [
    {
      ...FOXGLOVE,
      stage: "young rosette",
      distinguishingFeatures:
        "Young foxglove really is similar. Foxglove leaves are velvety and finely toothed, and taper into a winged stalk. Burdock leaves are wavy-edged and heart-shaped at the base, on a distinct stalk.",
      differences: [
        {
          feature: "Leaf base",
          edibleTrait: "Heart-shaped, on a distinct stalk",
          lookAlikeTrait: "Tapers into a winged stalk",
        },
        { feature: "Leaf edge", edibleTrait: "Wavy", lookAlikeTrait: "Small, even, blunt teeth" },
        { feature: "Top of leaf", edibleTrait: "Dull, coarse", lookAlikeTrait: "Velvety, finely wrinkled" },
        { feature: "Root", edibleTrait: "One thick, deep root", lookAlikeTrait: "Shallow, fibrous" },
        {
          feature: "Flowers",
          edibleTrait: "Hooked, purple-tipped burs",
          lookAlikeTrait: "A tall spike of spotted tubes",
        },
      ],
    },
    {
      ...DEADLY_NIGHTSHADE,
      stage: "root",
      distinguishingFeatures:
        "The roots look alike, so throw away any that has lost its leaves. Deadly nightshade has pointed oval leaves, green beneath, on upright stems. Burdock has a rosette of heart-shaped leaves, felted beneath.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "In a ground rosette; heart-shaped, felted beneath",
          lookAlikeTrait: "On upright stems; pointed ovals with a tapering base, green beneath",
        },
        {
          feature: "Flowers and fruit",
          edibleTrait: "Hooked burs",
          lookAlikeTrait: "Dull purple bells, then glossy black berries",
        },
        {
          feature: "Root",
          edibleTrait: "Can be identified only with its leaves attached",
          lookAlikeTrait: "Thick, pale and very like burdock’s; discard any loose root",
        },
      ],
    },
    {
      ...RHUBARB,
      stage: "leaf blades",
      distinguishingFeatures:
        "Rhubarb turns up where garden waste is dumped, with smooth, juicy stalks and leaves that are green beneath. Burdock has downy, grooved stalks and grey felt under its leaves.",
      differences: [
        { feature: "Leaf underside", edibleTrait: "Grey felt", lookAlikeTrait: "Green, with no felt" },
        { feature: "Leaf stalk", edibleTrait: "Grooved, downy", lookAlikeTrait: "Thick, smooth, juicy, often red" },
        { feature: "Flowers", edibleTrait: "Hooked burs", lookAlikeTrait: "A tall cream plume" },
      ],
    },
    {
      ...BUTTERBUR,
      distinguishingFeatures:
        "Butterbur forms colonies of huge, round, toothed leaves on wet ground. Burdock grows as separate rosettes, with leaves longer than they are wide.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "Longer than they are wide",
          lookAlikeTrait: "Round, toothed, up to 90 cm across",
        },
        {
          feature: "Growth",
          edibleTrait: "Separate rosettes, each on one deep root",
          lookAlikeTrait: "Colonies on wet ground, from creeping underground stems",
        },
        {
          feature: "Flowers",
          edibleTrait: "Burs in summer",
          lookAlikeTrait: "Pink spikes in early spring, before the leaves",
        },
      ],
    },
  ],
});
