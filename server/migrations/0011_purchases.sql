-- The store's side of an installment loan. The handover time is loans.disbursed_at.
CREATE TABLE purchases (
    loan_id uuid PRIMARY KEY REFERENCES loans,
    user_id uuid NOT NULL REFERENCES credit_accounts,
    store_id uuid NOT NULL REFERENCES stores,
    code text NOT NULL UNIQUE CHECK (code ~ '^[0-9A-HJKMNP-TV-Z]{8}$'),
    created_at timestamptz NOT NULL,
    -- The handover deadline.
    expires_at timestamptz NOT NULL,
    redeemed_at timestamptz,
    cancellation_reason text CHECK (cancellation_reason IN ('borrower', 'cashier', 'expired', 'returned')),
    -- What a return sent to the wallet.
    wallet_refund numeric(14, 2) NOT NULL DEFAULT 0 CHECK (wallet_refund >= 0)
);
CREATE INDEX ON purchases (store_id, created_at);
