import type { TextSection } from "@/lib/catalogueTypes";

export const FORAGING_LAW_SECTIONS: TextSection[] = [
  {
    heading: "Uprooting and protected plants",
    paragraphs: [
      "Throughout Great Britain it is an offence to uproot any wild plant without permission from the landowner or occupier (Wildlife and Countryside Act 1981, section 13). That includes digging roots or bulbs, and pulling up samphire.",
      "The rare plants on Schedule 8 of the Act must not be picked, uprooted, destroyed or sold, even by the landowner.",
    ],
  },
  {
    heading: "England and Wales",
    paragraphs: [
      "Picking wild flowers, fruit, foliage or fungi is not theft, unless you do it for sale, reward or another commercial purpose (Theft Act 1968). This doesn’t cover crops or cultivated plants.",
      "It gives you no right to be on the land, so leave if you are asked to. The right to walk on open-access land doesn’t include foraging, and you lose that right if you pick there.",
    ],
  },
  {
    heading: "Scotland",
    paragraphs: [
      "You have a right of responsible access to most land, though not to gardens or growing crops (Land Reform (Scotland) Act 2003). Picking for yourself is accepted custom. Picking for profit needs permission.",
      "Here, uprooting a plant or harming a protected one is an offence even if you are only reckless, and the seeds on protected plants are covered too.",
    ],
  },
  {
    heading: "Protected sites",
    paragraphs: [
      "Byelaws can ban picking on nature reserves, in parks and public forests, and on council or National Trust land. Check the signs.",
      "On a Site of Special Scientific Interest (SSSI), it is an offence to damage the plants that it protects, whether on purpose or recklessly. Get permission before you pick anything there.",
    ],
  },
  {
    heading: "The picking code",
    listItems: [
      "If in doubt, leave it. One edible part doesn’t make the whole plant edible.",
      "Ask the landowner, and pick only for yourself.",
      "Pick only where a plant is plentiful, and take no more than one in twenty. Birds need the winter berries.",
      "Leave rare plants alone, and don’t trample what grows nearby.",
      "Avoid roadsides and sprayed ground, and wash everything.",
      "Never let children pick or eat unsupervised.",
    ],
  },
  {
    heading: "On the coast",
    listItems: [
      "Check the tide times, carry a phone and don’t go alone.",
      "If you are stuck in mud or cut off, call 999 and ask for the Coastguard.",
      "In mud, keep still and spread your weight. Nobody should go in after you.",
    ],
  },
];
