export const scoresScript = `
CREATE TABLE credit_scores (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  score integer NOT NULL,
  band text NOT NULL,
  breakdown jsonb NOT NULL,
  has_little_history boolean NOT NULL,
  source text NOT NULL,
  cash_flow_revision uuid,
  checked_at timestamptz NOT NULL
);
CREATE INDEX ON credit_scores (business_id, id);
CREATE INDEX ON credit_scores (business_id, checked_at) WHERE source = 'refresh';
`;
