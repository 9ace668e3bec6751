export const goldScript = `
CREATE TABLE gold_prices (
  id uuid PRIMARY KEY,
  buy_price bigint NOT NULL,
  sell_price bigint NOT NULL CHECK (sell_price > 0 AND sell_price <= buy_price),
  published_by uuid NOT NULL REFERENCES users,
  published_at timestamptz NOT NULL
);
CREATE INDEX ON gold_prices (published_at, id);

CREATE TABLE gold_quotes (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  buy_price bigint NOT NULL,
  sell_price bigint NOT NULL,
  is_used boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON gold_quotes (expires_at);

CREATE TABLE gold_holdings (
  user_id uuid PRIMARY KEY REFERENCES users,
  grams numeric(20, 4) NOT NULL DEFAULT 0 CHECK (grams >= 0),
  cost bigint NOT NULL DEFAULT 0 CHECK (cost >= 0)
);

CREATE TABLE gold_trades (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES gold_holdings,
  side text NOT NULL,
  idr bigint NOT NULL CHECK (idr > 0),
  grams numeric(20, 4) NOT NULL CHECK (grams > 0),
  price_per_gram bigint NOT NULL,
  grams_after numeric(20, 4) NOT NULL,
  realized_gain bigint NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON gold_trades (user_id, at, id);
`;
