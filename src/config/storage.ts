/** Increment when cached responses change shape. Entries of another version are refetched. */
export const CACHE_FORMAT_VERSION = 1;

/** Increment when a stored operation changes shape, and migrate it in `loadOperations`. */
export const OUTBOX_FORMAT_VERSION = 1;
