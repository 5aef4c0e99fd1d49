import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const BLACK_BRYONY: PoisonousPlant = {
  id: "black-bryony",
  name: "Black bryony",
  scientificName: "Tamus communis",
  synonyms: ["Dioscorea communis"],
  otherNames: [],
  severity: "harmful",
  effects: "Burns and blisters the mouth, then causes vomiting and severe diarrhoea. The juice can blister the skin.",
  identification: [
    "A twining climber, 2–4 m long, with no tendrils or prickles.",
    "The leaves are very glossy and heart-shaped.",
    "The flowers are tiny, yellow-green and six-pointed.",
    "Strings of shiny scarlet berries hang on the dead stems into winter.",
  ],
  habitatDescription: "Hedges and wood edges in England and Wales, threaded through hawthorn, rose and bramble.",
  toxicParts:
    "Every part, and the berries and tuber most of all. It contains oxalate crystals and soap-like irritants (saponins).",
  contactHazard: "Juice from the berries or root can cause a rash and blisters.",
  symptoms: ["A burning or blistered mouth", "Vomiting, stomach pain and severe diarrhoea", "A skin rash"],
  onset: "The mouth burns within minutes, and the stomach is upset within hours.",
};
