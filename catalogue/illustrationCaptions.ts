/** Each caption names the detail figures, and is also the accessibility text. */
export const ILLUSTRATION_CAPTIONS: Record<string, string> = {};
