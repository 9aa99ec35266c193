/** A diary of 50,000 visits, 200,000 items and 50,000 photos is within every limit. */
export const MAX_ENTRY_COUNT = 250_000;
export const MAX_DIRECTORY_BYTES = 64_000_000;
export const MAX_MANIFEST_BYTES = 1_000_000;
/** The text of data.json must fit in one Hermes string, which holds 268 million characters. */
export const MAX_DATA_BYTES = 200_000_000;
export const MAX_PHOTO_BYTES = 50_000_000;
export const MAX_TOTAL_PHOTO_BYTES = 200_000_000_000;
