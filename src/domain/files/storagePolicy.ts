/** Reaches from Friday to the end of Monday. */
export const UPCOMING_STOP_DAYS = 4;
export const OFFLINE_PDF_YEARS = 2;
/** Also the time in which a device can return its files to a server that was restored. */
export const UNUSED_FILE_DAYS = 30;
/** Another app may still read a shared file, and the camera's copy may be a photo to recover. */
export const CACHE_FILE_DAYS = 7;

export const MEGABYTE = 1_000_000;
export const GIGABYTE = 1000 * MEGABYTE;
export const STORAGE_BUDGETS = [GIGABYTE / 2, GIGABYTE, 2 * GIGABYTE, 5 * GIGABYTE];
export const DEFAULT_STORAGE_BUDGET = 2 * GIGABYTE;
