import { SPECIES_CATALOGUE } from "@/catalogue/speciesCatalogue";
import { createLogSearchTerms } from "@/lib/logSearch";

function listSpeciesIdsByTerm(query) {
  return createLogSearchTerms(SPECIES_CATALOGUE, query).map((term) => term.speciesIds);
}

test.each(["lane", "hill", "-"])("the place word %s matches no species", (query) => {
  expect(listSpeciesIdsByTerm(query)).toEqual([[]]);
});

test("part of a folk name does not match its species", () => {
  expect(listSpeciesIdsByTerm("wood")).toEqual([["wood-sorrel"]]);
});

test("a name typed as two words matches its species in both terms", () => {
  expect(listSpeciesIdsByTerm("rose hips")).toEqual([["rosehip"], ["rosehip"]]);
});
