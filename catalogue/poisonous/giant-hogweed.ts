import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const GIANT_HOGWEED: PoisonousPlant = {
  id: "giant-hogweed",
  name: "Giant hogweed",
  scientificName: "Heracleum mantegazzianum",
  synonyms: [],
  otherNames: ["giant cow parsnip"],
  severity: "harmful",
  effects: "In daylight its sap burns the skin, leaving large blisters and scars. It can also injure the eyes.",
  identification: [
    "Leafy and about 1 m tall in spring, then 3–5 m tall in flower.",
    "The thick, hollow, ridged stem has purple blotches and stiff white bristles.",
    "The sharply jagged leaves are 1 m or more across.",
    "White umbrella-shaped flower heads, up to 80 cm wide, open in June and July.",
  ],
  habitatDescription: "Riverbanks, paths, railways, wood edges and waste ground.",
  toxicParts: "The sap, in every part. Its chemicals (furanocoumarins) make skin burn in daylight.",
  contactHazard:
    "Never touch it: sap and daylight together cause severe burns and can damage the eyes. Wash at once with soap and cold water, keep the skin covered from light for at least 48 hours, and get medical advice.",
  symptoms: [
    "No pain at first",
    "Red, burning skin, then large blisters",
    "Dark marks and scars",
    "Skin that reacts to sun for months or years",
    "Eye injury",
  ],
  onset: "Skin reacts to light from about 15 minutes after contact. Blisters follow in 24–48 hours.",
};
