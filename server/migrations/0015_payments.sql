CREATE SEQUENCE receipt_numbers;

-- Rows are written under the borrower's row lock, for a loan loaded under it. Foreign keys would
-- add two lookups to every payment.
CREATE TABLE payments (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    -- NULL for a cash-in.
    loan_id uuid,
    method text NOT NULL,
    amount numeric(14, 2) NOT NULL,
    status text NOT NULL,
    failure_reason text,
    is_auto_pay boolean NOT NULL,
    -- The start date of a payment that was started as a payoff.
    payoff_date date,
    -- The gateway's link, counter reference or QR Ph payload.
    instruction text,
    created_at timestamptz NOT NULL,
    -- The remaining columns are set on success.
    provider_ref text,
    receipt_number bigint,
    amount_paid numeric(14, 2),
    paid_at timestamptz,
    breakdown jsonb
);
CREATE INDEX ON payments (user_id, id);
CREATE INDEX ON payments (loan_id, id);
-- A wallet payment enters neither of these.
CREATE INDEX ON payments (user_id, id) WHERE status = 'pending';
CREATE UNIQUE INDEX ON payments (provider_ref) WHERE provider_ref IS NOT NULL;

CREATE FUNCTION is_valid_payment(payment payments) RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN payment.amount > 0
        AND payment.amount_paid > 0
        AND payment.status IN ('pending', 'succeeded', 'failed')
        AND payment.failure_reason IN ('declined', 'expired')
        AND (payment.status = 'failed') = (payment.failure_reason IS NOT NULL)
        AND num_nonnulls(payment.receipt_number, payment.amount_paid, payment.paid_at)
            = CASE payment.status WHEN 'succeeded' THEN 3 ELSE 0 END
        AND (payment.provider_ref IS NOT NULL) = (payment.status = 'succeeded' AND payment.method <> 'wallet')
        AND (payment.method <> 'wallet' OR (payment.status = 'succeeded' AND payment.loan_id IS NOT NULL));
END
$$;
ALTER TABLE payments ADD CHECK (is_valid_payment(payments));

ALTER TABLE credit_accounts ADD auto_pay_enabled_at timestamptz;
