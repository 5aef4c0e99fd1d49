import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const LORDS_AND_LADIES: PoisonousPlant = {
  id: "lords-and-ladies",
  name: "Lords-and-ladies",
  scientificName: "Arum maculatum",
  synonyms: [],
  otherNames: ["cuckoo pint", "wild arum", "ramp"],
  severity: "harmful",
  effects:
    "Needle-like crystals burn the mouth at once and swell the lips, tongue and throat. The swelling can make it hard to breathe.",
  identification: [
    "Glossy, arrow-shaped leaves, spotted or plain, appear from late winter.",
    "Each leaf has two backward lobes, though very young leaves may lack them.",
    "The veins branch into a net, with a border vein just inside the edge.",
    "A pale green hood opens round a purple or yellow club in April and May.",
    "A leafless stalk of packed orange-red berries stands from July to September.",
  ],
  habitatDescription: "Woods, hedge bottoms and shady banks, often mixed in with wild garlic.",
  toxicParts: "Every part. It is full of needle-like crystals of calcium oxalate.",
  contactHazard: "The sap can redden or blister the skin and hurt the eyes.",
  symptoms: [
    "Burning and prickling in the mouth and throat",
    "Swollen lips, tongue or throat",
    "Vomiting and diarrhoea",
    "Rarely, trouble breathing",
  ],
  onset: "Almost at once, and usually within 25 minutes.",
};
