import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const HEMLOCK_WATER_DROPWORT: PoisonousPlant = {
  id: "hemlock-water-dropwort",
  name: "Hemlock water-dropwort",
  scientificName: "Oenanthe crocata",
  synonyms: [],
  otherNames: ["dead man’s fingers", "water hemlock"],
  severity: "deadly",
  effects: "Causes vomiting and repeated, violent fits, and can kill within 3 hours. It stays poisonous when cooked.",
  identification: [
    "Stout, hairless clumps up to 1.5 m tall.",
    "The stem is hollow and grooved, with no spots.",
    "The leaves look like flat parsley and have a misleading scent of celery.",
    "Domed heads of white pompoms open from May to July.",
    "The roots are a bunch of pale, finger-like tubers, with juice that stains yellow.",
  ],
  habitatDescription: "Ditches, streams, damp meadows and wet woods. The roots wash up on beaches after storms.",
  toxicParts: "Every part, and the roots most of all, even when cooked or dried. The poison is oenanthotoxin.",
  contactHazard:
    "Keep the sap off your skin and away from your eyes and mouth, and wash your hands. Exposed roots kill dogs.",
  symptoms: [
    "Nausea, vomiting, drooling and cramps",
    "Trembling and wide pupils",
    "Repeated, violent fits",
    "Kidney, breathing or heart failure",
  ],
  onset:
    "Often within an hour, and it can kill within 3 hours. Fits have also started as late as 10 hours after a cooked meal.",
};
