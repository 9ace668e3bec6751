export const cardsScript = `
CREATE TABLE cards (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  request_id uuid NOT NULL,
  label text NOT NULL,
  purpose text NOT NULL,
  status text NOT NULL,
  last4 text NOT NULL,
  number_index text NOT NULL UNIQUE,
  encrypted_secrets bytea NOT NULL,
  expiry_month text NOT NULL,
  wrong_guess_count integer NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (owner_id, request_id)
);
CREATE INDEX ON cards (owner_id, id) WHERE status <> 'deleted';

CREATE TABLE card_transactions (
  id uuid PRIMARY KEY,
  card_id uuid NOT NULL REFERENCES cards,
  kind text NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  overflow_amount bigint NOT NULL DEFAULT 0,
  merchant text,
  merchant_category text,
  country text,
  foreign_amount numeric,
  foreign_currency text,
  decline_reason text,
  processor_reference text,
  purchase_id uuid REFERENCES card_transactions,
  at timestamptz NOT NULL,
  UNIQUE (processor_reference, kind)
);
CREATE INDEX ON card_transactions (card_id, id);
CREATE INDEX ON card_transactions (purchase_id) WHERE purchase_id IS NOT NULL;
`;
