/** Matches the accessibility label of a row in the Log, which starts with its species and date. */
export const LOG_ROW_LABEL = /^[^:]+?, \d+ \w{3} \d{4}/;
