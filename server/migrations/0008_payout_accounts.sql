CREATE TABLE payout_accounts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    institution text NOT NULL,
    account_number_encrypted bytea NOT NULL,
    account_number_masked text NOT NULL,
    created_at timestamptz NOT NULL,
    -- A removed account stays, because disbursements refer to it.
    removed_at timestamptz
);
CREATE INDEX ON payout_accounts (user_id, id);
