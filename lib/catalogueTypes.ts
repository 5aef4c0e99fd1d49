export const HABITATS = ["hedgerow", "woodland", "coast", "grassland", "wetland"] as const;
export type Habitat = (typeof HABITATS)[number];

export const PLANT_PARTS = ["leaves", "shoots", "flowers", "fruit", "nuts", "seeds", "roots"] as const;
export type PlantPart = (typeof PLANT_PARTS)[number];

/** In descending order: deadly can kill, harmful poisons or injures, inedible is unpleasant or not food. */
export const SEVERITIES = ["deadly", "harmful", "inedible"] as const;
export type Severity = (typeof SEVERITIES)[number];

/** A plant that must not be eaten. One record is shared by every species that it resembles. */
export type HazardousPlant = {
  /** Also the key of its illustration, if it has one. */
  id: string;
  name: string;
  scientificName: string;
  severity: Severity;
  /** What eating or touching the plant does to a person. */
  effects: string;
};

export type TraitDifference = {
  feature: string;
  edibleTrait: string;
  lookAlikeTrait: string;
};

/** A hazardous plant paired with one species. */
export type LookAlike = HazardousPlant & {
  /** The growth stage or part that causes the confusion, in lower case, such as "young rosette". */
  stage?: string;
  distinguishingFeatures: string;
  differences: TraitDifference[];
};

/** A hazardous plant with a page of its own in the free poison reference. */
export type PoisonousPlant = HazardousPlant & {
  /** Former scientific names. */
  synonyms: string[];
  otherNames: string[];
  identification: string[];
  habitatDescription: string;
  toxicParts: string;
  contactHazard: string;
  symptoms: string[];
  onset: string;
};

export type PartSeason = {
  part: PlantPart;
  /** Month numbers, 1–12. */
  months: number[];
};

export type Species = {
  /** Permanent: log entries and backups store it. */
  id: string;
  commonName: string;
  scientificName: string;
  /** Former scientific names. */
  synonyms: string[];
  otherNames: string[];
  /** The first habitat is the main one. */
  habitats: Habitat[];
  partSeasons: PartSeason[];
  /** Derived from `partSeasons`. */
  partsUsed: PlantPart[];
  /** Derived from `partSeasons`, in ascending order. */
  seasonMonths: number[];
  identification: string[];
  /** Identification tests that users must not rely on. */
  unreliableTests: string[];
  /** Similar plants that carry no severity. */
  harmlessConfusions: string[];
  /** Hazards of the species itself. */
  cautions: string[];
  harvestDescription: string;
  /** Paragraphs separated by a blank line. */
  foragingNotes: string;
  /** The key of its illustration. */
  imageAsset: string;
  freeTier: boolean;
  /** At least one, in descending order of severity. */
  lookAlikes: LookAlike[];
};

/** One headed section of a bundled text page. */
export type TextSection = {
  heading: string;
  paragraphs?: string[];
  listItems?: string[];
  /** Instructions to follow in order. */
  steps?: string[];
};
