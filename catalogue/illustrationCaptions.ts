/** Each caption names the detail figures, and is also the accessibility text. */
export const ILLUSTRATION_CAPTIONS: Record<string, string> = {
  bilberry:
    "Bilberry: green zigzag twigs, toothed leaves and single berries. Details: a flower, the ringed tip and purple flesh.",
  "black-bryony":
    "Black bryony twining up a twig: glossy heart-shaped leaves and red berries. Details: male flowers and a halved berry.",
  blackberry: "Blackberry: a prickly arching cane with toothed leaflets, a flower, and green, red and black fruit.",
  burdock:
    "Burdock: a taproot with heart-shaped leaves, grey beneath, and a second-year flowering stem. Detail: a hooked bur.",
  chickweed:
    "Chickweed: sprawling stems, paired leaves and white stars. Details: the single line of hairs and five split petals.",
  cleavers:
    "Cleavers: scrambling stems with rings of narrow leaves. Details: the square hooked stem, a flower and paired fruits.",
  "common-sorrel":
    "Common sorrel: oblong leaves with two sharp, backward tails, and rusty spikes. Details: three-winged fruits and a nut.",
  cowbane:
    "Cowbane: narrow saw-toothed leaflets, white flower heads and a rootstock cut to show its chambers. Detail: a fruit.",
  "crab-apple":
    "Crab apple: finely toothed leaves and small yellow-green apples. Details: spring blossom and the star-shaped core.",
  dandelion:
    "Dandelion: backswept leaf lobes, taproot, flowers and clock. Details: the hollow stalk with white sap, and a seed.",
  "deadly-nightshade":
    "Deadly nightshade: untoothed leaves, dull purple bells and single black berries on green stars. Detail: a halved berry.",
  "dogs-mercury":
    "Dog’s mercury: paired, finely toothed leaves on male (left) and female stems. Details: a male flower and a fruit.",
  "dwarf-elder":
    "Dwarf elder: grooved green stem, narrow leaflets and upright berries. Detail: a flower with red-purple anthers.",
  elderberry:
    "Elderberry: a woody twig with black berries drooping on red stalks. Details: the white pith and a halved berry.",
  elderflower:
    "Elderflower: a flat cream head on forking stalks, paired leaves and a warty, woody twig. Detail: one flower.",
  foxglove:
    "Foxglove: a second-year flower spike and the downy first-year rosette. Detail: a grey leaf underside and winged stalk.",
  "garlic-mustard":
    "Garlic mustard: toothed, alternate leaves, white flowers and pods, beside a first-year rosette. Detail: one flower.",
  "giant-hogweed":
    "Giant hogweed: a thick, bristly, purple-blotched stem, jagged leaves and huge flower heads. Detail: a flat fruit.",
  hawthorn:
    "Hawthorn: a thorny twig with lobed leaves and red haws. Details: spring blossom, a haw’s single stone and a leaf.",
  hazel:
    "Hazel: round, double-toothed leaves and nuts in ragged husks. Details: winter catkins and a nut in and out of its husk.",
  hemlock:
    "Hemlock: purple-blotched stem, ferny leaves and white flower heads. Details: the hollow stem and a wavy-ridged fruit.",
  "hemlock-water-dropwort":
    "Hemlock water-dropwort: parsley-like leaves, white pompoms and pale tubers. Details: the hollow stem and a fruit.",
  "horse-chestnut":
    "Horse-chestnut: hand-shaped leaves and a short-spiked husk. Details: an open husk and a round, pale-patched conker.",
  "lily-of-the-valley":
    "Lily-of-the-valley: two leaves sheathed together, white bells and a creeping rhizome. Detail: its late-summer berries.",
  "lords-and-ladies":
    "Lords-and-ladies: net-veined arrow leaves, a plain young leaf (lower right) and hooded spike. Detail: summer berries.",
  mallow:
    "Mallow: a hairy stem with lobed leaves and mauve flowers of five notched, striped petals. Detail: the disc-like fruit.",
  "marsh-samphire":
    "Marsh samphire: plump jointed stems with paired branches. Details: a red autumn tip and tiny flowers sunk in threes.",
  "meadow-saffron":
    "Meadow saffron in two seasons. Left: stalkless spring leaves round a green pod. Right: its leafless autumn flowers.",
  monkshood:
    "Monkshood: deeply cut leaves and a spike of blue-violet helmets. Details: one flower and the dark tapering roots.",
  "petty-spurge":
    "Petty spurge: an upright stem, blunt alternate leaves and forked green heads. Details: milky sap and a horned flower.",
  rosehip:
    "Rosehip: a dog rose stem with hooked prickles, toothed leaflets and scarlet hips. Details: a flower and a halved hip.",
  "scarlet-pimpernel":
    "Scarlet pimpernel: paired stalkless leaves and orange-red flowers. Details: square stem and a leaf’s dotted underside.",
  "sea-beet":
    "Sea beet: glossy leaves running into long stalks, and a red-striped stem of green spikes. Detail: one flower.",
  "sea-purslane":
    "Sea purslane: a woody stem, paired silvery leaves and yellowish flower spikes. Details: a mealy leaf and a fruit.",
  sloe: "Sloe: a dark spiny branch with toothed leaves and blue-black fruit. Details: blossom on a bare twig and the one stone.",
  "stinging-nettle":
    "Stinging nettle: paired, toothed leaves and green tassels, beside a young top. Detail: square stem and stinging hairs.",
  "sweet-chestnut":
    "Sweet chestnut: long saw-toothed leaves and a densely spiny husk. Details: an open husk and pointed, tasselled nuts.",
  watercress:
    "Watercress: a rooting stem with rounded, untoothed leaflets. Details: a four-petalled flower and an opened pod.",
  "white-bryony":
    "White bryony: a bristly stem with five-lobed leaves, coiled tendrils and dull red berries. Detail: male flowers.",
  "wild-garlic":
    "Wild garlic: two bulbs with long-stalked leaves, a bud and a head of white stars. Detail: one flower.",
  "wild-privet":
    "Wild privet: paired untoothed leaves and upright clusters of glossy black berries. Details: blossom and one flower.",
  "wood-sorrel":
    "Wood sorrel: leaves of three hearts, open and folded, and lilac-veined white flowers, each on its own reddish stalk.",
  "woody-nightshade":
    "Woody nightshade: leaves lobed at the base, purple and yellow flowers and egg-shaped berries. Detail: a halved berry.",
  yarrow:
    "Yarrow: woolly stem, feathery leaves and a flat cluster on stalks from different heights. Detail: one tiny daisy head.",
  yew: "Yew: flat dark needles in two rows and open red cups. Details: both sides of a needle and a cup with its one seed.",
};
