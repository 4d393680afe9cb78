CREATE TABLE credit_purchases (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES credit_accounts,
    -- The three texts are empty once the borrower is erased.
    merchant_name text NOT NULL,
    merchant_city text NOT NULL,
    qr_payload text NOT NULL,
    is_single_use boolean NOT NULL,
    -- Includes the fee and the tip.
    amount numeric(14, 2) NOT NULL CHECK (amount > 0 AND amount <= 50000),
    fee numeric(14, 2) NOT NULL CHECK (fee >= 0),
    tip numeric(14, 2) NOT NULL CHECK (tip >= 0),
    refunded_amount numeric(14, 2) NOT NULL DEFAULT 0 CHECK (refunded_amount BETWEEN 0 AND amount),
    -- The part of refunded_amount that went to the wallet.
    wallet_refund_amount numeric(14, 2) NOT NULL DEFAULT 0
        CHECK (wallet_refund_amount BETWEEN 0 AND refunded_amount),
    status text NOT NULL CHECK (status IN ('pending', 'posted', 'reversed')),
    provider_ref text,
    -- The bill. It is set when the purchase posts, and stays after a full refund.
    loan_id uuid REFERENCES loans,
    created_at timestamptz NOT NULL,
    CHECK (fee + tip < amount),
    CHECK (
        CASE WHEN loan_id IS NULL THEN status <> 'posted' AND refunded_amount = 0
        ELSE status = CASE WHEN refunded_amount = amount THEN 'reversed' ELSE 'posted' END END
    )
);
CREATE INDEX ON credit_purchases (user_id, created_at);
CREATE INDEX ON credit_purchases (user_id) WHERE status = 'pending';
CREATE INDEX ON credit_purchases (loan_id, id);

-- The primary key applies each of the gateway's refunds once.
CREATE TABLE merchant_refunds (
    provider_ref text PRIMARY KEY,
    purchase_id uuid NOT NULL REFERENCES credit_purchases,
    -- As the gateway reported it. The borrower receives at most what is left of the purchase.
    amount numeric(14, 2) NOT NULL CHECK (amount > 0),
    created_at timestamptz NOT NULL
);
