import type { HazardousPlant } from "@/lib/catalogueTypes";

export const BIRDS_FOOT_TREFOIL: HazardousPlant = {
  id: "birds-foot-trefoil",
  name: "Bird’s-foot-trefoil",
  scientificName: "Lotus corniculatus",
  severity: "harmful",
  effects: "Can release small amounts of cyanide when eaten.",
};

export const BLACKTHORN: HazardousPlant = {
  id: "blackthorn",
  name: "Blackthorn",
  scientificName: "Prunus spinosa",
  severity: "harmful",
  effects: "The leaves, blossom and kernels can release cyanide when eaten.",
};

export const BLUEBELL: HazardousPlant = {
  id: "bluebell",
  name: "Bluebell",
  scientificName: "Hyacinthoides non-scripta",
  severity: "harmful",
  effects: "Every part can cause vomiting and diarrhoea, and make the pulse slow or irregular.",
};

export const BUCKTHORN: HazardousPlant = {
  id: "buckthorn",
  name: "Purging buckthorn",
  scientificName: "Rhamnus cathartica",
  severity: "harmful",
  effects: "The berries cause cramps, vomiting and violent diarrhoea.",
};

export const BUTTERBUR: HazardousPlant = {
  id: "butterbur",
  name: "Butterbur",
  scientificName: "Petasites hybridus",
  severity: "harmful",
  effects: "Contains poisons that damage the liver.",
};

export const CHERRY_LAUREL: HazardousPlant = {
  id: "cherry-laurel",
  name: "Cherry laurel",
  scientificName: "Prunus laurocerasus",
  severity: "harmful",
  effects:
    "The leaves and kernels release cyanide, which can cause vomiting, trouble breathing, fits and coma. A large amount could kill.",
};

export const COLTS_FOOT: HazardousPlant = {
  id: "colts-foot",
  name: "Colt’s-foot",
  scientificName: "Tussilago farfara",
  severity: "harmful",
  effects: "Contains poisons that damage the liver. It is dangerous in pregnancy.",
};

export const COMMON_RAGWORT: HazardousPlant = {
  id: "common-ragwort",
  name: "Common ragwort",
  scientificName: "Jacobaea vulgaris",
  severity: "harmful",
  effects: "Damages the liver, and the harm builds up each time it is eaten.",
};

export const COTONEASTERS: HazardousPlant = {
  id: "cotoneasters",
  name: "Cotoneasters",
  scientificName: "Cotoneaster spp.",
  severity: "harmful",
  effects: "The berries can cause stomach pain, vomiting and diarrhoea.",
};

export const DOGWOOD: HazardousPlant = {
  id: "dogwood",
  name: "Dogwood",
  scientificName: "Cornus sanguinea",
  severity: "harmful",
  effects: "Can cause stomach pain, vomiting and diarrhoea. The leaves can raise a rash.",
};

export const DWARF_ELDER: HazardousPlant = {
  id: "dwarf-elder",
  name: "Dwarf elder",
  scientificName: "Sambucus ebulus",
  severity: "harmful",
  effects: "Every part can cause nausea, vomiting and diarrhoea.",
};

export const FIELD_BINDWEED: HazardousPlant = {
  id: "field-bindweed",
  name: "Field bindweed",
  scientificName: "Convolvulus arvensis",
  severity: "harmful",
  effects: "Causes stomach cramps and diarrhoea.",
};

export const GROUNDSEL: HazardousPlant = {
  id: "groundsel",
  name: "Groundsel",
  scientificName: "Senecio vulgaris",
  severity: "harmful",
  effects: "Damages the liver, and the harm builds up each time it is eaten.",
};

export const HERB_PARIS: HazardousPlant = {
  id: "herb-paris",
  name: "Herb-paris",
  scientificName: "Paris quadrifolia",
  severity: "harmful",
  effects:
    "Every part causes vomiting, diarrhoea and dizziness and, in quantity, can harm the kidneys. Children are most at risk.",
};

export const HOGWEED: HazardousPlant = {
  id: "hogweed",
  name: "Hogweed",
  scientificName: "Heracleum sphondylium",
  severity: "harmful",
  effects: "The sap can burn and blister skin in sunlight.",
};

export const HOLLY: HazardousPlant = {
  id: "holly",
  name: "Holly",
  scientificName: "Ilex aquifolium",
  severity: "harmful",
  effects: "The berries cause vomiting, diarrhoea and drowsiness. Children are most at risk.",
};

