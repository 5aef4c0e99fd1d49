import type { HazardousPlant } from "@/lib/catalogueTypes";

export const ALDER: HazardousPlant = {
  id: "alder",
  name: "Alder",
  scientificName: "Alnus glutinosa",
  severity: "inedible",
  effects: "Not a food. It bears woody cones and no nuts.",
};

export const BEDSTRAWS: HazardousPlant = {
  id: "bedstraws",
  name: "Hedge and marsh bedstraws",
  scientificName: "Galium album, Galium palustre",
  severity: "inedible",
  effects: "Not known to be poisonous, but not worth eating.",
};

export const DOCKS: HazardousPlant = {
  id: "docks",
  name: "Docks",
  scientificName: "Rumex spp.",
  severity: "inedible",
  effects: "Bitter, and rich in oxalates, which in quantity upset the stomach and can harm the kidneys.",
};

export const DOVES_FOOT_CRANES_BILL: HazardousPlant = {
  id: "doves-foot-cranes-bill",
  name: "Dove’s-foot crane’s-bill",
  scientificName: "Geranium molle",
  severity: "inedible",
  effects: "Not known to be poisonous, but mouth-drying and not a food.",
};

export const FOOLS_WATER_CRESS: HazardousPlant = {
  id: "fools-water-cress",
  name: "Fool’s-water-cress",
  scientificName: "Helosciadium nodiflorum",
  severity: "inedible",
  effects: "Leave it: it is easily confused with deadly relatives, and can carry liver fluke.",
};

export const HEDGE_WOUNDWORT: HazardousPlant = {
  id: "hedge-woundwort",
  name: "Hedge woundwort",
  scientificName: "Stachys sylvatica",
  severity: "inedible",
  effects: "Not known to be poisonous, but rank-smelling and unpleasant.",
};

export const JAPANESE_QUINCE: HazardousPlant = {
  id: "japanese-quince",
  name: "Japanese quince",
  scientificName: "Chaenomeles spp.",
  severity: "inedible",
  effects: "The fruit is rock-hard and very sour, and its many pips can release cyanide if crushed.",
};

export const WILD_PEAR: HazardousPlant = {
  id: "wild-pear",
  name: "Wild pear",
  scientificName: "Pyrus pyraster",
  severity: "inedible",
  effects: "The fruit is not known to be poisonous, but is hard, gritty and harsh.",
};
