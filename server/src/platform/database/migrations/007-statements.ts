export const statementsScript = `
CREATE TABLE statements (
  id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
  business_id uuid NOT NULL REFERENCES businesses,
  last_date date,
  row_count integer NOT NULL,
  encrypted_result bytea NOT NULL,
  encrypted_transactions bytea,
  CHECK ((last_date IS NULL) = (encrypted_transactions IS NULL))
);
CREATE INDEX ON statements (business_id, last_date);
-- Ciphertext does not compress.
ALTER TABLE statements ALTER COLUMN encrypted_transactions SET STORAGE EXTERNAL;

CREATE INDEX ON documents (owner_id, id) WHERE kind = 'statement';
CREATE INDEX ON loan_documents (document_id);

CREATE TABLE cash_flows (
  business_id uuid PRIMARY KEY REFERENCES businesses,
  revision uuid NOT NULL,
  encrypted_analysis bytea NOT NULL
);
`;
