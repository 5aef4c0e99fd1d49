import { SEVERITIES, type LookAlike, type Severity, type Species } from "@/lib/catalogueTypes";
import { capitalizeText } from "@/lib/textFormatting";

export function isSpeciesUnlocked(species: Species, isPremium: boolean): boolean {
  return isPremium || species.freeTier;
}

export function partitionByAccess(
  speciesList: Species[],
  isPremium: boolean,
): { unlockedSpecies: Species[]; lockedSpecies: Species[] } {
  return {
    unlockedSpecies: speciesList.filter((species) => isSpeciesUnlocked(species, isPremium)),
    lockedSpecies: speciesList.filter((species) => !isSpeciesUnlocked(species, isPremium)),
  };
}

export function getPlantById<Plant extends { id: string }>(plants: Plant[], plantId: string): Plant {
  const plant = plants.find((candidate) => candidate.id === plantId);
  if (!plant) throw new Error(`No plant has plantId "${plantId}"`);
  return plant;
}

export function getHighestSeverity(species: Species): Severity {
  const severityIndexes = species.lookAlikes.map((lookAlike) => SEVERITIES.indexOf(lookAlike.severity));
  return SEVERITIES[Math.min(...severityIndexes)];
}

export function formatLookAlikeName(lookAlike: LookAlike): string {
  return lookAlike.stage ? `${lookAlike.name} (${lookAlike.stage})` : lookAlike.name;
}

export function formatRiskLabel(species: Species): string {
  return `${capitalizeText(getHighestSeverity(species))} look-alike`;
}

/** Groups the names by severity, worst first, omitting empty groups. */
export function groupLookAlikeNames({ lookAlikes }: Species): { severity: Severity; names: string[] }[] {
  return SEVERITIES.map((severity) => ({
    severity,
    names: lookAlikes.filter((lookAlike) => lookAlike.severity === severity).map((lookAlike) => lookAlike.name),
  })).filter(({ names }) => names.length > 0);
}
