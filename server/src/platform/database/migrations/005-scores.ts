export const scoresScript = `
CREATE TABLE credit_scores (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  score integer NOT NULL,
  band text NOT NULL,
  factors jsonb NOT NULL,
  checked_at timestamptz NOT NULL
);
CREATE INDEX ON credit_scores (business_id, id);
`;
