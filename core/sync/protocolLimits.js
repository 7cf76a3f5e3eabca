// Limits of POST /sync. The server enforces them, and a device sizes its batches to fit.

/** Records in one request. A reply's page spans as many. */
export const MAX_SYNC_RECORDS = 1000;

/** UTF-8 bytes of one request body. */
export const MAX_SYNC_REQUEST_BYTES = 2 * 1024 * 1024;

/** UTF-8 bytes of one record's JSON. The largest valid image fits. */
export const MAX_SYNC_RECORD_BYTES = 128 * 1024;
