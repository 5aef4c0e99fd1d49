import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const MONKSHOOD: PoisonousPlant = {
  id: "monkshood",
  name: "Monkshood",
  scientificName: "Aconitum napellus",
  synonyms: [],
  otherNames: ["wolfsbane", "aconite"],
  severity: "deadly",
  effects:
    "Numbs the mouth and limbs, then causes paralysis and an irregular pulse. It can stop the heart within hours.",
  identification: [
    "An upright plant, about 1–1.5 m tall.",
    "The dark, hairless leaves are cut like a hand into narrow segments. They have been mistaken for parsley.",
    "Spikes of blue-violet, helmet-shaped flowers open from May to September.",
    "The dark, tapering root has been mistaken for horseradish.",
  ],
  habitatDescription: "Shady streamsides in south-west England and Wales, and as a garden escape elsewhere.",
  toxicParts: "Every part, and the roots most of all. The poison is aconitine.",
  contactHazard:
    "Never handle it with bare hands. The sap can pass through skin, especially cuts, causing tingling and numbness.",
  symptoms: [
    "Tingling, burning and numbness that spread from the mouth to the limbs",
    "Vomiting, diarrhoea and sweating",
    "Weakness and paralysis",
    "An irregular pulse and cardiac arrest",
  ],
  onset: "From a few minutes to 2 hours. It can kill within hours.",
};
