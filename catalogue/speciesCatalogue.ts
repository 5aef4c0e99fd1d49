import { BLACKBERRY } from "@/catalogue/species/blackberry";
import { CHICKWEED } from "@/catalogue/species/chickweed";
import { DANDELION } from "@/catalogue/species/dandelion";
import { ELDERBERRY } from "@/catalogue/species/elderberry";
import { ELDERFLOWER } from "@/catalogue/species/elderflower";
import { ROSEHIP } from "@/catalogue/species/rosehip";
import { STINGING_NETTLE } from "@/catalogue/species/stinging-nettle";
import { WILD_GARLIC } from "@/catalogue/species/wild-garlic";
import type { Species } from "@/lib/catalogueTypes";

/** Sorted by `commonName`. */
export const SPECIES_CATALOGUE: Species[] = [
  BLACKBERRY,
  CHICKWEED,
  DANDELION,
  ELDERBERRY,
  ELDERFLOWER,
  ROSEHIP,
  STINGING_NETTLE,
  WILD_GARLIC,
];
