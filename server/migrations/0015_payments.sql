CREATE SEQUENCE receipt_numbers;

-- Rows are written under the borrower's row lock, for a loan loaded under it. Foreign keys would
-- add two lookups to every payment.
CREATE TABLE payments (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    -- NULL for a cash-in.
    loan_id uuid,
    method text NOT NULL,
    amount numeric(14, 2) NOT NULL CHECK (amount > 0),
    status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
    failure_reason text CHECK (failure_reason IN ('declined', 'expired')),
    is_auto_pay boolean NOT NULL,
    -- The start date of a payment that was started as a payoff.
    payoff_date date,
    -- The gateway's link, counter reference or QR Ph payload.
    instruction text,
    created_at timestamptz NOT NULL,
    -- The remaining columns are set on success.
    provider_ref text,
    receipt_number bigint,
    amount_paid numeric(14, 2) CHECK (amount_paid > 0),
    paid_at timestamptz,
    breakdown jsonb,
    CHECK ((status = 'failed') = (failure_reason IS NOT NULL)),
    CHECK (num_nonnulls(receipt_number, amount_paid, paid_at) = CASE status WHEN 'succeeded' THEN 3 ELSE 0 END),
    CHECK ((provider_ref IS NOT NULL) = (status = 'succeeded' AND method <> 'wallet')),
    CHECK (method <> 'wallet' OR (status = 'succeeded' AND loan_id IS NOT NULL))
);
CREATE INDEX ON payments (user_id, id);
CREATE INDEX ON payments (loan_id, id);
-- A wallet payment enters neither of these.
CREATE INDEX ON payments (user_id, id) WHERE status = 'pending';
CREATE UNIQUE INDEX ON payments (provider_ref) WHERE provider_ref IS NOT NULL;

ALTER TABLE credit_accounts ADD auto_pay_enabled_at timestamptz;
