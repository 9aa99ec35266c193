export const MAX_NAME_LENGTH = 120;
export const MAX_VISIT_NOTES_LENGTH = 5000;
export const MAX_PARTY_SIZE = 50;
export const MAX_RATING = 5;
export const MAX_PHOTOS_PER_VISIT = 10;
export const MAX_PHOTO_EDGE_PX = 2048;
export const PAGE_SIZE = 30;
