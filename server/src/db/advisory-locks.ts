/** Keys of PostgreSQL advisory locks, which share one namespace per database. */
export const ADVISORY_LOCK_KEYS = {migration: 1, offerDispatch: 2};
