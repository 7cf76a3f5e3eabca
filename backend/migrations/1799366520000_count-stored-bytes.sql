-- Up Migration

-- What counts against the account's storage quota. Each commit adds its own share.
ALTER TABLE accounts ADD COLUMN stored_bytes bigint NOT NULL DEFAULT 0;

-- Down Migration

ALTER TABLE accounts DROP COLUMN stored_bytes;
