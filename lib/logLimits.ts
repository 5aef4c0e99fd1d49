export const FREE_ENTRY_LIMIT = 10;
export const LOG_PAGE_SIZE = 50;
export const MAX_PHOTO_COUNT = 3;

/** Text lengths are counted in code points, after trimming. */
export const MAX_LOCATION_LABEL_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
