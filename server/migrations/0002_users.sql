CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- NULL once the user is erased or removed.
    phone text UNIQUE CHECK (phone ~ '^\+63[0-9]{10}$'),
    role text NOT NULL CHECK (role IN ('borrower', 'agent', 'cashier')),
    -- A borrower's verified full name, or the name that a staff member shows.
    full_name text,
    store_id uuid REFERENCES stores,
    -- NULL until the borrower submits an application.
    kyc_status text CHECK (kyc_status IN ('pending', 'approved', 'review', 'rejected')),
    pin_hash text,
    pin_failure_count integer NOT NULL DEFAULT 0,
    pin_locked_until timestamptz,
    -- Borrowing and withdrawals wait until then after a PIN reset or a number change.
    security_hold_until timestamptz,
    deletion_requested_at timestamptz,
    erased_at timestamptz,
    email text,
    language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'fil')),
    is_push_enabled boolean NOT NULL DEFAULT true,
    is_email_enabled boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    CHECK ((role = 'cashier') = (store_id IS NOT NULL))
);

CREATE INDEX ON users (store_id) WHERE store_id IS NOT NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE one_time_codes (
    phone text NOT NULL,
    purpose text NOT NULL CHECK (purpose IN ('sign_in', 'pin_reset')),
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (phone, purpose)
);

CREATE TABLE rate_limits (
    action text NOT NULL,
    subject text NOT NULL,
    attempt_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL,
    PRIMARY KEY (action, subject)
);

-- Rows are written under the user's row lock or by that user's session, so user_id needs no foreign key.
CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    -- Both are NULL for a key that the client withdrew before its request applied.
    request_hash bytea,
    response text,
    PRIMARY KEY (user_id, key),
    CHECK ((request_hash IS NULL) = (response IS NULL))
);
