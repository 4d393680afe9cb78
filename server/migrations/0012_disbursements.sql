-- One row for each gateway transaction. Its id is the gateway's reference and idempotency key.
CREATE TABLE disbursements (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES credit_accounts,
    kind text NOT NULL CHECK (kind IN ('cash_loan', 'store', 'withdrawal')),
    loan_id uuid REFERENCES loans,
    payout_account_id uuid REFERENCES payout_accounts,
    amount numeric(14, 2) NOT NULL CHECK (amount > 0),
    status text NOT NULL DEFAULT 'sending' CHECK (status IN ('sending', 'sent', 'failed')),
    -- Above 1 for the retry of a store's failed disbursement.
    attempt_number integer NOT NULL CHECK (attempt_number = 1 OR (attempt_number > 1 AND kind = 'store')),
    -- Committed before the first gateway call. While it is false, no money can have moved.
    is_submitted boolean NOT NULL DEFAULT false,
    provider_ref text,
    created_at timestamptz NOT NULL,
    completed_at timestamptz,
    CHECK ((kind = 'withdrawal') = (loan_id IS NULL)),
    CHECK ((kind = 'store') = (payout_account_id IS NULL)),
    CHECK ((status = 'sending') = (completed_at IS NULL)),
    UNIQUE (loan_id, attempt_number)
);
CREATE UNIQUE INDEX ON disbursements (loan_id) WHERE status = 'sending';
CREATE INDEX ON disbursements (user_id) WHERE status = 'sending';
