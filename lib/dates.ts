import dayjs from "dayjs";

// A "local date" is a `YYYY-MM-DD` string. dayjs parses it in the device's time zone, whereas `Date` assumes UTC.

export function toLocalDate(instant: Date): string {
  return dayjs(instant).format("YYYY-MM-DD");
}

/** Returns midday, which exists in every time zone on the day of a clock change. */
export function parseLocalDate(localDate: string): Date {
  return dayjs(localDate).hour(12).toDate();
}

export function getEndOfDay(localDate: string): Date {
  return dayjs(localDate).endOf("day").toDate();
}

/** Formats a local date or a timestamp as "14 Sep 2026". */
export function formatDate(date: string): string {
  return dayjs(date).format("D MMM YYYY");
}

/** Formats a local date or a timestamp as "14 September 2026". */
export function formatLongDate(date: string): string {
  return dayjs(date).format("D MMMM YYYY");
}

export function formatDayAndMonth(localDate: string): string {
  return dayjs(localDate).format("D MMM");
}

export function formatMonthAndYear(localDate: string): string {
  return dayjs(localDate).format("MMMM YYYY");
}
