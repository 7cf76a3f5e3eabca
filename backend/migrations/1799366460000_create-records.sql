-- Up Migration

ALTER TABLE accounts
  ADD COLUMN last_sequence bigint NOT NULL DEFAULT 0,
  ADD COLUMN last_commit_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000';

-- One row for each push that stored something. Ids are random, so a database restored from a backup
-- never issues a lost id again, although it does reuse the sequence numbers.
CREATE TABLE commits (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  last_sequence bigint NOT NULL,
  PRIMARY KEY (account_id, id)
);

-- body is JSON. It is stored as text because a pull sends it on without parsing it.
CREATE TABLE records (
  account_id uuid NOT NULL,
  id uuid NOT NULL,
  sequence bigint NOT NULL,
  subject_id uuid,
  collection text NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (account_id, id)
);
-- The predicate holds for every row. It hides this index from lookups by id, for which the planner
-- would choose it, and scan the whole account, whenever the statistics lack that account.
CREATE INDEX records_by_sequence ON records (account_id, sequence) WHERE sequence > 0;
-- A subject's own record is found through the primary key.
CREATE INDEX records_by_subject ON records (account_id, subject_id) WHERE subject_id <> id;
CREATE INDEX member_records ON records (account_id) WHERE collection = 'members';

-- Acts as ON DELETE CASCADE. A foreign key would also run one check for every inserted record,
-- which the account's row lock makes unnecessary.
CREATE FUNCTION delete_account_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM records WHERE account_id = OLD.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER delete_account_records AFTER DELETE ON accounts
  FOR EACH ROW EXECUTE FUNCTION delete_account_records();

-- Down Migration

DROP FUNCTION delete_account_records CASCADE;
DROP TABLE records, commits;
ALTER TABLE accounts DROP COLUMN last_sequence, DROP COLUMN last_commit_id;
