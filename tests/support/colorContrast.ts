import { StyleSheet } from "react-native";

/** The WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the background colour of the nearest host ancestor that has one. */
export function getBackgroundColor(element) {
  const color = typeof element.type === "string" && StyleSheet.flatten(element.props.style)?.backgroundColor;
  return color && color !== "transparent" ? color : getBackgroundColor(element.parent);
}
