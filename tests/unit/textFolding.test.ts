import { foldText } from "@/lib/textFolding";

test.each([
  ["lowers the case", "Canal PATH", "canal path"],
  ["removes accents", "Tŷ Siân CAFÉ", "ty sian cafe"],
  ["removes decomposed accents", "cafe\u0301", "cafe"],
  ["makes apostrophes plain", "‘St Mary’s’", "'st mary's'"],
  ["keeps symbols and emoji", "50%_🌿", "50%_🌿"],
])("folding %s", (_, text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});
