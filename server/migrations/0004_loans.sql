CREATE TABLE credit_accounts (
    user_id uuid PRIMARY KEY REFERENCES users,
    credit_limit numeric(14, 2) NOT NULL CHECK (credit_limit >= 0),
    -- Can exceed credit_limit: a disbursement that succeeds late reinstates its debt.
    used_credit numeric(14, 2) NOT NULL DEFAULT 0 CHECK (used_credit >= 0),
    wallet_balance numeric(14, 2) NOT NULL DEFAULT 0 CHECK (wallet_balance >= 0),
    cashback_total numeric(14, 2) NOT NULL DEFAULT 0 CHECK (cashback_total >= 0),
    grade text NOT NULL CHECK (grade IN ('A', 'B', 'C')),
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'frozen', 'closed')),
    is_auto_pay_enabled boolean NOT NULL DEFAULT false,
    last_cooling_off_date date,
    opening_tier smallint NOT NULL CHECK (opening_tier BETWEEN 1 AND 5),
    -- The tier and streak after every reward event before checkpoint_date. With a NULL date,
    -- the count starts from opening_tier.
    checkpoint_date date,
    checkpoint_tier smallint NOT NULL DEFAULT 1 CHECK (checkpoint_tier BETWEEN 1 AND 5),
    checkpoint_streak integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 80);

CREATE TABLE loans (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES credit_accounts,
    product text NOT NULL CHECK (product IN ('installment', 'cash', 'credit')),
    -- Overdue is not stored: it follows from the installments and the business date.
    state text NOT NULL CHECK (state IN ('active', 'closed', 'cancelled')),
    store_id uuid REFERENCES stores,
    item_name text,
    -- The first day of a credit bill's month.
    bill_month date,
    principal numeric(14, 2) NOT NULL CHECK (principal >= 0),
    down_payment numeric(14, 2) NOT NULL CHECK (down_payment BETWEEN 0 AND principal),
    processing_fee numeric(14, 2) NOT NULL CHECK (processing_fee >= 0),
    monthly_rate numeric(5, 4) NOT NULL CHECK (monthly_rate BETWEEN 0 AND 0.069),
    is_cooled_off boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    disbursed_at timestamptz,
    last_paid_at timestamptz,
    -- When the loan was closed or cancelled.
    ended_at timestamptz,
    CHECK ((product = 'credit') = (bill_month IS NOT NULL)),
    CHECK ((state = 'active') = (ended_at IS NULL))
) WITH (fillfactor = 90);
CREATE INDEX ON loans (user_id, (state = 'active'), id);
CREATE UNIQUE INDEX ON loans (user_id, bill_month) WHERE bill_month IS NOT NULL;

CREATE TABLE installments (
    loan_id uuid NOT NULL REFERENCES loans,
    seq integer NOT NULL CHECK (seq BETWEEN 1 AND 24),
    user_id uuid NOT NULL,
    due_date date NOT NULL,
    earliest_step_date date NOT NULL,
    fee_due numeric(14, 2) NOT NULL,
    interest_due numeric(14, 2) NOT NULL,
    principal_due numeric(14, 2) NOT NULL,
    fee_paid numeric(14, 2) NOT NULL CHECK (fee_paid BETWEEN 0 AND fee_due),
    interest_paid numeric(14, 2) NOT NULL CHECK (interest_paid BETWEEN 0 AND interest_due),
    principal_paid numeric(14, 2) NOT NULL CHECK (principal_paid BETWEEN 0 AND principal_due),
    payoff_interest_offset numeric(14, 2) NOT NULL CHECK (payoff_interest_offset >= 0),
    cashback numeric(14, 2) NOT NULL CHECK (cashback >= 0),
    paid_at timestamptz,
    -- The last three columns are derived on each save, so that they can be indexed.
    -- Unpaid, on a loan that is active and disbursed.
    is_outstanding boolean NOT NULL,
    -- The date on which this installment adds a streak step, or else resets the streak.
    reward_date date,
    is_on_time boolean NOT NULL,
    PRIMARY KEY (loan_id, seq)
);
CREATE INDEX ON installments (user_id, due_date) WHERE is_outstanding;
CREATE INDEX ON installments (due_date, user_id) WHERE is_outstanding;
CREATE INDEX ON installments (user_id, reward_date) INCLUDE (is_on_time) WHERE reward_date IS NOT NULL;
