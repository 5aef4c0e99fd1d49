const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[\u2018\u2019\u02bc]/g;

/**
 * Normalises `text` for comparisons that ignore case, accents and apostrophe style.
 * The log stores folded text, so a change here needs a migration that rebuilds `search_text`.
 */
export function foldText(text: string): string {
  return text.toLowerCase().normalize("NFD").replace(COMBINING_MARKS, "").replace(TYPOGRAPHIC_APOSTROPHES, "'");
}
