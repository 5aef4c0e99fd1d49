import { defineSpecies } from "@/catalogue/defineSpecies";
import { SEA_ARROWGRASS } from "@/catalogue/harmfulPlants";

export const MARSH_SAMPHIRE = defineSpecies({
  id: "marsh-samphire",
  commonName: "Marsh samphire",
  scientificName: "Salicornia europaea agg.",
  synonyms: ["Salicornia europaea", "Salicornia herbacea"],
  otherNames: [
    "samphire",
    "glasswort",
    "common glasswort",
    "sea asparagus",
    "poor man’s asparagus",
    "sampha",
    "sanfer",
    "sampkin",
    "picklewort",
    "sea beans",
  ],
  habitats: ["coast"],
  freeTier: false,
  partSeasons: [{ part: "shoots", months: [6, 7, 8] }],
  identification: [
    "It grows only on tidal mud and saltmarsh.",
    "Each plant stands upright, 3–30 cm tall, like a tiny cactus with no spines, and lasts one season.",
    "The stems are smooth, juicy and jointed, and branch in opposite pairs.",
    "There are no obvious leaves, and the minute flowers are sunk in the joints.",
    "It is bright green in summer, and turns yellow or red and stringy by autumn.",
    "The name covers several near-identical glassworts, which are all prepared in the same way.",
  ],
  unreliableTests: [
    "Don’t trust jointed stems alone: poisonous horsetails have them too. Horsetails are rough and hollow, and don’t grow on tidal mud.",
  ],
  harmlessConfusions: [
    "Annual sea-blite has thin, unjointed stems with many narrow, fleshy leaves. Samphire is plump and jointed, with no obvious leaves.",
    "Perennial glasswort is tough and scarce, so leave it. It forms mats from creeping, woody stems, while samphire grows as separate soft plants.",
  ],
  cautions: [
    "Tides and mud are the main danger. Check the tide times, go on a falling tide and never go alone. Creeks fill behind you.",
    "If you are stuck or cut off, call 999 and ask for the Coastguard. In mud, keep still and spread your weight.",
    "Pick out and discard any fleshy, grass-like blades. The green leaves of sea arrowgrass release cyanide.",
    "Avoid sewage outfalls and industrial estuaries. Wash it well, and preferably cook it.",
    "It is very salty. Add no salt, and limit it if you have high blood pressure, heart disease or kidney disease.",
    "Snip the tips with scissors. Uprooting it without the landowner’s permission is an offence.",
    "Most saltmarsh is a nature reserve or a Site of Special Scientific Interest, where picking may be banned.",
  ],
  harvestDescription:
    "On a falling tide, snip the tender top few centimetres of bright green plants with scissors. Leave the root and lower branches in the mud.",
  foragingNotes: [
    "Look on the open mud of estuaries and saltmarshes, where it comes up like a thin green lawn. Stay on firm ground, close to your way back.",
    "Rinse it in several changes of fresh water, then boil or steam it for a few minutes with no salt. Serve it with butter and lemon. Late in the season, draw the flesh off the stringy core with your teeth.",
    "It is crisp, juicy and salty, like asparagus dipped in the sea.",
    "Each plant lives for one summer and must seed to come back. Take a tip or two from many plants, and keep clear of feeding and nesting birds.",
  ],
  lookAlikes: [
    {
      ...SEA_ARROWGRASS,
      distinguishingFeatures:
        "Sea arrowgrass is not much alike, but it shares the saltmarsh and is cut by accident. It grows as a tuft of long, unjointed, fleshy blades. Samphire is branched and jointed.",
      differences: [
        {
          feature: "Growth",
          edibleTrait: "Branched, jointed stems that look leafless",
          lookAlikeTrait: "A tuft of long, unjointed, fleshy blades from the base",
        },
        {
          feature: "Flowers",
          edibleTrait: "Minute, sunk in the joints",
          lookAlikeTrait: "A tall, narrow spike of small green flowers",
        },
      ],
    },
  ],
});
