import { Color, LinearSRGBColorSpace, MathUtils } from "three";

/** Maps a tone from 0 (highlight) to 1 (shadow) to a new Color, which the caller may mutate. */
export type ColorRamp = (tone: number) => Color;

/** Parses without conversion: all blending operates on sRGB channel values. */
export function parseColor(hex: string): Color {
  return new Color().setStyle(hex, LinearSRGBColorSpace);
}

/** `hexList` holds space-separated colors from highlight to shadow. */
export function createRamp(hexList: string): ColorRamp {
  const stops = hexList.split(" ").map(parseColor);
  return (tone) => {
    const position = MathUtils.clamp(tone || 0, 0, 1) * (stops.length - 1);
    const index = Math.min(Math.floor(position), stops.length - 2);
    return new Color().lerpColors(stops[index], stops[index + 1], position - index);
  };
}

export function mixRamps(first: ColorRamp, second: ColorRamp, weight: number): ColorRamp {
  return (tone) => first(tone).lerp(second(tone), weight);
}
