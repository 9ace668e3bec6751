export const usersScript = `
CREATE TABLE users (
  id uuid PRIMARY KEY,
  role text,
  name text,
  email text UNIQUE,
  phone text UNIQUE,
  language text NOT NULL,
  muted_topics text[] NOT NULL DEFAULT '{}',
  verify_status text NOT NULL DEFAULT 'none',
  verify_reason text,
  id_number_index text,
  pin_salt text NOT NULL,
  payments_blocked_until timestamptz,
  consented_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (email IS NOT NULL OR phone IS NOT NULL)
);
CREATE INDEX ON users (id_number_index);
CREATE INDEX ON users (id) WHERE role = 'reviewer';

CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  type text NOT NULL,
  encrypted_tax_no bytea NOT NULL,
  tax_no_last4 text NOT NULL,
  monthly_revenue bigint
);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  window_ends_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limits (window_ends_at);

CREATE TABLE one_time_codes (
  scope text PRIMARY KEY,
  code_hmac text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON one_time_codes (expires_at);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  generation integer NOT NULL,
  rotated_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (rotated_at);

CREATE TABLE pins (
  user_id uuid PRIMARY KEY REFERENCES users,
  pin_hmac text NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz
);

CREATE TABLE money_requests (
  user_id uuid NOT NULL,
  idempotency_key uuid NOT NULL,
  fingerprint text,
  outcome json NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, idempotency_key)
);

CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL,
  actor_id uuid REFERENCES users,
  subject_id uuid,
  subject_name text NOT NULL,
  details jsonb NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON audit_events (subject_id, id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
`;
