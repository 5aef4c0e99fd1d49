export const QUERY_KEYS = {
  plans: ["plans"],
  drafts: ["drafts"],
  pendingPhoto: ["pendingPhoto"],
  editorSource: ["editorSource"],
  /** The prefix of every query that a write to the log invalidates. */
  log: ["log"],
  logPages: ["log", "pages"],
  entryCount: ["log", "entryCount"],
  speciesEntries: ["log", "speciesEntries"],
  earlierYearEntries: ["log", "earlierYearEntries"],
  recentLocationLabels: ["log", "recentLocationLabels"],
} as const;
