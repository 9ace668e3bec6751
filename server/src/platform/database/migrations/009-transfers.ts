export const transfersScript = `
-- Every transfer updates its payee. No index covers the updated columns, so that is a HOT update.
CREATE TABLE payees (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  bank_code text NOT NULL,
  account_no text NOT NULL,
  account_name text NOT NULL,
  confirmed_at timestamptz NOT NULL,
  is_saved boolean NOT NULL DEFAULT false,
  is_recent boolean NOT NULL DEFAULT false,
  last_used_at timestamptz NOT NULL,
  UNIQUE (account_id, bank_code, account_no)
) WITH (fillfactor = 70);

CREATE SEQUENCE transfer_numbers START 100001;

CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL,
  payee_id uuid NOT NULL REFERENCES payees,
  reference text NOT NULL UNIQUE CHECK (length(reference) <= 20),
  bank_code text NOT NULL,
  account_no text NOT NULL,
  account_name text NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  fee bigint NOT NULL,
  note text NOT NULL,
  status text NOT NULL,
  effective_at timestamptz NOT NULL,
  scheduled_at timestamptz,
  recurrence text NOT NULL DEFAULT 'none',
  end_date date,
  first_date date,
  occurrence_index integer NOT NULL DEFAULT 0,
  is_shortfall_notified boolean NOT NULL DEFAULT false,
  balance_after bigint,
  next_attempt_at timestamptz,
  leased_until timestamptz,
  attempt_count integer NOT NULL DEFAULT 0,
  send_count integer NOT NULL DEFAULT 0,
  bank_state text,
  bank_state_at timestamptz,
  bank_reference text,
  failure_reason text,
  settled_at timestamptz,
  refunded_at timestamptz,
  CHECK ((status = 'processing') = (next_attempt_at IS NOT NULL))
);
CREATE INDEX ON transfers (account_id, effective_at, id);
CREATE INDEX ON transfers (payee_id, effective_at, id);
CREATE INDEX ON transfers (account_id, status, effective_at, id)
  WHERE status IN ('scheduled', 'failed', 'cancelled');
CREATE INDEX ON transfers (effective_at) WHERE status = 'scheduled';
CREATE INDEX ON transfers (next_attempt_at) WHERE status = 'processing';
CREATE INDEX ON transfers (account_no);
CREATE INDEX ON transfers (upper(bank_reference)) WHERE bank_reference IS NOT NULL;

CREATE TABLE operations_alerts (
  name text NOT NULL,
  date date NOT NULL,
  PRIMARY KEY (name, date)
);

CREATE TABLE bank_checks (
  id uuid PRIMARY KEY,
  checked_at timestamptz NOT NULL,
  ledger_balance bigint NOT NULL,
  in_transit bigint NOT NULL,
  bank_balance bigint,
  difference bigint,
  account_balances jsonb NOT NULL,
  date date NOT NULL UNIQUE
);

CREATE TABLE operator_movements (
  id uuid PRIMARY KEY,
  account text NOT NULL,
  amount bigint NOT NULL CHECK (amount <> 0),
  bank_reference text NOT NULL,
  UNIQUE (account, bank_reference)
);
`;
