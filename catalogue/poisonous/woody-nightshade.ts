import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const WOODY_NIGHTSHADE: PoisonousPlant = {
  id: "woody-nightshade",
  name: "Woody nightshade",
  scientificName: "Solanum dulcamara",
  synonyms: [],
  otherNames: ["bittersweet"],
  severity: "deadly",
  effects:
    "Causes a burning throat, vomiting and drowsiness and, rarely, fits and breathing failure. Deaths have been reported, mostly of children.",
  identification: [
    "A scrambler, woody at the base, with no prickles or tendrils.",
    "The leaves are pointed and untoothed, often with two small lobes at the base.",
    "The flowers are swept-back purple stars with a yellow cone, from June to September.",
    "Egg-shaped berries hang in bunches, often green, orange and red together.",
    "It is often miscalled deadly nightshade, which is a different plant.",
  ],
  habitatDescription: "Hedges, wood edges, wet ground and shingle beaches, often threaded through other plants.",
  toxicParts: "Every part, and the green berries and leaves most of all. The poisons are related to solanine.",
  contactHazard: "Touching it is low risk, but the sap may irritate the skin.",
  symptoms: [
    "A burning throat, vomiting, diarrhoea and stomach pain",
    "Headache, dizziness and drowsiness",
    "Sweating, a fast pulse and wide pupils",
    "Rarely, fits and breathing failure",
  ],
  onset: "Within hours, but it can take most of a day.",
};
