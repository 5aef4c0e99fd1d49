import { defineSpecies } from "@/catalogue/defineSpecies";
import { SEA_SPURGE } from "@/catalogue/harmfulPlants";

export const SEA_PURSLANE = defineSpecies({
  id: "sea-purslane",
  commonName: "Sea purslane",
  scientificName: "Atriplex portulacoides",
  synonyms: ["Halimione portulacoides", "Obione portulacoides"],
  otherNames: [],
  habitats: ["coast"],
  freeTier: false,
  partSeasons: [{ part: "leaves", months: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] }],
  identification: [
    "A low, silvery shrub that edges saltmarsh creeks. It is scarce in Scotland.",
    "Soft, pale shoots rise from a woody brown base, and are best in late spring and summer.",
    "The leaves are flat, fleshy, oval and untoothed, mostly in opposite pairs.",
    "Both sides of the leaf have a grey, floury coating.",
    "Tiny yellowish flowers grow in short spikes from July to September.",
    "The sap is clear. Reject any fleshy grey seaside plant with milky sap, but never snap a stem to check: sea spurge sap burns.",
  ],
  unreliableTests: [
    "Don’t trust the name: garden purslane (Portulaca) and the tropical “sea purslane” (Sesuvium) are different plants, so their descriptions don’t apply.",
  ],
  harmlessConfusions: [
    "Annual sea-blite has a soft stem and narrow, half-round leaves, set singly, that are blue-green or reddish and never floury. Sea purslane is woody at the base, with flat, silvery ovals in pairs.",
  ],
  cautions: [
    "Saltmarsh has fast tides, hidden creeks and deep mud. Check the tide times before you go.",
    "The tide washes over it, so avoid sewage outfalls and industrial estuaries. Rinse it well, and cook it if you are unsure of the water.",
    "It is very salty. Go easy if you are on a low-salt diet, or have kidney or heart disease.",
    "Much saltmarsh is protected as a Site of Special Scientific Interest, where picking may need consent.",
    "Snip the soft tips, since pulling lifts the roots. You need the landowner’s permission to uproot it (Wildlife and Countryside Act 1981, section 13).",
    "Leave any tiny, non-woody plant with long-stalked fruits. It may be the very rare pedunculate sea-purslane, which is protected by law.",
  ],
  harvestDescription:
    "Snip the soft, pale shoot tips with scissors at low tide, and strip off the plumpest leaves at home.",
  foragingNotes: [
    "Look for a silver-grey fringe along the creeks of the upper saltmarsh. You can often reach it from the foot of the sea wall, without stepping on the mud.",
    "Rinse the leaves in several changes of water to shift the silt. Boil them for a minute, then toss them with new potatoes, fish or lamb in place of salt.",
    "They are crunchy, juicy and briny, more of a seasoning than a vegetable.",
    "The bushes bind the creek banks, and break when trodden on. Take a few tips from each, and keep away from nesting and roosting birds.",
  ],
  lookAlikes: [
    {
      ...SEA_SPURGE,
      distinguishingFeatures:
        "Sea spurge stands upright on dunes and shingle, with waxy, stalkless leaves overlapping up the stem. Never snap it to check, as its milky sap burns. Sea purslane sprawls over saltmarsh, with stalked, silvery leaves in pairs.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "In opposite pairs, stalked, with a silvery, floury coat",
          lookAlikeTrait: "In a spiral, stalkless, overlapping, waxy",
        },
        {
          feature: "Growth",
          edibleTrait: "A low, sprawling shrub on saltmarsh",
          lookAlikeTrait: "Upright stems on dunes and shingle",
        },
        {
          feature: "Sap, if already broken",
          edibleTrait: "Clear",
          lookAlikeTrait: "Milky; burns skin and eyes, so never snap it to check",
        },
      ],
    },
  ],
});
