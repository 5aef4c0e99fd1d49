import { defineSpecies } from "@/catalogue/defineSpecies";
import { BUCKTHORN, CHERRY_LAUREL, WILD_PRIVET } from "@/catalogue/harmfulPlants";
import { DEADLY_NIGHTSHADE } from "@/catalogue/poisonous/deadly-nightshade";

export const SLOE = defineSpecies({
  id: "sloe",
  commonName: "Sloe",
  scientificName: "Prunus spinosa",
  synonyms: [],
  otherNames: ["blackthorn", "sloe berry", "sloe bush", "slae", "snag"],
  habitats: ["hedgerow", "woodland"],
  freeTier: false,
  partSeasons: [{ part: "fruit", months: [9, 10, 11, 12] }],
  identification: [
    "A dense, thicket-forming shrub, usually 1–4 m tall, with blackish bark.",
    "The side shoots end in long, stiff spines.",
    "The small, dull, oval leaves are finely toothed and set singly along the twig.",
    "White blossom opens on the bare twigs in March and April.",
    "The round, blue-black fruit is 1–1.5 cm across and sits close to the twig. Its pale, dusty coat rubs or weathers off.",
    "Inside is greenish flesh round a single stone.",
  ],
  unreliableTests: [
    "Don’t trust the look of the fruit alone: a sloe that has lost its dusty coat can be shiny black, like its poisonous look-alikes.",
    "Don’t trust spines or a single stone alone: purging buckthorn is spiny, and cherry laurel has one stone. Look for both, and check the leaves.",
  ],
  harmlessConfusions: [
    "Bullaces and damsons have larger fruit, 2 cm or more, on longer stalks, and few spines or none. Their stones carry the same cyanide risk.",
  ],
  cautions: [
    "Cook or steep sloes. Raw, they dry the mouth.",
    "The kernels release cyanide. Never crack, blend or chew the stones, and always strain them out.",
    "Don’t eat the leaves, bark or twigs.",
    "The spine tips snap off in the skin, and can cause infection or inflame a joint. Wear gloves, and get medical care for any swelling or a wound near a joint.",
    "Children can choke on the stones.",
  ],
  harvestDescription:
    "Pick sloes one at a time from the spiny twigs, when they are blue-black and give slightly between finger and thumb. They are best in October and November.",
  foragingNotes: [
    "Look in old hedges and scrub, and along coast paths. Note where the bare twigs turn white with blossom in March, and come back in autumn.",
    "A night in the freezer splits the skins as well as any frost. Steep the fruit whole in gin with sugar for three months and strain, or simmer it with apples for jelly. Keep the stones unbroken.",
    "Time and sugar turn a harsh little fruit into something deep, plummy and warming.",
    "Take a few from each bush, and don’t cut the twigs, where the scarce brown hairstreak butterfly lays its eggs. Thrushes will want the rest.",
  ],
  lookAlikes: [
    {
      ...DEADLY_NIGHTSHADE,
      distinguishingFeatures:
        "Deadly nightshade has soft, spineless stems, and each glossy berry sits on a green star and is full of tiny seeds. A sloe grows on a woody, spiny twig and has one stone.",
      differences: [
        { feature: "Stem", edibleTrait: "Woody, spiny", lookAlikeTrait: "Soft, spineless" },
        {
          feature: "Fruit",
          edibleTrait: "Dusty blue coat; no star at the stalk",
          lookAlikeTrait: "Glossy; sits on a five-pointed green star",
        },
        { feature: "Inside the fruit", edibleTrait: "One stone", lookAlikeTrait: "Many tiny seeds, in purple juice" },
        { feature: "Leaves", edibleTrait: "2–4 cm, toothed", lookAlikeTrait: "Up to 20 cm, untoothed" },
      ],
    },
    {
      ...WILD_PRIVET,
      distinguishingFeatures:
        "Privet has no spines, and its small, glossy berries cluster at the shoot tips among paired leaves. Sloes are larger, and sit along spiny twigs.",
      differences: [
        {
          feature: "Fruit",
          edibleTrait: "1–1.5 cm, along the twigs",
          lookAlikeTrait: "Pea-sized or smaller, glossy, clustered at the shoot tips",
        },
        { feature: "Leaves", edibleTrait: "Set singly; toothed", lookAlikeTrait: "In opposite pairs; untoothed" },
        { feature: "Twigs", edibleTrait: "Spiny", lookAlikeTrait: "Spineless" },
      ],
    },
    {
      ...BUCKTHORN,
      distinguishingFeatures:
        "Buckthorn is spiny too, so open a fruit. A buckthorn berry is shiny black, with 2–4 small seeds. A sloe has a dusty blue coat and one stone.",
      differences: [
        { feature: "Inside the fruit", edibleTrait: "One stone", lookAlikeTrait: "2–4 small seeds" },
        {
          feature: "Fruit",
          edibleTrait: "1–1.5 cm, with a dusty blue coat",
          lookAlikeTrait: "Under 1 cm, shiny black, tightly bunched",
        },
        {
          feature: "Leaves",
          edibleTrait: "Set singly",
          lookAlikeTrait: "In nearly opposite pairs; veins curve to the tip",
        },
        { feature: "Spines", edibleTrait: "Spiny", lookAlikeTrait: "Spiny too, so this is no test" },
      ],
    },
    {
      ...CHERRY_LAUREL,
      distinguishingFeatures:
        "Cherry laurel fruit also has one stone, but it grows in long spikes among large, glossy evergreen leaves. Sloes sit singly or in pairs on spiny twigs with small, matt leaves.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "Small, matt; shed in winter",
          lookAlikeTrait: "10–15 cm, glossy, leathery, evergreen",
        },
        {
          feature: "Fruit",
          edibleTrait: "Dusty blue coat; single or in pairs",
          lookAlikeTrait: "Glossy, in long spikes; one stone, like a sloe",
        },
        { feature: "Twigs", edibleTrait: "Spiny", lookAlikeTrait: "Spineless" },
      ],
    },
  ],
});
