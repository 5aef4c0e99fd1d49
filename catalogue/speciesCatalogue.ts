import { BILBERRY } from "@/catalogue/species/bilberry";
import { BLACKBERRY } from "@/catalogue/species/blackberry";
import { BURDOCK } from "@/catalogue/species/burdock";
import { CHICKWEED } from "@/catalogue/species/chickweed";
import { CLEAVERS } from "@/catalogue/species/cleavers";
import { COMMON_SORREL } from "@/catalogue/species/common-sorrel";
import { CRAB_APPLE } from "@/catalogue/species/crab-apple";
import { DANDELION } from "@/catalogue/species/dandelion";
import { ELDERBERRY } from "@/catalogue/species/elderberry";
import { ELDERFLOWER } from "@/catalogue/species/elderflower";
import { GARLIC_MUSTARD } from "@/catalogue/species/garlic-mustard";
import { HAWTHORN } from "@/catalogue/species/hawthorn";
import { HAZEL } from "@/catalogue/species/hazel";
import { MALLOW } from "@/catalogue/species/mallow";
import { MARSH_SAMPHIRE } from "@/catalogue/species/marsh-samphire";
import { ROSEHIP } from "@/catalogue/species/rosehip";
import { SEA_BEET } from "@/catalogue/species/sea-beet";
import { SEA_PURSLANE } from "@/catalogue/species/sea-purslane";
import { SLOE } from "@/catalogue/species/sloe";
import { STINGING_NETTLE } from "@/catalogue/species/stinging-nettle";
import { SWEET_CHESTNUT } from "@/catalogue/species/sweet-chestnut";
import { WATERCRESS } from "@/catalogue/species/watercress";
import { WILD_GARLIC } from "@/catalogue/species/wild-garlic";
import { WOOD_SORREL } from "@/catalogue/species/wood-sorrel";
import { YARROW } from "@/catalogue/species/yarrow";
import type { Species } from "@/lib/catalogueTypes";

/** Sorted by `commonName`. */
export const SPECIES_CATALOGUE: Species[] = [
  BILBERRY,
  BLACKBERRY,
  BURDOCK,
  CHICKWEED,
  CLEAVERS,
  COMMON_SORREL,
  CRAB_APPLE,
  DANDELION,
  ELDERBERRY,
  ELDERFLOWER,
  GARLIC_MUSTARD,
  HAWTHORN,
  HAZEL,
  MALLOW,
  MARSH_SAMPHIRE,
  ROSEHIP,
  SEA_BEET,
  SEA_PURSLANE,
  SLOE,
  STINGING_NETTLE,
  SWEET_CHESTNUT,
  WATERCRESS,
  WILD_GARLIC,
  WOOD_SORREL,
  YARROW,
];
