export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

export function getMonthName(month: number): string {
  return MONTH_NAMES[month - 1];
}

export function getNextMonth(month: number): number {
  return month === 12 ? 1 : month + 1;
}

export function getPreviousMonth(month: number): number {
  return month === 1 ? 12 : month - 1;
}
