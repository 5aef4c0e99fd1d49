import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const FOXGLOVE: PoisonousPlant = {
  id: "foxglove",
  name: "Foxglove",
  scientificName: "Digitalis purpurea",
  synonyms: [],
  otherNames: ["fairy bells", "dead man’s bells", "fairy gloves"],
  severity: "deadly",
  effects:
    "Causes vomiting, confusion and a slow or irregular pulse, and can stop the heart. It stays poisonous when cooked or dried.",
  identification: [
    "In its first year it is a rosette of soft, wrinkled, downy leaves.",
    "The leaf edge has fine, blunt teeth. Comfrey, for which it is mistaken, has bristly, untoothed leaves.",
    "Each leaf tapers into a winged stalk.",
    "In its second year it sends up a one-sided flower spike, up to 1.8 m tall.",
    "The flowers are pink-purple or white tubes, spotted inside, from June to September.",
  ],
  habitatDescription: "Woods, hedge banks, rough grassland, sea cliffs and gardens.",
  toxicParts:
    "Every part, even when dried or boiled, and the water in its vase. The poisons (cardiac glycosides) act on the heart.",
  contactHazard: "A brief touch is low risk, but it may irritate the skin. Wash your hands.",
  symptoms: [
    "Nausea, vomiting, diarrhoea and stomach pain",
    "Dizziness and confusion",
    "Blurred or yellow-tinged sight",
    "A slow or irregular pulse, and cardiac arrest",
  ],
  onset: "Within a few hours. Effects on the heart can come later and last for days.",
};
