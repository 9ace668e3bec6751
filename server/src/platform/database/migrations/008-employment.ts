export const employmentScript = `
CREATE TABLE employments (
  id uuid PRIMARY KEY,
  employer_id uuid NOT NULL REFERENCES users,
  employee_user_id uuid REFERENCES users CHECK (employee_user_id <> employer_id),
  email text NOT NULL,
  monthly_salary bigint NOT NULL CHECK (monthly_salary > 0),
  status text NOT NULL,
  invited_at timestamptz NOT NULL,
  joined_at timestamptz,
  ended_at timestamptz
);
CREATE INDEX ON employments (employer_id, id);
CREATE INDEX ON employments (email, id) WHERE status = 'invited';
CREATE UNIQUE INDEX employments_open_email ON employments (employer_id, email)
  WHERE status <> 'ended';
CREATE UNIQUE INDEX employments_active_employee ON employments (employee_user_id)
  WHERE status = 'active';

CREATE TABLE advances (
  id uuid PRIMARY KEY,
  employment_id uuid NOT NULL REFERENCES employments,
  employer_id uuid NOT NULL REFERENCES users,
  employee_user_id uuid NOT NULL REFERENCES users,
  employee_name text NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  terms jsonb NOT NULL,
  note text,
  status text NOT NULL,
  decline_reason text,
  requested_at timestamptz NOT NULL,
  expires_at timestamptz,
  CHECK ((status = 'requested') = (expires_at IS NOT NULL))
);
CREATE INDEX ON advances (employment_id, id);
CREATE INDEX ON advances (employee_user_id, id);
CREATE INDEX ON advances (employer_id, id) WHERE status = 'requested';
CREATE INDEX ON advances (expires_at) WHERE expires_at IS NOT NULL;

CREATE INDEX ON loans (borrower_id, status, beneficiary_id) WHERE product = 'salary';
`;
