import { ILLUSTRATION_ASSETS } from "@/catalogue/illustrationAssets";
import { ILLUSTRATION_CAPTIONS } from "@/catalogue/illustrationCaptions";

type Illustration = { image: number; thumbnail: number; caption: string };

/** `illustrationId` is the `imageAsset` of a species or the `id` of a hazardous plant. */
export function getIllustration(illustrationId: string): Illustration | null {
  const assets = ILLUSTRATION_ASSETS[illustrationId];
  return assets ? { ...assets, caption: ILLUSTRATION_CAPTIONS[illustrationId] } : null;
}
