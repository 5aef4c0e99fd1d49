import { SEVERITIES, type LookAlike, type Species } from "@/lib/catalogueTypes";

type SpeciesDefinition = Omit<Species, "partsUsed" | "seasonMonths" | "imageAsset" | "foragingNotes"> & {
  /** One element per paragraph. */
  foragingNotes: string[];
};

function sortBySeverity(lookAlikes: LookAlike[]): LookAlike[] {
  return SEVERITIES.flatMap((severity) => lookAlikes.filter((lookAlike) => lookAlike.severity === severity));
}

/** Adds the derived fields to `definition`. Look-alikes of equal severity keep their order. */
export function defineSpecies(definition: SpeciesDefinition): Species {
  const uniqueMonths = new Set(definition.partSeasons.flatMap(({ months }) => months));

  return {
    ...definition,
    partsUsed: definition.partSeasons.map(({ part }) => part),
    seasonMonths: [...uniqueMonths].sort((first, second) => first - second),
    imageAsset: definition.id,
    foragingNotes: definition.foragingNotes.join("\n\n"),
    lookAlikes: sortBySeverity(definition.lookAlikes),
  };
}
