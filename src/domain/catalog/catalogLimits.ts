const MEBIBYTE = 1024 * 1024;

export const MAX_CATALOG_BYTE_COUNT = 20 * MEBIBYTE;
export const MAX_CATALOG_RECIPE_COUNT = 20_000;
export const MAX_IMAGE_BYTE_COUNT = 2 * MEBIBYTE;
/** Enough for one entry of 250 bytes for each of `MAX_CATALOG_RECIPE_COUNT` pictures. */
export const MAX_MANIFEST_BYTE_COUNT = 5 * MEBIBYTE;
