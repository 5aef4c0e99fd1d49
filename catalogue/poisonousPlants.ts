import { BLACK_BRYONY } from "@/catalogue/poisonous/black-bryony";
import { COWBANE } from "@/catalogue/poisonous/cowbane";
import { DEADLY_NIGHTSHADE } from "@/catalogue/poisonous/deadly-nightshade";
import { DOGS_MERCURY } from "@/catalogue/poisonous/dogs-mercury";
import { FOXGLOVE } from "@/catalogue/poisonous/foxglove";
import { GIANT_HOGWEED } from "@/catalogue/poisonous/giant-hogweed";
import { HEMLOCK } from "@/catalogue/poisonous/hemlock";
import { HEMLOCK_WATER_DROPWORT } from "@/catalogue/poisonous/hemlock-water-dropwort";
import { LILY_OF_THE_VALLEY } from "@/catalogue/poisonous/lily-of-the-valley";
import { LORDS_AND_LADIES } from "@/catalogue/poisonous/lords-and-ladies";
import { MEADOW_SAFFRON } from "@/catalogue/poisonous/meadow-saffron";
import { MONKSHOOD } from "@/catalogue/poisonous/monkshood";
import { WHITE_BRYONY } from "@/catalogue/poisonous/white-bryony";
import { WOODY_NIGHTSHADE } from "@/catalogue/poisonous/woody-nightshade";
import { YEW } from "@/catalogue/poisonous/yew";
import type { PoisonousPlant } from "@/lib/catalogueTypes";

/** Sorted by `name`. */
export const POISONOUS_PLANTS: PoisonousPlant[] = [
  BLACK_BRYONY,
  COWBANE,
  DEADLY_NIGHTSHADE,
  DOGS_MERCURY,
  FOXGLOVE,
  GIANT_HOGWEED,
  HEMLOCK,
  HEMLOCK_WATER_DROPWORT,
  LILY_OF_THE_VALLEY,
  LORDS_AND_LADIES,
  MEADOW_SAFFRON,
  MONKSHOOD,
  WHITE_BRYONY,
  WOODY_NIGHTSHADE,
  YEW,
];