export const HORSE_CHESTNUT: HazardousPlant = {
  id: "horse-chestnut",
  name: "Horse-chestnut",
  scientificName: "Aesculus hippocastanum",
  severity: "harmful",
  effects:
    "Conkers cause stomach pain, vomiting and diarrhoea, whether raw or cooked. They can also cause drowsiness and unsteadiness.",
};

export const IVY: HazardousPlant = {
  id: "ivy",
  name: "Ivy",
  scientificName: "Hedera helix",
  severity: "harmful",
  effects: "The berries and leaves burn the throat and cause vomiting and diarrhoea. The sap can raise a rash.",
};

export const LESSER_CELANDINE: HazardousPlant = {
  id: "lesser-celandine",
  name: "Lesser celandine",
  scientificName: "Ficaria verna",
  severity: "harmful",
  effects: "Causes a sore mouth, nausea and vomiting. The sap can blister the skin.",
};

export const LESSER_WATER_PARSNIP: HazardousPlant = {
  id: "lesser-water-parsnip",
  name: "Lesser water-parsnip",
  scientificName: "Berula erecta",
  severity: "harmful",
  effects: "Reported to be poisonous, and easily confused with deadly relatives.",
};

export const PETTY_SPURGE: HazardousPlant = {
  id: "petty-spurge",
  name: "Petty spurge",
  scientificName: "Euphorbia peplus",
  severity: "harmful",
  effects: "The milky sap burns the mouth and skin and can injure the eyes. Wash your hands after touching it.",
};

export const RHUBARB: HazardousPlant = {
  id: "rhubarb",
  name: "Rhubarb",
  scientificName: "Rheum × rhabarbarum",
  severity: "harmful",
  effects: "Oxalates in the leaf blades cause vomiting and stomach pain, and can damage the kidneys.",
};

export const ROWAN: HazardousPlant = {
  id: "rowan",
  name: "Rowan",
  scientificName: "Sorbus aucuparia",
  severity: "harmful",
  effects: "The fresh berries can cause vomiting and diarrhoea and, in quantity, harm the kidneys.",
};

export const SCARLET_PIMPERNEL: HazardousPlant = {
  id: "scarlet-pimpernel",
  name: "Scarlet pimpernel",
  scientificName: "Lysimachia arvensis",
  severity: "harmful",
  effects: "Irritates the stomach, and handling it can raise a rash.",
};

export const SEA_ARROWGRASS: HazardousPlant = {
  id: "sea-arrowgrass",
  name: "Sea arrowgrass",
  scientificName: "Triglochin maritima",
  severity: "harmful",
  effects: "The green leaves release cyanide when eaten.",
};

export const SEA_SPURGE: HazardousPlant = {
  id: "sea-spurge",
  name: "Sea spurge",
  scientificName: "Euphorbia paralias",
  severity: "harmful",
  effects: "The milky sap burns the skin, mouth and gut, and can injure the eyes.",
};

export const TANSY: HazardousPlant = {
  id: "tansy",
  name: "Tansy",
  scientificName: "Tanacetum vulgare",
  severity: "harmful",
  effects:
    "Causes vomiting and, in quantity, fits and liver damage. It is dangerous in pregnancy, and its oil and tea are reported to have killed.",
};

export const TUTSAN: HazardousPlant = {
  id: "tutsan",
  name: "Tutsan",
  scientificName: "Hypericum androsaemum",
  severity: "harmful",
  effects: "The berries are reported to cause nausea and diarrhoea.",
};

export const WILD_PRIVET: HazardousPlant = {
  id: "wild-privet",
  name: "Wild privet",
  scientificName: "Ligustrum vulgare",
  severity: "harmful",
  effects: "The berries and leaves cause stomach pain, vomiting and diarrhoea. Children are most at risk.",
};

export const WOOD_ANEMONE: HazardousPlant = {
  id: "wood-anemone",
  name: "Wood anemone",
  scientificName: "Anemone nemorosa",
  severity: "harmful",
  effects: "Burns the mouth, causes vomiting and irritates the skin.",
};

export const YELLOW_PIMPERNEL: HazardousPlant = {
  id: "yellow-pimpernel",
  name: "Yellow pimpernel",
  scientificName: "Lysimachia nemorum",
  severity: "harmful",
  effects: "Little studied, so treat it as poisonous: its close relative, scarlet pimpernel, irritates the stomach.",
};
