export const loansScript = `
CREATE TABLE loans (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  borrower_id uuid NOT NULL REFERENCES users,
  request_id uuid,
  product text NOT NULL,
  status text NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  tenor integer NOT NULL,
  purpose text,
  beneficiary_id uuid REFERENCES users,
  beneficiary_name text,
  invoice_no text,
  invoice_key text,
  client_name text,
  invoice_value bigint,
  invoice_due date,
  requested_terms jsonb NOT NULL,
  annual_rate numeric NOT NULL,
  origination_rate numeric NOT NULL,
  admin_fee bigint NOT NULL,
  insurance bigint NOT NULL,
  total_amount bigint NOT NULL,
  investor_yield numeric NOT NULL,
  score_id uuid NOT NULL REFERENCES credit_scores,
  score integer NOT NULL,
  grade text NOT NULL,
  is_fast_track boolean NOT NULL,
  queue_rank integer GENERATED ALWAYS AS (CASE WHEN is_fast_track THEN 0 ELSE 1 END) STORED,
  approved_by uuid REFERENCES users,
  agreement_id uuid REFERENCES documents,
  funded_amount bigint NOT NULL DEFAULT 0 CHECK (funded_amount <= amount),
  repaid_amount bigint NOT NULL DEFAULT 0 CHECK (repaid_amount <= total_amount),
  repaid_principal bigint NOT NULL DEFAULT 0 CHECK (repaid_principal <= amount),
  paid_installment_count integer NOT NULL DEFAULT 0,
  next_due_date date,
  is_auto_pay_enabled boolean NOT NULL DEFAULT false,
  auto_pay_attempt_date date,
  is_marked_late boolean NOT NULL DEFAULT false,
  reason text,
  cancel_cause text,
  submitted_at timestamptz NOT NULL,
  status_changed_at timestamptz NOT NULL,
  expires_at timestamptz,
  disbursed_at timestamptz,
  defaulted_at timestamptz,
  UNIQUE (borrower_id, request_id)
);
CREATE INDEX ON loans (borrower_id, id);
CREATE INDEX ON loans (borrower_id, status, status_changed_at);
CREATE INDEX ON loans (borrower_id, disbursed_at);
CREATE INDEX ON loans (status, queue_rank, id);
CREATE INDEX ON loans (expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX ON loans (next_due_date, id) WHERE next_due_date IS NOT NULL;
CREATE UNIQUE INDEX loans_invoice_key ON loans (business_id, invoice_key)
  WHERE status NOT IN ('rejected', 'cancelled');

CREATE TABLE loan_documents (
  loan_id uuid NOT NULL REFERENCES loans,
  document_id uuid NOT NULL REFERENCES documents,
  PRIMARY KEY (loan_id, document_id)
);

CREATE TABLE loan_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  loan_id uuid NOT NULL REFERENCES loans,
  action text NOT NULL,
  status text NOT NULL,
  reviewer_id uuid REFERENCES users,
  is_announcement_pending boolean NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON loan_events (loan_id, id);
CREATE INDEX ON loan_events (id) WHERE is_announcement_pending;

CREATE TABLE fundings (
  id uuid PRIMARY KEY,
  loan_id uuid NOT NULL REFERENCES loans,
  investor_id uuid NOT NULL REFERENCES users,
  amount bigint NOT NULL CHECK (amount > 0),
  source text NOT NULL,
  refund_account_id uuid NOT NULL,
  refunded_at timestamptz,
  closed_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON fundings (loan_id, investor_id);
CREATE INDEX ON fundings (investor_id, loan_id);
CREATE INDEX ON fundings (investor_id, closed_at);

CREATE TABLE repayments (
  id uuid PRIMARY KEY,
  loan_id uuid NOT NULL REFERENCES loans,
  amount bigint NOT NULL,
  principal bigint NOT NULL,
  interest bigint NOT NULL,
  first_installment_no integer NOT NULL,
  last_installment_no integer NOT NULL,
  remaining_amount bigint NOT NULL,
  is_automatic boolean NOT NULL,
  is_announcement_pending boolean NOT NULL DEFAULT true,
  paid_at timestamptz NOT NULL,
  CHECK (amount = principal + interest),
  UNIQUE (loan_id, first_installment_no)
);
CREATE INDEX ON repayments (id) WHERE is_announcement_pending;

CREATE TABLE installments (
  loan_id uuid NOT NULL REFERENCES loans,
  no integer NOT NULL,
  due_date date NOT NULL,
  amount bigint NOT NULL,
  repayment_id uuid REFERENCES repayments,
  paid_at timestamptz,
  next_reminder_date date,
  PRIMARY KEY (loan_id, no)
);
CREATE INDEX ON installments (next_reminder_date) WHERE next_reminder_date IS NOT NULL;

-- No foreign keys: they are checked per row, and one repayment can insert 20,000 rows.
CREATE TABLE payouts (
  repayment_id uuid NOT NULL,
  investor_id uuid NOT NULL,
  loan_id uuid NOT NULL,
  principal bigint NOT NULL,
  interest bigint NOT NULL,
  tax bigint NOT NULL,
  paid_at timestamptz NOT NULL,
  PRIMARY KEY (repayment_id, investor_id)
);
CREATE INDEX ON payouts (investor_id, paid_at);
`;
