import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const LILY_OF_THE_VALLEY: PoisonousPlant = {
  id: "lily-of-the-valley",
  name: "Lily-of-the-valley",
  scientificName: "Convallaria majalis",
  synonyms: [],
  otherNames: ["May lily", "May bells"],
  severity: "deadly",
  effects: "Causes vomiting, dizziness and a slow or irregular pulse. Severe poisoning could stop the heart.",
  identification: [
    "Patches 10–30 cm tall spread from creeping underground stems. There is no bulb.",
    "Two firm leaves, sometimes three, are rolled together on one stalk. A shoot with no flowers may have only one.",
    "It has no garlic smell of its own, but garlic on your fingers can mislead you.",
    "Scented white bells nod along one side of the flower stalk in May and June.",
    "Red berries follow from late summer.",
  ],
  habitatDescription: "Dry woods and gardens, from which it often escapes.",
  toxicParts: "Every part, including the berries, even when dried. The poisons (cardiac glycosides) act on the heart.",
  contactHazard: "It may irritate the skin and eyes. Wash your hands.",
  symptoms: [
    "Nausea, vomiting and diarrhoea",
    "Dizziness, confusion and blurred sight",
    "A slow or irregular pulse and, in severe cases, cardiac arrest",
  ],
  onset: "Within hours.",
};
