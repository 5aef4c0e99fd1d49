import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const HEMLOCK: PoisonousPlant = {
  id: "hemlock",
  name: "Hemlock",
  scientificName: "Conium maculatum",
  synonyms: [],
  otherNames: ["poison hemlock", "poison parsley"],
  severity: "deadly",
  effects: "Causes vomiting and trembling, then a spreading paralysis that can stop the breathing and kill.",
  identification: [
    "A low, ferny rosette in its first year, then usually 1.5–2.5 m tall in flower.",
    "The stem is round, hollow and hairless, with purple blotches that can be faint on young plants.",
    "The leaves are triangular and finely cut, on round, hairless stalks. Cow parsley’s stalks are grooved and slightly hairy.",
    "Small white flower heads, spoked like umbrellas, open in June and July.",
    "It may smell of mice, but don’t rely on that.",
  ],
  habitatDescription: "Verges, hedges, ditches, riverbanks and waste ground, inland and by the sea.",
  toxicParts: "Every part, including the seeds and dead stems. The main poison is coniine.",
  contactHazard:
    "The sap can cause a rash. Keep it away from cuts, eyes and mouth, and wash your hands. Never use the stems as pea-shooters.",
  symptoms: [
    "Nausea, vomiting and drooling",
    "Dizziness, trembling and wide pupils",
    "Weakness that rises from the legs",
    "Paralysis, fits and breathing failure",
  ],
  onset: "From about 20 minutes to 3 hours.",
};
