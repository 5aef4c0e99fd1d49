import { formatDate, getEndOfDay, parseLocalDate, toLocalDate } from "@/lib/dates";

const localDate = toLocalDate(new Date(process.argv[2]));

console.log(
  JSON.stringify({
    localDate,
    text: formatDate(localDate),
    roundTripDate: toLocalDate(parseLocalDate(localDate)),
    endOfDay: getEndOfDay(localDate),
  }),
);
