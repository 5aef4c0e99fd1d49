import { defineSpecies } from "@/catalogue/defineSpecies";
import { HORSE_CHESTNUT } from "@/catalogue/harmfulPlants";

export const SWEET_CHESTNUT = defineSpecies({
  id: "sweet-chestnut",
  commonName: "Sweet chestnut",
  scientificName: "Castanea sativa",
  synonyms: ["Castanea vesca", "Castanea vulgaris"],
  otherNames: ["chestnut", "chestnuts", "Spanish chestnut", "edible chestnut"],
  habitats: ["woodland"],
  freeTier: false,
  partSeasons: [{ part: "nuts", months: [10, 11] }],
  identification: [
    "A large tree, 20–30 m tall. Old bark is furrowed, often in a spiral.",
    "The leaves are long, glossy and undivided, with sharp saw teeth.",
    "The husk is hidden under a dense coat of long, fine spines.",
    "Each husk usually holds two or three nuts, flat on at least one side.",
    "Every nut comes to a point, tipped with a small, pale tassel.",
  ],
  unreliableTests: [],
  harmlessConfusions: [],
  cautions: [
    "Chestnuts must be cooked and peeled. Raw nuts and the inner skin are rich in tannin, and can upset the stomach.",
    "Slit or pierce the shells before heating, or they will explode.",
    "Take nuts only from their own densely spiny husk. Poisonous conkers can lie on the same ground.",
    "They can cause an allergic reaction, especially if you are allergic to latex, banana or avocado.",
    "Wear gloves to handle the husks, and discard any nuts with mould or grub holes.",
    "Never give whole nuts to children under five, who can choke on them.",
  ],
  harvestDescription:
    "Gather freshly fallen husks, roll them open under your boot, and take the plump, glossy nuts with gloved hands. Check each one for its point and tassel.",
  foragingNotes: [
    "Look in old woods and parkland, mostly in the south, on the morning after a windy October night. Big trees in the open give the fattest nuts.",
    "Cut a cross in every shell, then roast or boil them for about 20 minutes. Peel off the shell and the furry inner skin while they are warm. They soon go mouldy, so chill or freeze any that you don’t cook.",
    "They are sweet, floury and comforting, as good in soup or stuffing as straight from the fire.",
    "Take only what has fallen, and never knock down the branches. Deer, squirrels and wood mice are stocking up too.",
  ],
  lookAlikes: [
    {
      ...HORSE_CHESTNUT,
      stage: "conker",
      distinguishingFeatures:
        "A conker is rounded, with no point or tassel, and comes in a leathery husk with short, sparse spikes. A sweet chestnut is pointed and tasselled, in a husk hidden by fine spines.",
      differences: [
        {
          feature: "Husk",
          edibleTrait: "Dense, long, fine spines",
          lookAlikeTrait: "Thick and leathery, with short, sparse spikes",
        },
        {
          feature: "Nut",
          edibleTrait: "Usually 2–3 to a husk; flat-sided, pointed, tasselled",
          lookAlikeTrait: "Usually one to a husk; rounded, with a big pale patch; never a point or tassel",
        },
        {
          feature: "Leaves",
          edibleTrait: "One long, toothed blade; set singly",
          lookAlikeTrait: "5–7 leaflets spread like a hand; in opposite pairs",
        },
        {
          feature: "When cooked",
          edibleTrait: "Turns soft and floury",
          lookAlikeTrait: "Stays poisonous; never cook or taste one to check",
        },
      ],
    },
  ],
});
