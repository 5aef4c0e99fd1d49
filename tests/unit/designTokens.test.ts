import { HIGH_CONTRAST_PALETTE, STANDARD_PALETTE } from "@/lib/designTokens";
import { getContrastRatio } from "@/tests/support/colorContrast";

describe.each([
  ["standard", STANDARD_PALETTE],
  ["high-contrast", HIGH_CONTRAST_PALETTE],
])("the %s palette", (_name, palette) => {
  test.each(["background", "surface"])("has control outlines of at least 3:1 on %s", (token) => {
    expect(getContrastRatio(palette.outline, palette[token])).toBeGreaterThanOrEqual(3);
  });
});
