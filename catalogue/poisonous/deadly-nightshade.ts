import type { PoisonousPlant } from "@/lib/catalogueTypes";

export const DEADLY_NIGHTSHADE: PoisonousPlant = {
  id: "deadly-nightshade",
  name: "Deadly nightshade",
  scientificName: "Atropa belladonna",
  synonyms: ["Atropa bella-donna"],
  otherNames: ["belladonna", "dwale"],
  severity: "deadly",
  effects:
    "Causes a dry mouth, wide pupils, a racing pulse and hallucinations, then fits and coma. It can kill an adult, and a very few berries can kill a child.",
  identification: [
    "A bushy, soft-stemmed plant, usually 1–1.5 m tall.",
    "The leaves are large, pointed ovals with no teeth.",
    "Dull purple-brown bells open from June to August.",
    "Each glossy black, cherry-sized berry sits alone on a five-pointed green star, from August to October.",
    "Nothing in the flavour warns of the poison, so never taste a berry.",
  ],
  habitatDescription:
    "Woods, hedges and rough grass, mostly on chalk and limestone in central and southern England. Also waste ground.",
  toxicParts:
    "Every part, raw or cooked. A very few berries can kill a child. The poisons are atropine, hyoscyamine and hyoscine.",
  contactHazard: "Don’t handle it. The sap can irritate the skin and get in through cuts or the eyes.",
  symptoms: [
    "A dry mouth and hot, flushed, dry skin",
    "Wide pupils and blurred sight",
    "A racing pulse, and being unable to pass urine",
    "Agitation, confusion and hallucinations",
    "Fits and coma",
  ],
  onset: "Often 1–2 hours, but it can take up to 12 hours and last for days.",
};
