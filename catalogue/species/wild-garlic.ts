import { defineSpecies } from "@/catalogue/defineSpecies";
import { BLUEBELL } from "@/catalogue/harmfulPlants";
import { DOGS_MERCURY } from "@/catalogue/poisonous/dogs-mercury";
import { FOXGLOVE } from "@/catalogue/poisonous/foxglove";
import { LILY_OF_THE_VALLEY } from "@/catalogue/poisonous/lily-of-the-valley";
import { LORDS_AND_LADIES } from "@/catalogue/poisonous/lords-and-ladies";
import { MEADOW_SAFFRON } from "@/catalogue/poisonous/meadow-saffron";

export const WILD_GARLIC = defineSpecies({
  id: "wild-garlic",
  commonName: "Wild garlic",
  scientificName: "Allium ursinum",
  synonyms: [],
  otherNames: [
    "ramsons",
    "wood garlic",
    "bear’s garlic",
    "broad-leaved garlic",
    "buckrams",
    "ransoms",
    "stinking Jenny",
  ],
  habitats: ["woodland", "hedgerow"],
  freeTier: true,
  partSeasons: [
    { part: "leaves", months: [3, 4, 5] },
    { part: "flowers", months: [4, 5, 6] },
    { part: "seeds", months: [5, 6] },
  ],
  identification: [
    "It carpets damp, shady woods in spring.",
    "Each leaf rises from the ground on a stalk of its own.",
    "The blade is soft and pointed, with no teeth or lobes, and is dull underneath.",
    "The veins run lengthwise, from base to tip.",
    "Every leaf smells of garlic when crushed, though smell alone proves nothing.",
    "White, six-pointed stars open in one cluster on a bare, angled stalk.",
  ],
  unreliableTests: [
    "Don’t trust the smell: it clings to your fingers and fills the wood, so a poisonous leaf can seem to pass.",
    "Don’t trust lengthwise veins alone: lily-of-the-valley and meadow saffron, both deadly, have them too.",
    "Don’t trust a single leaf on its own stalk: a flowerless shoot of deadly lily-of-the-valley may have only one. Check that the leaf is soft, and dull beneath.",
    "Don’t trust a lack of spots or lobes: young lords-and-ladies may have neither. Never test by tasting.",
  ],
  harmlessConfusions: [],
  cautions: [
    "Pick one leaf at a time, and sort them again at home. Poisonous plants grow inside the patch.",
    "Vomiting or diarrhoea within a day of eating it is an emergency: call 999 or go to A&E at once, and take a sample. Meadow saffron poisoning can start hours later, so if you suspect a wrong leaf, don’t wait for symptoms.",
    "Avoid it if you are allergic to onion or garlic. Large amounts upset the stomach and may add to the effect of blood thinners.",
    "It is poisonous to dogs and cats.",
    "Home-made pesto or oil carries a risk of botulism. Keep it in the fridge and use it within three days, or freeze it.",
    "Leave the bulbs. You need the landowner’s permission to uproot any wild plant (Wildlife and Countryside Act 1981, section 13).",
  ],
  harvestDescription:
    "Pick young leaves one by one, low on the stalk, and look at each before it goes in the basket. Later, snip a few flower heads, and then the seed heads while they are still green.",
  foragingNotes: [
    "Look in damp old woods, beside streams and on shady hedge banks. The leaves are at their best before the flowers open.",
    "Sort and wash the leaves one at a time. Shred them into butter or pesto, or stir them into soup or eggs at the last moment. Scatter the flowers over a salad, and pickle the green seeds like capers.",
    "Raw, it is hot and grassy, between garlic and chives. A few seconds of heat turn it sweet and mild.",
    "Take a leaf from each plant, and work from the path so that you don’t trample the carpet. The bulbs that you leave are next spring’s crop.",
  ],
  lookAlikes: [
    {
      ...MEADOW_SAFFRON,
      distinguishingFeatures:
        "Meadow saffron has thick, stalkless leaves wrapped in one tuft. Wild garlic has one soft leaf to each stalk.",
      differences: [
        {
          feature: "Leaf stalk",
          edibleTrait: "A slender stalk to every leaf",
          lookAlikeTrait: "No stalk; several leaves wrapped in one tuft",
        },
        {
          feature: "Leaf texture",
          edibleTrait: "Soft, thin, dull beneath",
          lookAlikeTrait: "Thick, stiff or rubbery, glossy on both sides",
        },
        {
          feature: "Flowers",
          edibleTrait: "White stars in spring",
          lookAlikeTrait: "None in spring, though there may be a green pod; pink goblets in autumn",
        },
        { feature: "Smell, clean hands only", edibleTrait: "Garlic", lookAlikeTrait: "No garlic smell" },
      ],
    },
    {
      ...LILY_OF_THE_VALLEY,
      distinguishingFeatures:
        "Lily-of-the-valley usually has two or three firm leaves rolled round one stem, glossy beneath. Wild garlic has one soft leaf to each stalk, dull beneath.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "One to each stalk",
          lookAlikeTrait: "Two or three, rolled round a shared stem; sometimes only one",
        },
        { feature: "Leaf underside", edibleTrait: "Dull", lookAlikeTrait: "Glossy, on a firm leaf" },
        {
          feature: "Flowers",
          edibleTrait: "A cluster of stars",
          lookAlikeTrait: "Nodding bells along one side of the stalk",
        },
        { feature: "Smell, clean hands only", edibleTrait: "Garlic", lookAlikeTrait: "No garlic smell" },
      ],
    },
    {
      ...DOGS_MERCURY,
      distinguishingFeatures:
        "Dog’s mercury is not much alike, but it grows among wild garlic and gets caught up in handfuls. Dog’s mercury has pairs of toothed leaves on an upright stem. Wild garlic’s smooth-edged leaves rise singly from the ground.",
      differences: [
        { feature: "Leaf edge", edibleTrait: "Smooth", lookAlikeTrait: "Finely toothed" },
        {
          feature: "Growth",
          edibleTrait: "Single leaves from the ground",
          lookAlikeTrait: "Leaves in opposite pairs on an upright, downy stem",
        },
        { feature: "Veins", edibleTrait: "Lengthwise", lookAlikeTrait: "Branching" },
        { feature: "Flowers", edibleTrait: "White stars", lookAlikeTrait: "Tiny, green, on thin spikes" },
      ],
    },
    {
      ...FOXGLOVE,
      stage: "young rosette",
      distinguishingFeatures:
        "Foxglove is not much alike, but it shares the same woods and can be picked in a hurry. Foxglove leaves are wrinkled, downy and finely toothed. Wild garlic’s are smooth and hairless.",
      differences: [
        { feature: "Leaf surface", edibleTrait: "Smooth, hairless", lookAlikeTrait: "Wrinkled, downy" },
        { feature: "Leaf edge", edibleTrait: "Smooth", lookAlikeTrait: "Small, blunt teeth" },
        { feature: "Veins", edibleTrait: "Lengthwise", lookAlikeTrait: "Netted" },
      ],
    },
    {
      ...LORDS_AND_LADIES,
      distinguishingFeatures:
        "Lords-and-ladies has netted veins and usually two backward lobes, and often grows inside the patch. Wild garlic has no lobes, and its veins run from base to tip.",
      differences: [
        {
          feature: "Veins",
          edibleTrait: "Lengthwise, unbranched",
          lookAlikeTrait: "Netted, with a border vein just inside the edge",
        },
        {
          feature: "Leaf base",
          edibleTrait: "Tapers to the stalk",
          lookAlikeTrait: "Two backward lobes, which young leaves may lack",
        },
        {
          feature: "Leaf surface",
          edibleTrait: "Plain, flat",
          lookAlikeTrait: "Glossy, puckered, sometimes dark-spotted",
        },
        { feature: "Flowers", edibleTrait: "White stars", lookAlikeTrait: "A pale hood round a purple or yellow club" },
      ],
    },
    {
      ...BLUEBELL,
      distinguishingFeatures:
        "Bluebells come up in the same woods, with narrow, glossy, stalkless leaves. Wild garlic has a broad, thin blade on a stalk.",
      differences: [
        { feature: "Leaf shape", edibleTrait: "A broad blade on a stalk", lookAlikeTrait: "A narrow, stalkless strap" },
        {
          feature: "Leaf texture",
          edibleTrait: "Thin, dull beneath",
          lookAlikeTrait: "Fleshy and glossy, with slimy sap",
        },
        { feature: "Flowers", edibleTrait: "White stars", lookAlikeTrait: "Drooping bells, blue or rarely white" },
      ],
    },
  ],
});
