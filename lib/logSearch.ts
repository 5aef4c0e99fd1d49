import type { Species } from "@/lib/catalogueTypes";
import type { LogSearchTerm } from "@/lib/logTypes";
import { createExactMatcher, createPrefixMatcher } from "@/lib/nameMatching";
import { getAllNames, getDisplayedNames } from "@/lib/speciesSearch";
import { foldText } from "@/lib/textFolding";

/** Stricter than the Catalogue's search, so that a place word such as "lane" does not match sea purslane. */
function findSpeciesIds(catalogue: Species[], word: string, query: string): string[] {
  const startsWithWord = createPrefixMatcher(word);
  const equalsWord = createExactMatcher(word);
  const equalsQuery = createExactMatcher(query);

  return catalogue
    .filter(
      (species) =>
        getDisplayedNames(species).some(startsWithWord) ||
        getAllNames(species).some((name) => equalsWord(name) || equalsQuery(name)),
    )
    .map((species) => species.id);
}

/** Creates one term a word, so that "garlic canal" finds wild garlic logged at "Canal path". */
export function createLogSearchTerms(catalogue: Species[], query: string): LogSearchTerm[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return words.map((word) => ({ text: word, speciesIds: findSpeciesIds(catalogue, word, query) }));
}
