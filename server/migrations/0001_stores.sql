CREATE TABLE stores (
    id uuid PRIMARY KEY,
    name text NOT NULL CHECK (name <> ''),
    category text NOT NULL
        CHECK (category IN ('appliances', 'gadgets', 'computers', 'furniture', 'bikes', 'cooling', 'other')),
    -- The name and the category's keywords, normalised as search terms are.
    search_text text NOT NULL,
    is_in_store boolean NOT NULL,
    -- Present for a store that sells online.
    checkout_url text CHECK (checkout_url LIKE 'https://%'),
    payout_institution text NOT NULL,
    payout_account_name text NOT NULL,
    payout_account_number_encrypted bytea NOT NULL,
    CHECK (is_in_store OR checkout_url IS NOT NULL)
);
CREATE UNIQUE INDEX ON stores (lower(name));

CREATE TABLE deals (
    id uuid PRIMARY KEY,
    store_id uuid NOT NULL REFERENCES stores,
    monthly_rate numeric(5, 4) NOT NULL CHECK (monthly_rate BETWEEN 0 AND 0.069),
    down_payment_rate numeric(5, 4) NOT NULL CHECK (down_payment_rate >= 0 AND down_payment_rate < 1),
    terms integer[] NOT NULL
        CHECK (cardinality(terms) > 0 AND (1 <= ALL (terms) AND 24 >= ALL (terms)) IS TRUE),
    min_amount numeric(14, 2) NOT NULL CHECK (min_amount > 0),
    max_amount numeric(14, 2) NOT NULL CHECK (max_amount >= min_amount),
    -- The last business date on which the deal can be quoted.
    valid_until date NOT NULL,
    UNIQUE (store_id, monthly_rate, down_payment_rate, min_amount, max_amount)
);
CREATE INDEX ON deals (monthly_rate, down_payment_rate, id);
