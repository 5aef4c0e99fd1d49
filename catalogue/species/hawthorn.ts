import { defineSpecies } from "@/catalogue/defineSpecies";
import { BLACKTHORN, COTONEASTERS, HOLLY, ROWAN } from "@/catalogue/harmfulPlants";
import { BLACK_BRYONY } from "@/catalogue/poisonous/black-bryony";
import { WHITE_BRYONY } from "@/catalogue/poisonous/white-bryony";
import { WOODY_NIGHTSHADE } from "@/catalogue/poisonous/woody-nightshade";
import { YEW } from "@/catalogue/poisonous/yew";

export const HAWTHORN = defineSpecies({
  id: "hawthorn",
  commonName: "Hawthorn",
  scientificName: "Crataegus monogyna",
  synonyms: [],
  otherNames: [
    "may",
    "whitethorn",
    "quickthorn",
    "may tree",
    "may blossom",
    "maythorn",
    "haw",
    "bread and cheese",
    "pixie pears",
  ],
  habitats: ["hedgerow", "woodland"],
  freeTier: false,
  partSeasons: [
    { part: "leaves", months: [3, 4] },
    { part: "flowers", months: [5, 6] },
    { part: "fruit", months: [9, 10, 11] },
  ],
  identification: [
    "A thorny shrub or small tree that drops its leaves in winter.",
    "The small leaves have 3–7 lobes, cut at least halfway to the central vein.",
    "The leaves open before the flowers. On blackthorn, the flowers come first.",
    "The scented white flowers grow in clusters. Each has five petals and one pin-like stalk (the style) at its very centre.",
    "The haws are deep red and about 1 cm long, with a small dry crown at the tip, floury flesh and one stone.",
    "Midland hawthorn is a close relative, with shallow lobes and two or three stones.",
  ],
  unreliableTests: [
    "Don’t trust lobed leaves and one stone alone: guelder-rose has both, and its berries can cause vomiting. Guelder-rose is thornless, with paired leaves and juicy fruit.",
    "Don’t trust thorns alone: firethorn has them too, and its berries can upset the stomach. Firethorn leaves are evergreen and unlobed.",
  ],
  harmlessConfusions: [],
  cautions: [
    "Trace every bunch back to a thorny twig with lobed leaves. Poisonous red berries share the hedge.",
    "Discard the stones, and never crush or chew them. They are reported to release cyanide, and can cause choking.",
    "It may add to the effect of heart, blood-pressure and blood-thinning medicines, including digoxin. Ask a doctor or pharmacist first.",
    "Avoid it if you are pregnant or breastfeeding.",
    "Wounds from the thorns can turn septic.",
  ],
  harvestDescription:
    "Nip off the leaves just as they unfurl, and the blossom when it has newly opened. In autumn, pick haws that are deep red all over, straight from a thorny twig.",
  foragingNotes: [
    "Hawthorn is the backbone of most field hedges. Look for bushes that have escaped the hedge cutter, as they carry far more blossom and fruit.",
    "Add the young leaves to salads, and steep the blossom for syrup. Simmer the haws whole, then sieve out the stones without breaking them, for ketchup, jelly or fruit leather.",
    "The leaves are mild and nutty, and the blossom is heady, with a note of almond. Haws are like dry, floury apple, and come alive with vinegar and spice.",
    "Birds nest deep in hawthorn from March, so pick from the outside of the hedge. Leave most of the haws for redwings and fieldfares.",
  ],
  lookAlikes: [
    {
      ...YEW,
      distinguishingFeatures:
        "Yew has flat, dark evergreen needles, and its red fruit is an open cup showing one seed. Hawthorn has lobed leaves and thorns, and a haw is closed, with a dry crown.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "Broad, lobed; shed in winter",
          lookAlikeTrait: "Flat, dark evergreen needles",
        },
        {
          feature: "Fruit",
          edibleTrait: "Closed, with a dry crown at the tip",
          lookAlikeTrait: "A soft, open cup showing one dark seed",
        },
        { feature: "Twigs", edibleTrait: "Thorny", lookAlikeTrait: "Thornless" },
      ],
    },
    {
      ...WOODY_NIGHTSHADE,
      distinguishingFeatures:
        "Woody nightshade has juicy, many-seeded berries on thin, thornless stems that scramble through the hedge. A haw is floury, with one stone and a dry crown at its tip.",
      differences: [
        { feature: "Stem", edibleTrait: "Rigid, thorny", lookAlikeTrait: "Thin, scrambling, thornless" },
        {
          feature: "Fruit",
          edibleTrait: "Floury; one stone; dry crown at the tip",
          lookAlikeTrait: "Juicy; many seeds; smooth tip",
        },
        {
          feature: "Leaves",
          edibleTrait: "Lobed and toothed",
          lookAlikeTrait: "Pointed, untoothed, often with two lobes at the base",
        },
      ],
    },
    {
      ...WHITE_BRYONY,
      distinguishingFeatures:
        "White bryony climbs through hedges and has lobed leaves too, but it has coiled tendrils and juicy berries with several seeds. A haw has one stone and grows on a thorny, woody twig.",
      differences: [
        { feature: "Stem", edibleTrait: "Woody, thorny", lookAlikeTrait: "Soft, bristly, with coiled tendrils" },
        {
          feature: "Fruit",
          edibleTrait: "One stone; dry crown at the tip",
          lookAlikeTrait: "Round, dull red, juicy; several seeds",
        },
        { feature: "Leaves", edibleTrait: "Lobed, small, smooth", lookAlikeTrait: "Lobed too, but larger and rough" },
      ],
    },
    {
      ...BLACK_BRYONY,
      distinguishingFeatures:
        "Black bryony twines through the hedge, leaving strings of bright, glossy, juicy berries after its leaves wither. Haws are a deeper red and floury, with one stone.",
      differences: [
        { feature: "Stem", edibleTrait: "Woody, thorny", lookAlikeTrait: "A thin, twining vine" },
        {
          feature: "Fruit",
          edibleTrait: "Deep red, floury; one stone",
          lookAlikeTrait: "Bright, glossy, juicy, in strings; several seeds",
        },
        { feature: "Leaves", edibleTrait: "Lobed", lookAlikeTrait: "Glossy hearts, often withered" },
      ],
    },
    {
      ...COTONEASTERS,
      distinguishingFeatures:
        "Cotoneasters have haw-like berries, but no thorns, and their leaves have no lobes or teeth. Hawthorn is thorny, with lobed leaves.",
      differences: [
        { feature: "Leaves", edibleTrait: "Lobed and toothed", lookAlikeTrait: "No lobes or teeth" },
        { feature: "Twigs", edibleTrait: "Thorny", lookAlikeTrait: "Thornless" },
      ],
    },
    {
      ...HOLLY,
      distinguishingFeatures:
        "Holly has leathery evergreen leaves, and its berries sit tight to the twig. Hawthorn has thin, lobed leaves and long-stalked haws.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "Thin, lobed; shed in winter",
          lookAlikeTrait: "Leathery, glossy, evergreen, usually spiny",
        },
        {
          feature: "Fruit",
          edibleTrait: "Long-stalked; one stone",
          lookAlikeTrait: "Tight to the twig; about four stones",
        },
      ],
    },
    {
      ...ROWAN,
      distinguishingFeatures:
        "Rowan is thornless, with rows of separate leaflets and big bunches of orange-red berries. Hawthorn is thorny, with small lobed leaves and deep red haws.",
      differences: [
        { feature: "Leaves", edibleTrait: "One lobed blade", lookAlikeTrait: "About 11–17 separate leaflets" },
        {
          feature: "Fruit",
          edibleTrait: "Deep red; one stone",
          lookAlikeTrait: "Orange-red, in large bunches; small pips",
        },
        { feature: "Twigs", edibleTrait: "Thorny", lookAlikeTrait: "Thornless" },
      ],
    },
    {
      ...BLACKTHORN,
      stage: "leaves and blossom",
      distinguishingFeatures:
        "Blackthorn flowers on bare, nearly black twigs, and its leaves are unlobed ovals. Hawthorn flowers after its lobed leaves have opened.",
      differences: [
        {
          feature: "Flowering",
          edibleTrait: "After the leaves, around May",
          lookAlikeTrait: "On bare twigs, in March and April",
        },
        {
          feature: "Leaves",
          edibleTrait: "Lobed",
          lookAlikeTrait: "Oval, unlobed; can release cyanide, so never for salads",
        },
        { feature: "Bark", edibleTrait: "Grey-brown", lookAlikeTrait: "Nearly black" },
      ],
    },
  ],
});
