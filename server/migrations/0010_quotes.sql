CREATE TABLE quotes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES credit_accounts,
    -- NULL for a cash loan.
    store_id uuid REFERENCES stores,
    deal_id uuid REFERENCES deals ON DELETE SET NULL,
    store_request_id uuid,
    -- The disclosure statement as it was shown. The loan is built from it.
    disclosure jsonb NOT NULL,
    expires_at timestamptz NOT NULL,
    -- Set at acceptance.
    loan_id uuid UNIQUE REFERENCES loans
);
CREATE INDEX ON quotes (user_id);
CREATE INDEX ON quotes (expires_at) WHERE loan_id IS NULL;
