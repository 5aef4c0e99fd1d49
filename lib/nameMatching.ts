import { foldText } from "@/lib/textFolding";

// Every matcher ignores case, accents, spacing, punctuation and plurals.
// None is fuzzy, because a near miss could name the wrong plant.

type NameMatcher = (name: string) => boolean;

/** `phrases` run from each word to the end of the name. Phrases and full names have no spaces. */
type NameIndex = { words: string[]; phrases: string[]; fullNames: string[] };

// Unicode normalisation is a native call on Hermes, so each bundled name is indexed once.
const nameIndexCache = new Map<string, NameIndex>();

export function splitWords(text: string): string[] {
  return foldText(text)
    .replace(/'/g, "")
    .replace(/&/g, " and ")
    .split(/[\s.,()\u2010-\u2015-]+/)
    .filter(Boolean);
}

function compactText(text: string): string {
  return splitWords(text).join("");
}

function pluralizeWord(word: string): string {
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  if (/(ss|sh|ch|x)$/.test(word)) return `${word}es`;
  return word.endsWith("s") ? word : `${word}s`;
}

/** Pluralises the word before "of", as in "lilies of the valley", or else the last word. */
function pluralizeName(words: string[]): string[] {
  const nounIndex = words.includes("of") ? words.indexOf("of") - 1 : words.length - 1;
  return words.map((word, index) => (index === nounIndex ? pluralizeWord(word) : word));
}

function createNameIndex(name: string): NameIndex {
  const singularWords = splitWords(name);
  const wordLists = [singularWords, pluralizeName(singularWords)];
  return {
    words: wordLists.flat(),
    phrases: wordLists.flatMap((words) => words.map((_, index) => words.slice(index).join(""))),
    fullNames: wordLists.map((words) => words.join("")),
  };
}

function getNameIndex(name: string): NameIndex {
  const nameIndex = nameIndexCache.get(name) ?? createNameIndex(name);
  nameIndexCache.set(name, nameIndex);
  return nameIndex;
}

export function createExactMatcher(query: string): NameMatcher {
  const compactQuery = compactText(query);
  return (name) => getNameIndex(name).fullNames.includes(compactQuery);
}

/** Matches from the start of any word of the name. A blank query matches nothing. */
export function createPrefixMatcher(query: string): NameMatcher {
  const compactQuery = compactText(query);
  return (name) => compactQuery !== "" && getNameIndex(name).phrases.some((phrase) => phrase.startsWith(compactQuery));
}

/** Matches by prefix, or anywhere inside one word. A blank query matches every name. */
export function createSubstringMatcher(query: string): NameMatcher {
  const compactQuery = compactText(query);
  const matchesPrefix = createPrefixMatcher(query);
  return (name) => matchesPrefix(name) || getNameIndex(name).words.some((word) => word.includes(compactQuery));
}
