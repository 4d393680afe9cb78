-- A store's record of one sale. It starts as a cashier's request, which has a code and an expiry,
-- or when a cashier redeems a purchase code from Shop.
CREATE TABLE sales (
    id uuid PRIMARY KEY,
    store_id uuid NOT NULL REFERENCES stores,
    cashier_id uuid NOT NULL REFERENCES users,
    item_name text,
    price numeric(14, 2) NOT NULL CHECK (price > 0),
    request_code text UNIQUE,
    expires_at timestamptz,
    -- The one borrower who may use the request.
    user_id uuid REFERENCES users,
    scanned_at timestamptz,
    loan_id uuid UNIQUE REFERENCES loans,
    -- When the request was cancelled. Once there is a loan, the loan records a cancellation.
    cancelled_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((request_code IS NULL) = (expires_at IS NULL)),
    CHECK (request_code IS NOT NULL OR loan_id IS NOT NULL),
    CHECK (request_code IS NULL OR item_name IS NOT NULL),
    CHECK (loan_id IS NULL OR (user_id IS NOT NULL AND cancelled_at IS NULL))
);
CREATE INDEX ON sales (store_id, created_at);
