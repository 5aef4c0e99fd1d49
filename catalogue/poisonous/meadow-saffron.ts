import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const MEADOW_SAFFRON: PoisonousPlant = {
  id: "meadow-saffron",
  name: "Meadow saffron",
  scientificName: "Colchicum autumnale",
  synonyms: [],
  otherNames: ["autumn crocus", "naked ladies"],
  severity: "deadly",
  effects:
    "Causes vomiting and diarrhoea, often hours later, and then organ failure. A few leaves can kill, raw or cooked, and there is no antidote.",
  identification: [
    "In spring, glossy, stalkless leaves rise wrapped together in one tuft.",
    "The leaves are rubbery and scentless, but garlic on your fingers can mislead you.",
    "A green, egg-shaped seed pod may sit among the leaves.",
    "Pink-lilac goblets appear without any leaves from August to October.",
    "Each flower has six pollen stalks (stamens). A true crocus has three.",
  ],
  habitatDescription:
    "Damp meadows and open woods, mainly in the West Midlands and the Welsh borders, and gardens anywhere.",
  toxicParts:
    "Every part, even when cooked or dried. A few leaves can kill. The poison is colchicine, which has no antidote.",
  contactHazard: "The sap may irritate the skin, so wear gloves.",
  symptoms: [
    "Nausea, vomiting, stomach pain and severe diarrhoea",
    "A spell of seeming better, which is not recovery",
    "Failure of the heart, liver, kidneys and bone marrow",
  ],
  onset: "From 30 minutes to 12 hours, and sometimes 24. Organs begin to fail after 1–3 days.",
};
