import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const YEW: PoisonousPlant = {
  id: "yew",
  name: "Yew",
  scientificName: "Taxus baccata",
  synonyms: [],
  otherNames: ["English yew"],
  severity: "deadly",
  effects: "Causes dizziness, vomiting and an irregular pulse. It can stop the heart with little warning.",
  identification: [
    "A dark evergreen tree or hedge, with flaky red-brown bark.",
    "Flat, soft needles lie in two rows. They are dull green beneath, with no white stripes.",
    "It has no scent of resin and no woody cones.",
    "In autumn, female trees bear open red cups, each round one dark seed.",
  ],
  habitatDescription: "Churchyards, gardens, hedges and woods, especially on chalk.",
  toxicParts:
    "The needles, seeds, bark and wood, fresh or wilted. Each red cup holds a poisonous seed, so never eat one. The poisons are taxines.",
  contactHazard: "Touching it is low risk, but the wood dust is an irritant.",
  symptoms: [
    "Dizziness, nausea, vomiting and stomach pain",
    "Wide pupils and weakness",
    "A fast pulse that turns slow or irregular",
    "Fits, collapse and cardiac arrest, sometimes with little warning",
  ],
  onset: "From about an hour to a few hours, and sometimes sooner.",
};
