import { defineSpecies } from "@/catalogue/defineSpecies";
import { LESSER_CELANDINE } from "@/catalogue/harmfulPlants";
import { DOGS_MERCURY } from "@/catalogue/poisonous/dogs-mercury";

export const GARLIC_MUSTARD = defineSpecies({
  id: "garlic-mustard",
  commonName: "Garlic mustard",
  scientificName: "Alliaria petiolata",
  synonyms: ["Alliaria officinalis", "Sisymbrium alliaria"],
  otherNames: [
    "Jack-by-the-hedge",
    "hedge garlic",
    "Jack-in-the-bush",
    "poor man’s mustard",
    "sauce-alone",
    "penny hedge",
  ],
  habitats: ["hedgerow", "woodland"],
  freeTier: false,
  partSeasons: [
    { part: "leaves", months: [3, 4, 5, 9, 10, 11] },
    { part: "flowers", months: [4, 5, 6] },
    { part: "seeds", months: [7, 8] },
  ],
  identification: [
    "In its first year it is a rosette of kidney-shaped, scalloped, deeply veined leaves.",
    "In its second, a stem rises to 1 m, with toothed, heart-shaped or triangular leaves set singly along it.",
    "The leaves are thin and nearly hairless, and don’t sting.",
    "They smell mildly of garlic when crushed.",
    "Small white flowers with four petals open at the top, followed by thin, upright pods.",
  ],
  unreliableTests: [
    "Don’t trust the garlic smell: it lingers on your fingers, so the wrong leaf can seem to pass, and it fades in autumn leaves.",
  ],
  harmlessConfusions: [
    "Ground-ivy has square, creeping stems with paired leaves, a minty smell and lipped violet flowers. Garlic mustard grows as a rosette, and its flowers are white crosses.",
    "Common dog-violet has small, neat, finely toothed hearts with no smell, and spurred violet flowers with five petals. Garlic mustard’s leaves are coarsely scalloped.",
  ],
  cautions: [
    "Pick the leaves singly. Deadly dog’s mercury and poisonous lords-and-ladies share the hedge bottom.",
    "Avoid it if you are allergic to mustard.",
    "It releases some cyanide, most of all from young first-year leaves. Keep to modest portions. Chopping and briefly boiling the leaves reduces it.",
    "Check flower heads for the eggs of the orange-tip butterfly.",
    "You need the landowner’s permission to uproot it (Wildlife and Countryside Act 1981, section 13).",
  ],
  harvestDescription:
    "Pinch off the tender upper leaves and a few flower tips in spring, and fresh rosette leaves in autumn. In summer, shake the black seeds from dry pods into a bag.",
  foragingNotes: [
    "Look on the shady side of hedges, and along wood edges and lanes, where it often stands in a long, pale green row.",
    "Chop a few upper leaves into a salad or a green sauce for lamb or fish. Briefly boil rosette leaves first, in any season. Scatter the flowers as a garnish, and crush the seeds as a spice.",
    "Gentle garlic comes first, then mustard and a slight bitterness that grows as the plant ages.",
    "Take a leaf or two from each plant. Orange-tip butterflies lay their tiny orange eggs just under the flowers, and the caterpillars eat the pods, so leave most of both.",
  ],
  lookAlikes: [
    {
      ...DOGS_MERCURY,
      distinguishingFeatures:
        "Dog’s mercury is not much alike, but it shares the hedge bottom and is picked by accident. Dog’s mercury has pointed oval leaves in opposite pairs. Garlic mustard’s leaves are heart- or kidney-shaped, and set singly.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "Set singly; heart- or kidney-shaped",
          lookAlikeTrait: "In opposite pairs; pointed ovals",
        },
        { feature: "Leaf edge", edibleTrait: "Large, uneven teeth", lookAlikeTrait: "Small, even, blunt teeth" },
        { feature: "Flowers", edibleTrait: "White, with four petals", lookAlikeTrait: "Tiny, green, on thin spikes" },
      ],
    },
    {
      ...LESSER_CELANDINE,
      distinguishingFeatures:
        "Lesser celandine has fleshy, glossy, often marbled leaves and shiny yellow flowers. Garlic mustard’s leaves are thin, matt and wrinkled, with a scalloped edge.",
      differences: [
        {
          feature: "Leaf surface",
          edibleTrait: "Thin, matt, wrinkled",
          lookAlikeTrait: "Fleshy, glossy, often marbled",
        },
        {
          feature: "Leaf edge",
          edibleTrait: "Evenly scalloped on rosette leaves",
          lookAlikeTrait: "Smooth or shallowly angled",
        },
        {
          feature: "Flowers",
          edibleTrait: "White, with four petals",
          lookAlikeTrait: "Yellow, with 7–12 shiny petals",
        },
        { feature: "Smell, clean hands only", edibleTrait: "Garlic", lookAlikeTrait: "No garlic smell" },
      ],
    },
  ],
});
