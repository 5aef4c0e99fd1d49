import { foldText } from "@/lib/textFolding";

/** `words` may match anywhere. `phrases` run from each word to the end of the name, and match only at their start. */
type NameIndex = { words: string[]; phrases: string[] };

// Unicode normalisation is a native call on Hermes, so each bundled name is indexed once.
const nameIndexCache = new Map<string, NameIndex>();

function splitWords(text: string): string[] {
  return foldText(text)
    .replace(/'/g, "")
    .replace(/&/g, " and ")
    .split(/[\s.,()\u2010-\u2015-]+/)
    .filter(Boolean);
}

function pluralizeName(name: string): string {
  if (/[^aeiou]y$/.test(name)) return `${name.slice(0, -1)}ies`;
  if (/(ss|sh|ch|x)$/.test(name)) return `${name}es`;
  return name.endsWith("s") ? name : `${name}s`;
}

function createNameIndex(name: string): NameIndex {
  const wordLists = [splitWords(name), splitWords(pluralizeName(name))];
  return {
    words: wordLists.flat(),
    phrases: wordLists.flatMap((words) => words.map((_, index) => words.slice(index).join(""))),
  };
}

function getNameIndex(name: string): NameIndex {
  const nameIndex = nameIndexCache.get(name) ?? createNameIndex(name);
  nameIndexCache.set(name, nameIndex);
  return nameIndex;
}

/**
 * Returns a predicate that ignores case, accents, spacing, punctuation and plurals. A blank query matches every name.
 * Matching is never fuzzy, because a near miss could name the wrong plant.
 */
export function createNameMatcher(query: string): (name: string) => boolean {
  const compactQuery = splitWords(query).join("");

  return (name) => {
    const { words, phrases } = getNameIndex(name);
    return (
      words.some((word) => word.includes(compactQuery)) || phrases.some((phrase) => phrase.startsWith(compactQuery))
    );
  };
}
