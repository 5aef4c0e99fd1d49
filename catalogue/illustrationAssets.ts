/** Kept apart from the text content, which must load without a bundler. */
export const ILLUSTRATION_ASSETS: Partial<Record<string, { image: number; thumbnail: number }>> = {
  bilberry: {
    image: require("@/assets/illustrations/bilberry.webp"),
    thumbnail: require("@/assets/thumbnails/bilberry.webp"),
  },
  "black-bryony": {
    image: require("@/assets/illustrations/black-bryony.webp"),
    thumbnail: require("@/assets/thumbnails/black-bryony.webp"),
  },
  blackberry: {
    image: require("@/assets/illustrations/blackberry.webp"),
    thumbnail: require("@/assets/thumbnails/blackberry.webp"),
  },
  burdock: {
    image: require("@/assets/illustrations/burdock.webp"),
    thumbnail: require("@/assets/thumbnails/burdock.webp"),
  },
  chickweed: {
    image: require("@/assets/illustrations/chickweed.webp"),
    thumbnail: require("@/assets/thumbnails/chickweed.webp"),
  },
  cleavers: {
    image: require("@/assets/illustrations/cleavers.webp"),
    thumbnail: require("@/assets/thumbnails/cleavers.webp"),
  },
  "common-sorrel": {
    image: require("@/assets/illustrations/common-sorrel.webp"),
    thumbnail: require("@/assets/thumbnails/common-sorrel.webp"),
  },
  cowbane: {
    image: require("@/assets/illustrations/cowbane.webp"),
    thumbnail: require("@/assets/thumbnails/cowbane.webp"),
  },
  "crab-apple": {
    image: require("@/assets/illustrations/crab-apple.webp"),
    thumbnail: require("@/assets/thumbnails/crab-apple.webp"),
  },
  dandelion: {
    image: require("@/assets/illustrations/dandelion.webp"),
    thumbnail: require("@/assets/thumbnails/dandelion.webp"),
  },
  "deadly-nightshade": {
    image: require("@/assets/illustrations/deadly-nightshade.webp"),
    thumbnail: require("@/assets/thumbnails/deadly-nightshade.webp"),
  },
  "dogs-mercury": {
    image: require("@/assets/illustrations/dogs-mercury.webp"),
    thumbnail: require("@/assets/thumbnails/dogs-mercury.webp"),
  },
  "dwarf-elder": {
    image: require("@/assets/illustrations/dwarf-elder.webp"),
    thumbnail: require("@/assets/thumbnails/dwarf-elder.webp"),
  },
  elderberry: {
    image: require("@/assets/illustrations/elderberry.webp"),
    thumbnail: require("@/assets/thumbnails/elderberry.webp"),
  },
  elderflower: {
    image: require("@/assets/illustrations/elderflower.webp"),
    thumbnail: require("@/assets/thumbnails/elderflower.webp"),
  },
  foxglove: {
    image: require("@/assets/illustrations/foxglove.webp"),
    thumbnail: require("@/assets/thumbnails/foxglove.webp"),
  },
  "garlic-mustard": {
    image: require("@/assets/illustrations/garlic-mustard.webp"),
    thumbnail: require("@/assets/thumbnails/garlic-mustard.webp"),
  },
  "giant-hogweed": {
    image: require("@/assets/illustrations/giant-hogweed.webp"),
    thumbnail: require("@/assets/thumbnails/giant-hogweed.webp"),
  },
  hawthorn: {
    image: require("@/assets/illustrations/hawthorn.webp"),
    thumbnail: require("@/assets/thumbnails/hawthorn.webp"),
  },
  hazel: { image: require("@/assets/illustrations/hazel.webp"), thumbnail: require("@/assets/thumbnails/hazel.webp") },
  hemlock: {
    image: require("@/assets/illustrations/hemlock.webp"),
    thumbnail: require("@/assets/thumbnails/hemlock.webp"),
  },
  "hemlock-water-dropwort": {
    image: require("@/assets/illustrations/hemlock-water-dropwort.webp"),
    thumbnail: require("@/assets/thumbnails/hemlock-water-dropwort.webp"),
  },
  "horse-chestnut": {
    image: require("@/assets/illustrations/horse-chestnut.webp"),
    thumbnail: require("@/assets/thumbnails/horse-chestnut.webp"),
  },
  "lily-of-the-valley": {
    image: require("@/assets/illustrations/lily-of-the-valley.webp"),
    thumbnail: require("@/assets/thumbnails/lily-of-the-valley.webp"),
  },
  "lords-and-ladies": {
    image: require("@/assets/illustrations/lords-and-ladies.webp"),
    thumbnail: require("@/assets/thumbnails/lords-and-ladies.webp"),
  },
  mallow: {
    image: require("@/assets/illustrations/mallow.webp"),
    thumbnail: require("@/assets/thumbnails/mallow.webp"),
  },
  "marsh-samphire": {
    image: require("@/assets/illustrations/marsh-samphire.webp"),
    thumbnail: require("@/assets/thumbnails/marsh-samphire.webp"),
  },
  "meadow-saffron": {
    image: require("@/assets/illustrations/meadow-saffron.webp"),
    thumbnail: require("@/assets/thumbnails/meadow-saffron.webp"),
  },
  monkshood: {
    image: require("@/assets/illustrations/monkshood.webp"),
    thumbnail: require("@/assets/thumbnails/monkshood.webp"),
  },
  "petty-spurge": {
    image: require("@/assets/illustrations/petty-spurge.webp"),
    thumbnail: require("@/assets/thumbnails/petty-spurge.webp"),
  },
  rosehip: {
    image: require("@/assets/illustrations/rosehip.webp"),
    thumbnail: require("@/assets/thumbnails/rosehip.webp"),
  },
  "scarlet-pimpernel": {
    image: require("@/assets/illustrations/scarlet-pimpernel.webp"),
    thumbnail: require("@/assets/thumbnails/scarlet-pimpernel.webp"),
  },
  "sea-beet": {
    image: require("@/assets/illustrations/sea-beet.webp"),
    thumbnail: require("@/assets/thumbnails/sea-beet.webp"),
  },
  "sea-purslane": {
    image: require("@/assets/illustrations/sea-purslane.webp"),
    thumbnail: require("@/assets/thumbnails/sea-purslane.webp"),
  },
  sloe: { image: require("@/assets/illustrations/sloe.webp"), thumbnail: require("@/assets/thumbnails/sloe.webp") },
  "stinging-nettle": {
    image: require("@/assets/illustrations/stinging-nettle.webp"),
    thumbnail: require("@/assets/thumbnails/stinging-nettle.webp"),
  },
  "sweet-chestnut": {
    image: require("@/assets/illustrations/sweet-chestnut.webp"),
    thumbnail: require("@/assets/thumbnails/sweet-chestnut.webp"),
  },
  watercress: {
    image: require("@/assets/illustrations/watercress.webp"),
    thumbnail: require("@/assets/thumbnails/watercress.webp"),
  },
  "white-bryony": {
    image: require("@/assets/illustrations/white-bryony.webp"),
    thumbnail: require("@/assets/thumbnails/white-bryony.webp"),
  },
  "wild-garlic": {
    image: require("@/assets/illustrations/wild-garlic.webp"),
    thumbnail: require("@/assets/thumbnails/wild-garlic.webp"),
  },
  "wild-privet": {
    image: require("@/assets/illustrations/wild-privet.webp"),
    thumbnail: require("@/assets/thumbnails/wild-privet.webp"),
  },
  "wood-sorrel": {
    image: require("@/assets/illustrations/wood-sorrel.webp"),
    thumbnail: require("@/assets/thumbnails/wood-sorrel.webp"),
  },
  "woody-nightshade": {
    image: require("@/assets/illustrations/woody-nightshade.webp"),
    thumbnail: require("@/assets/thumbnails/woody-nightshade.webp"),
  },
  yarrow: {
    image: require("@/assets/illustrations/yarrow.webp"),
    thumbnail: require("@/assets/thumbnails/yarrow.webp"),
  },
  yew: { image: require("@/assets/illustrations/yew.webp"), thumbnail: require("@/assets/thumbnails/yew.webp") },
};
