export const bondsScript = `
CREATE TABLE bond_offerings (
  id uuid PRIMARY KEY,
  type text NOT NULL,
  series text NOT NULL,
  coupon numeric(5, 2) NOT NULL,
  tenor_months integer NOT NULL,
  opens date NOT NULL,
  closes date NOT NULL CHECK (closes >= opens),
  min_order bigint NOT NULL,
  max_order bigint NOT NULL,
  status text NOT NULL,
  allotment_date date,
  cancel_cause text,
  reason text
);
CREATE INDEX ON bond_offerings (status, opens, id);
CREATE UNIQUE INDEX bond_offerings_series_key ON bond_offerings (lower(series))
  WHERE status <> 'cancelled';

CREATE TABLE bond_orders (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  offering_id uuid NOT NULL REFERENCES bond_offerings,
  amount bigint NOT NULL CHECK (amount > 0),
  status text NOT NULL,
  cancel_cause text,
  paid_coupon_count integer NOT NULL DEFAULT 0,
  next_coupon_date date,
  placed_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE INDEX ON bond_orders (user_id, id);
CREATE INDEX ON bond_orders (user_id, ended_at);
CREATE INDEX ON bond_orders (offering_id, user_id);
CREATE INDEX ON bond_orders (offering_id) WHERE status = 'placed';
CREATE INDEX ON bond_orders (next_coupon_date) WHERE next_coupon_date IS NOT NULL;

CREATE TABLE bond_coupons (
  order_id uuid NOT NULL REFERENCES bond_orders,
  no integer NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  due_date date NOT NULL,
  gross bigint NOT NULL,
  tax bigint NOT NULL,
  net bigint NOT NULL CHECK (net = gross - tax),
  paid_at timestamptz NOT NULL,
  PRIMARY KEY (order_id, no)
);
CREATE INDEX ON bond_coupons (user_id, paid_at);
`;
