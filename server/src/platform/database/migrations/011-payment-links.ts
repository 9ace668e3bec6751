export const paymentLinksScript = `
CREATE TABLE payment_links (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  request_id uuid,
  invoice_sequence integer NOT NULL,
  token text NOT NULL UNIQUE,
  customer_no text NOT NULL UNIQUE,
  amount bigint NOT NULL,
  received_amount bigint NOT NULL DEFAULT 0,
  description text NOT NULL,
  customer_name text NOT NULL,
  customer_email text NOT NULL,
  methods text[] NOT NULL,
  due_date date NOT NULL,
  recurrence text NOT NULL,
  first_due_date date NOT NULL,
  end_date date,
  series_id uuid NOT NULL,
  occurrence_index integer NOT NULL,
  pending_successor_due_date date,
  status text NOT NULL,
  is_marked_paid boolean NOT NULL DEFAULT false,
  paid_at timestamptz,
  emailed_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (owner_id, request_id),
  UNIQUE (owner_id, invoice_sequence),
  UNIQUE (series_id, occurrence_index)
);
CREATE INDEX ON payment_links (owner_id, status, invoice_sequence);
CREATE INDEX ON payment_links (due_date) WHERE status = 'open';

CREATE TABLE link_checkouts (
  reference text PRIMARY KEY,
  link_id uuid NOT NULL REFERENCES payment_links,
  channel text NOT NULL,
  amount bigint NOT NULL,
  payload text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON link_checkouts (link_id, expires_at);

CREATE TABLE link_payments (
  id uuid PRIMARY KEY,
  link_id uuid NOT NULL REFERENCES payment_links,
  owner_id uuid NOT NULL REFERENCES users,
  method text NOT NULL,
  bank_reference text NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  flag text,
  received_at timestamptz NOT NULL,
  UNIQUE (link_id, method, bank_reference)
);
CREATE INDEX ON link_payments (owner_id, received_at);
`;
