export const messagingScript = `
-- The table is usually empty, and VACUUM would lock it to truncate it.
CREATE TABLE staged_jobs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  item_id text NOT NULL,
  priority smallint NOT NULL,
  enqueued_at timestamptz NOT NULL DEFAULT now()
) WITH (vacuum_truncate = false);

CREATE TABLE outbound_messages (
  id uuid PRIMARY KEY,
  encrypted_payload bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL
);
CREATE INDEX ON outbound_messages (next_attempt_at);

CREATE TABLE notifications (
  id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  topic text NOT NULL,
  title jsonb NOT NULL,
  body jsonb NOT NULL,
  target jsonb NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON notifications (user_id, id) WHERE NOT is_read;
`;
