import { defineSpecies } from "@/catalogue/defineSpecies";
import { COLTS_FOOT, COMMON_RAGWORT, GROUNDSEL } from "@/catalogue/harmfulPlants";

export const DANDELION = defineSpecies({
  id: "dandelion",
  commonName: "Dandelion",
  scientificName: "Taraxacum officinale agg.",
  synonyms: ["Taraxacum officinale", "Taraxacum agg."],
  otherNames: ["lion’s tooth", "wet-the-bed", "piss-a-bed", "pee-the-bed", "dandelion clock", "blowball"],
  habitats: ["grassland", "hedgerow"],
  freeTier: true,
  partSeasons: [
    { part: "leaves", months: [3, 4, 5, 6, 7, 8, 9, 10] },
    { part: "flowers", months: [3, 4, 5] },
    { part: "roots", months: [1, 2, 3, 10, 11, 12] },
  ],
  identification: [
    "Every leaf grows from one rosette at ground level.",
    "The leaves are thin and nearly hairless, with pointed lobes swept back towards the centre.",
    "Each flower stalk is hollow, leafless and unbranched, and carries one head.",
    "The stalk, the leaf’s central rib and the root all leak white sap.",
    "The flower head is made entirely of yellow straps, with no central disc.",
  ],
  unreliableTests: [
    "Don’t trust white sap alone: cat’s-ear, sow-thistles, wild lettuces and the poisonous spurges have it too.",
    "Don’t trust the shape of the lobes, a seed clock or bitterness: the lobes vary widely, groundsel and colt’s-foot make clocks too, and deadly foxglove is also bitter. Never test by tasting.",
  ],
  harmlessConfusions: [
    "Cat’s-ear is the commonest mix-up, along with hawkbits and hawk’s-beards. Cat’s-ear has bristly leaves with rounded lobes, and solid, wiry flower stalks that often fork.",
  ],
  cautions: [
    "Anything from wet, grazed ground must be cooked, as it can carry liver fluke, a parasite. Boil it: washing or wilting is not enough.",
    "Discard any wrinkled, downy leaf. Young foxglove, which is deadly, has been picked by mistake for dandelion.",
    "It can affect people who are allergic to the daisy family, and the sap can cause a rash.",
    "It can make you pass more urine. Ask a pharmacist first if you take lithium, water tablets, blood thinners or diabetes medicine.",
    "Avoid the root, and large amounts of any part, if you have gallstones, a blocked bile duct or kidney disease.",
    "In pregnancy, keep to ordinary food amounts. Little is known about preparations of the root.",
    "Lawns and verges may be treated with weedkiller or fouled by dogs.",
    "You need the landowner’s permission to uproot it (Wildlife and Countryside Act 1981, section 13).",
  ],
  harvestDescription:
    "Take young leaves from the heart of the rosette, and flowers when they are wide open in the sun. Dig roots from October to March, with permission, and only with their leaves attached.",
  foragingNotes: [
    "Look in dry, unsprayed meadows, gardens and hedge banks. Plants in long grass or light shade have the largest, mildest leaves.",
    "From dry ground, wash young leaves for a salad, or wilt older ones in butter. Pull the yellow petals from their green base for syrup. Scrub, chop and roast the roots for a dark, coffee-like drink.",
    "The leaves are pleasantly bitter, like chicory, and grow stronger through the summer. The petals are faintly honeyed, and the roasted root is nutty.",
    "Take a few leaves from each plant, and leave most of the flowers: they are among the first good meals of the year for bees. Fill in any hole that you dig.",
  ],
  lookAlikes: [
    {
      ...COMMON_RAGWORT,
      distinguishingFeatures:
        "Ragwort has ruffled leaves with blunt, much-cut lobes, and no milky sap. Dandelion has flat leaves with pointed lobes, white sap and one flower head to each bare stalk.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "Flat, with pointed lobes",
          lookAlikeTrait: "Ruffled, with blunt lobes that are divided again",
        },
        { feature: "Sap", edibleTrait: "Milky white", lookAlikeTrait: "Not milky" },
        {
          feature: "Stem",
          edibleTrait: "Bare and hollow, with one flower head",
          lookAlikeTrait: "Leafy, tough, branched near the top",
        },
        {
          feature: "Flowers",
          edibleTrait: "All yellow straps, with no central disc",
          lookAlikeTrait: "Flat cluster of yellow daisies, each with a central disc",
        },
      ],
    },
    {
      ...GROUNDSEL,
      distinguishingFeatures:
        "Groundsel has leafy, branched stems with clusters of tiny, tube-like flower heads. Dandelion has one wide head on each bare stalk.",
      differences: [
        { feature: "Stem", edibleTrait: "Bare, unbranched", lookAlikeTrait: "Leafy, branched" },
        {
          feature: "Flowers",
          edibleTrait: "One wide, open head",
          lookAlikeTrait: "Clusters of tiny, tube-like heads with black-tipped scales",
        },
        { feature: "Sap", edibleTrait: "Milky white", lookAlikeTrait: "Not milky" },
      ],
    },
    {
      ...COLTS_FOOT,
      distinguishingFeatures:
        "Colt’s-foot flowers in early spring on woolly, scaly stalks, usually before its leaves appear. Dandelion stalks are smooth and bare, and rise from a full rosette.",
      differences: [
        { feature: "Flower stalk", edibleTrait: "Smooth, bare", lookAlikeTrait: "Woolly, with purplish scales" },
        {
          feature: "Leaves at flowering",
          edibleTrait: "A full rosette",
          lookAlikeTrait: "Usually none; hoof-shaped, felted leaves come later",
        },
        {
          feature: "Flower centre",
          edibleTrait: "Yellow straps right to the middle",
          lookAlikeTrait: "A small disc, ringed by very fine rays",
        },
      ],
    },
  ],
});
