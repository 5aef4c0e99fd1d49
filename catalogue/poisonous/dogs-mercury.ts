import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const DOGS_MERCURY: PoisonousPlant = {
  id: "dogs-mercury",
  name: "Dog’s mercury",
  scientificName: "Mercurialis perennis",
  synonyms: [],
  otherNames: [],
  severity: "deadly",
  effects: "Causes vomiting, drowsiness, jaundice and kidney injury. An old report records the death of a child.",
  identification: [
    "Unbranched, downy stems, 15–40 cm tall, grow in carpets.",
    "Pointed oval leaves with fine, blunt teeth are set in opposite pairs, crowded near the top.",
    "Thin tassels of tiny green flowers appear from February to April.",
    "It smells rank, and has no sting and no milky sap.",
  ],
  habitatDescription:
    "Woodland floors and hedge bottoms, where it is easily gathered by accident in a handful of other leaves.",
  toxicParts: "Every part. Don’t rely on cooking to destroy the poison.",
  contactHazard: "Touching it is low risk. Wash your hands.",
  symptoms: [
    "Vomiting, stomach pain and diarrhoea",
    "Flushed cheeks and jaw",
    "Drowsiness",
    "Inflamed kidneys, blood in the urine and jaundice (yellow skin or eyes)",
  ],
  onset: "Within a few hours.",
};
