/** Kept apart from the text content, which must load without a bundler. */
export const ILLUSTRATION_ASSETS: Partial<Record<string, { image: number; thumbnail: number }>> = {
  blackberry: {
    image: require("@/assets/illustrations/blackberry.webp"),
    thumbnail: require("@/assets/thumbnails/blackberry.webp"),
  },
  hawthorn: {
    image: require("@/assets/illustrations/hawthorn.webp"),
    thumbnail: require("@/assets/thumbnails/hawthorn.webp"),
  },
  hemlock: {
    image: require("@/assets/illustrations/hemlock.webp"),
    thumbnail: require("@/assets/thumbnails/hemlock.webp"),
  },
  "lords-and-ladies": {
    image: require("@/assets/illustrations/lords-and-ladies.webp"),
    thumbnail: require("@/assets/thumbnails/lords-and-ladies.webp"),
  },
  rosehip: {
    image: require("@/assets/illustrations/rosehip.webp"),
    thumbnail: require("@/assets/thumbnails/rosehip.webp"),
  },
  "wild-garlic": {
    image: require("@/assets/illustrations/wild-garlic.webp"),
    thumbnail: require("@/assets/thumbnails/wild-garlic.webp"),
  },
};
