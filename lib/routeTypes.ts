export type TextPageId = "about" | "privacy" | "terms" | "law";

/** The routes of the stack inside each tab. */
export type StackParamList = {
  InSeason: undefined;
  Catalogue: undefined;
  Log: { addedEntryId?: string } | undefined;
  Settings: undefined;
  SpeciesDetail: { speciesId: string };
  SpeciesIllustration: { speciesId: string };
  Compare: { speciesId: string; lookAlikeId: string };
  PoisonHelp: undefined;
  PoisonousPlant: { plantId: string };
  HazardIllustration: { plantId: string };
  LogEntryEditor: {
    /** The id of a stored entry or a draft. Absent for a new entry. */
    entryId?: string;
    initialSpeciesId?: string;
    /** Set by the species picker when it returns. */
    selectedSpeciesId?: string;
  };
  SpeciesPicker: undefined;
  Photo: { fileName: string };
  Paywall: { isLogFull: boolean } | undefined;
  SafetyNotice: undefined;
  TextPage: { pageId: TextPageId };
  Backup: undefined;
  Restore: undefined;
};

export type TabParamList = {
  InSeasonTab: undefined;
  CatalogueTab: undefined;
  LogTab: { screen: "Log"; params?: StackParamList["Log"]; pop: true; merge: true } | undefined;
  SettingsTab: undefined;
};
