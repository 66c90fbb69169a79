/** The preview's keys in `localStorage`. Journeys preset them for a new browser context. */
export const ADDRESSES_KEY = 'preview.addresses';
export const SECURE_STORAGE_PREFIX = 'secure.';
export const CLOCK_OFFSET_KEY = 'preview.clockOffsetMs';
