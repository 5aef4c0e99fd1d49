import { getMonthName, getNextMonth, getPreviousMonth, MONTHS } from "@/lib/months";

function isFirstMonth(seasonMonths: number[], month: number): boolean {
  return seasonMonths.includes(month) && !seasonMonths.includes(getPreviousMonth(month));
}

function isLastMonth(seasonMonths: number[], month: number): boolean {
  return seasonMonths.includes(month) && !seasonMonths.includes(getNextMonth(month));
}

function formatMonthRange(seasonMonths: number[], firstMonth: number): string {
  let lastMonth = firstMonth;
  while (!isLastMonth(seasonMonths, lastMonth)) lastMonth = getNextMonth(lastMonth);

  if (lastMonth === firstMonth) return getMonthName(firstMonth);
  return `${getMonthName(firstMonth)} to ${getMonthName(lastMonth)}`;
}

/** Formats a set of months as ranges, which may wrap the year: "October to March". */
export function formatSeason(seasonMonths: number[]): string {
  if (seasonMonths.length === MONTHS.length) return "All year";

  return MONTHS.filter((month) => isFirstMonth(seasonMonths, month))
    .map((firstMonth) => formatMonthRange(seasonMonths, firstMonth))
    .join(", ");
}

export function getSeasonBoundaryLabel(seasonMonths: number[], month: number): string | undefined {
  const isFirst = isFirstMonth(seasonMonths, month);
  const isLast = isLastMonth(seasonMonths, month);
  if (isFirst && isLast) return "One month only";
  if (isFirst) return "First month of its season";
  if (isLast) return "Last month of its season";
  return undefined;
}
