import { defineSpecies } from "@/catalogue/defineSpecies";
import { FIELD_BINDWEED } from "@/catalogue/harmfulPlants";
import { LORDS_AND_LADIES } from "@/catalogue/poisonous/lords-and-ladies";

export const COMMON_SORREL = defineSpecies({
  id: "common-sorrel",
  commonName: "Common sorrel",
  scientificName: "Rumex acetosa",
  synonyms: ["Acetosa pratensis"],
  otherNames: [
    "sorrel",
    "wild sorrel",
    "sour dock",
    "sour ducks",
    "spinach dock",
    "vinegar leaves",
    "green sauce",
    "sourocks",
  ],
  habitats: ["grassland", "hedgerow"],
  freeTier: false,
  partSeasons: [{ part: "leaves", months: [3, 4, 5, 6, 7, 8, 9, 10] }],
  identification: [
    "Rosettes grow in open grass, and are at their best from March to May.",
    "The leaves are hairless, oblong and arrow-shaped.",
    "Each has two sharply pointed tails, aimed back along the stalk.",
    "The upper leaves clasp the stem, and there is a papery sheath at each joint.",
    "Slim, rusty-red flower spikes rise in early summer.",
    "Sheep’s sorrel is a smaller relative, with tails that flare sideways.",
  ],
  unreliableTests: [
    "Don’t trust small size, a lack of spots or an open site: lords-and-ladies can be small and plain, and can grow in grass.",
    "Don’t trust pointed tails alone: lords-and-ladies can look pointed too, so check the veins as well. Never test by tasting.",
  ],
  harmlessConfusions: [],
  cautions: [
    "Leaves from wet, grazed ground must be cooked, as they can carry liver fluke, a parasite. Boil them: washing or wilting is not enough.",
    "Discard any wrinkled, downy leaf. Young foxglove, which is deadly, has been picked by mistake for sorrel.",
    "It is high in oxalic acid, so keep to small portions and don’t eat it daily. Very large amounts can injure the kidneys, and have been reported to kill.",
    "Avoid it if you have kidney disease, kidney stones, gout or rheumatoid arthritis.",
    "The oxalic acid stays in a soup. Children and anyone who is pregnant should have only a tiny amount, cooked or raw.",
    "It reacts with aluminium and cast-iron pans.",
  ],
  harvestDescription:
    "Pinch off tender young leaves from the middle of the rosette. Take them one at a time, checking the tails and the veins of each.",
  foragingNotes: [
    "Look in old meadows and on grassy banks. A rusty haze over a field in June shows you where to come back for fresh leaves in autumn and spring.",
    "From dry ground, shred a few washed leaves into a salad, or melt them in butter as a sauce for fish or eggs. They turn khaki as soon as they are heated. Use a stainless steel or enamel pan.",
    "The flavour is bright and sharp, like lemon and green apple skin, so a little goes a long way.",
    "Take two or three leaves from each plant, and keep to the edge of hay meadows. The caterpillars of the small copper butterfly feed on what you leave.",
  ],
  lookAlikes: [
    {
      ...LORDS_AND_LADIES,
      distinguishingFeatures:
        "Lords-and-ladies has broad, glossy leaves with a bold net of veins, and a border vein just inside the edge. Sorrel has narrow leaves with sharp tails, faint veins and no border vein.",
      differences: [
        {
          feature: "Leaf lobes",
          edibleTrait: "Narrow and sharp, as if snipped",
          lookAlikeTrait: "Broad, usually round-tipped",
        },
        {
          feature: "Veins",
          edibleTrait: "Faint, with no border vein",
          lookAlikeTrait: "A bold net, with a border vein inside the edge",
        },
        {
          feature: "Leaf shape",
          edibleTrait: "A narrow oblong",
          lookAlikeTrait: "A broad, glossy triangle, sometimes dark-spotted",
        },
        {
          feature: "Flowers",
          edibleTrait: "Rusty spikes",
          lookAlikeTrait: "A pale hood round a club; red berries later",
        },
      ],
    },
    {
      ...FIELD_BINDWEED,
      distinguishingFeatures:
        "Field bindweed has arrow-shaped leaves spaced along a trailing or twining stem. Sorrel’s leaves spring from one rosette, and it never twines.",
      differences: [
        {
          feature: "Growth",
          edibleTrait: "Leaves from one rosette",
          lookAlikeTrait: "Leaves spaced along a trailing or twining stem",
        },
        { feature: "Leaf lobes", edibleTrait: "Point backwards", lookAlikeTrait: "Spread outwards" },
        { feature: "Flowers", edibleTrait: "Tiny, reddish", lookAlikeTrait: "White or pink trumpets" },
      ],
    },
  ],
});
