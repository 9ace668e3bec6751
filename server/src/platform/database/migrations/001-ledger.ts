export const ledgerScript = `
CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END $$;

-- The operator's accounts have no row here: their balance is the sum of their entries.
CREATE TABLE ledger_accounts (
  id uuid PRIMARY KEY,
  kind text NOT NULL,
  owner_id uuid,
  balance bigint NOT NULL DEFAULT 0 CHECK (balance >= 0),
  last_posted_at timestamptz,
  -- Lets a report skip the finished plans and orders of earlier months. It is constant for other
  -- kinds, so a change of their balance remains a HOT update.
  emptied_at timestamptz GENERATED ALWAYS AS (
    CASE WHEN kind = 'reserve' AND balance = 0 THEN last_posted_at ELSE 'infinity' END
  ) STORED
) WITH (fillfactor = 50);
CREATE INDEX ON ledger_accounts (owner_id, emptied_at);

CREATE TABLE journals (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  category text NOT NULL,
  reference_id uuid NOT NULL,
  counterparty text,
  note text,
  posted_at timestamptz NOT NULL
);
CREATE INDEX ON journals (reference_id);

-- No foreign keys: they are checked per row, and one journal can hold 20,000 entries.
CREATE TABLE ledger_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  journal_id bigint NOT NULL,
  account_id uuid NOT NULL,
  category text NOT NULL,
  amount bigint NOT NULL CHECK (amount <> 0),
  balance_after bigint CHECK (balance_after >= 0),
  posted_at timestamptz NOT NULL,
  PRIMARY KEY (journal_id, id)
);
CREATE INDEX ON ledger_entries (account_id, posted_at, id);
-- Finds an investor's few debits among many payouts. The operator's entries are left out.
CREATE INDEX ON ledger_entries (account_id, posted_at, id)
  WHERE amount < 0 AND balance_after IS NOT NULL;

CREATE TABLE ledger_check_runs (
  date date PRIMARY KEY,
  violation_count integer NOT NULL
);

CREATE FUNCTION check_journal_sums() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM inserted_entries GROUP BY journal_id HAVING sum(amount) <> 0) THEN
    RAISE EXCEPTION 'the entries of a journal must sum to zero';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER check_journal_sums AFTER INSERT ON ledger_entries
  REFERENCING NEW TABLE AS inserted_entries
  FOR EACH STATEMENT EXECUTE FUNCTION check_journal_sums();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON journals
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
`;
