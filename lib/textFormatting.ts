const INTEGER_FORMAT = new Intl.NumberFormat("en-GB", { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** Formats `count` with a noun whose plural ends in "s": "1 find", "1,200 finds". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getFirstNonBlankLine(text: string): string {
  return text.trim().split("\n", 1)[0].trim();
}

export function joinNonEmpty(parts: (string | false | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Puts word joiners around each en dash, so that a range such as "5–6" stays on one line. */
export function preventRangeBreaks(text: string): string {
  return text.replaceAll("–", "\u2060–\u2060");
}
