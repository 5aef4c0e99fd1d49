import { MONTHS } from "@/lib/months";
import { formatSeason, getSeasonBoundaryLabel } from "@/lib/seasons";

test.each([
  [[3, 4, 5, 6], "March to June"],
  [[1, 2, 3, 10, 11, 12], "October to March"],
  [[3, 4, 9, 10, 11], "March to April, September to November"],
  [[7], "July"],
  [MONTHS, "All year"],
])("months %j read as %s", (months, expectedText) => {
  expect(formatSeason(months)).toBe(expectedText);
});

test.each([1, 12])("month %i is not a boundary of a season that wraps the year", (month) => {
  expect(getSeasonBoundaryLabel([1, 2, 11, 12], month)).toBeUndefined();
});

test("a season of one month is labelled as such", () => {
  expect(getSeasonBoundaryLabel([7], 7)).toBe("One month only");
});
