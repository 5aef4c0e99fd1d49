import * as v from "valibot";

import { FAKE_BILLING_MODES } from "@/dev/FakeBillingService";

const NumericTextSchema = v.pipe(v.string(), v.toNumber());

const PreviewOptionsSchema = v.object({
  /** "unavailable" is the release build's billing service. */
  billing: v.optional(v.picklist([...FAKE_BILLING_MODES, "unavailable"]), "succeed"),
  /** The number of sample entries to add to an empty log. */
  entries: v.optional(NumericTextSchema, "0"),
  /** "full" fails every write except a deletion, as a full disk would. */
  log: v.optional(v.picklist(["working", "loading", "unreadable", "full"]), "working"),
  location: v.optional(v.picklist(["browser", "precise", "approximate", "denied", "pending"]), "browser"),
  photos: v.optional(v.picklist(["working", "denied", "missing"]), "working"),
  /** "invalid" causes a render error. */
  catalogue: v.optional(v.picklist(["bundled", "empty", "invalid"]), "bundled"),
  /** Reported to the app as the system font scale. The screenshot script enlarges the text to match. */
  fontScale: v.optional(NumericTextSchema, "1"),
});

export type PreviewQuery = v.InferInput<typeof PreviewOptionsSchema>;
export type PreviewOptions = v.InferOutput<typeof PreviewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return v.parse(PreviewOptionsSchema, Object.fromEntries(new URLSearchParams(queryString)));
}
