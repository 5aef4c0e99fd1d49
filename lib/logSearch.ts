import type { Species } from "@/lib/catalogueTypes";
import type { LogSearchTerm } from "@/lib/logTypes";
import { searchSpecies } from "@/lib/speciesSearch";
import { foldText } from "@/lib/textFolding";

/** Creates one term a word, so that "garlic canal" finds wild garlic logged at "Canal path". */
export function createLogSearchTerms(catalogue: Species[], query: string): LogSearchTerm[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);

  return words.map((text) => {
    // Name matching ignores punctuation, so a word without letters would match every species.
    const matchingSpecies = /[a-z]/.test(text) ? searchSpecies(catalogue, text) : [];
    return { text, speciesIds: matchingSpecies.map((species) => species.id) };
  });
}
