import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const COWBANE: PoisonousPlant = {
  id: "cowbane",
  name: "Cowbane",
  scientificName: "Cicuta virosa",
  synonyms: [],
  otherNames: ["northern water hemlock"],
  severity: "deadly",
  effects: "Causes vomiting and repeated fits, usually within an hour. It can stop the breathing and kill.",
  identification: [
    "A hairless waterside plant, 0.5–1.5 m tall.",
    "The stem is hollow and sometimes streaked with purple.",
    "The leaflets are long, narrow and sharply toothed.",
    "White umbrella-shaped flower heads open in July and August, with no small leaves under the main spokes.",
    "The swollen root has hollow chambers, yellow sap and a smell of parsnip. Never cut it to check.",
  ],
  habitatDescription: "Shallow water and fens, mainly in East Anglia, Shropshire, Cheshire and parts of Scotland.",
  toxicParts: "Every part, and the root most of all, even when dried. The poison is cicutoxin.",
  contactHazard: "Don’t handle or cut the root. Wash off any sap.",
  symptoms: ["Nausea, vomiting and stomach pain", "Trembling", "Repeated fits", "Breathing failure"],
  onset: "Usually within an hour, and sometimes in 15 minutes.",
};
