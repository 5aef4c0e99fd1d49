import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const WHITE_BRYONY: PoisonousPlant = {
  id: "white-bryony",
  name: "White bryony",
  scientificName: "Bryonia dioica",
  synonyms: [],
  otherNames: ["English mandrake"],
  severity: "deadly",
  effects:
    "Causes vomiting and violent diarrhoea, and can lead to kidney damage, fits and collapse. The root has killed, and the berries could too.",
  identification: [
    "A bristly climber, 2–4 m long, with tendrils coiled like springs.",
    "The leaves are rough and matt, usually with five lobes.",
    "Greenish-white, veined flowers open from May to September.",
    "Dull red, pea-sized berries stay on the withered stems.",
    "The huge, pale root has been mistaken for parsnip or turnip.",
  ],
  habitatDescription: "Hedges and wood edges, mainly in lowland England.",
  toxicParts: "Every part, and the root and berries most of all, even when dried. The poisons are cucurbitacins.",
  contactHazard: "The sap can redden and blister the skin.",
  symptoms: [
    "Vomiting and severe cramps",
    "Violent diarrhoea, sometimes with blood",
    "Dizziness, a fast pulse and trouble breathing",
    "Kidney damage, fits and collapse",
  ],
  onset: "Within a few hours.",
};
