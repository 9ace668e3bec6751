export const accountsScript = `
CREATE TABLE documents (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL,
  encrypted_content bytea NOT NULL,
  created_at timestamptz NOT NULL
);
-- Ciphertext does not compress.
ALTER TABLE documents ALTER COLUMN encrypted_content SET STORAGE EXTERNAL;

CREATE TABLE verifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL,
  name text NOT NULL,
  business_name text,
  id_number_index text NOT NULL,
  encrypted_submission bytea NOT NULL,
  reason text,
  submitted_at timestamptz NOT NULL
);
CREATE INDEX ON verifications (id) WHERE status = 'pending';

CREATE SEQUENCE customer_numbers START 100000001;

CREATE TABLE accounts (
  id uuid PRIMARY KEY REFERENCES users,
  customer_no text NOT NULL UNIQUE,
  holder_name text NOT NULL,
  opened_at timestamptz NOT NULL
);

CREATE TABLE incoming_payments (
  id uuid PRIMARY KEY,
  customer_no text NOT NULL,
  bank_reference text NOT NULL,
  amount bigint NOT NULL,
  received_at timestamptz NOT NULL,
  UNIQUE (customer_no, bank_reference)
);
`;
