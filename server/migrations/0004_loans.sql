-- PostgreSQL parses a table's CHECK expressions again for every statement that writes to it, and
-- caches those in a PL/pgSQL function. So each table that a repayment writes has one CHECK, which
-- calls an is_valid_* function. As in any CHECK, a NULL result passes.

CREATE TABLE credit_accounts (
    user_id uuid PRIMARY KEY REFERENCES users,
    credit_limit numeric(14, 2) NOT NULL,
    -- Can exceed credit_limit: a disbursement that succeeds late reinstates its debt.
    used_credit numeric(14, 2) NOT NULL DEFAULT 0,
    wallet_balance numeric(14, 2) NOT NULL DEFAULT 0,
    cashback_total numeric(14, 2) NOT NULL DEFAULT 0,
    grade text NOT NULL,
    status text NOT NULL DEFAULT 'active',
    is_auto_pay_enabled boolean NOT NULL DEFAULT false,
    last_cooling_off_date date,
    -- The time of the latest journal entry.
    last_entry_at timestamptz,
    opening_tier smallint NOT NULL,
    -- The tier and streak after every reward event before checkpoint_date. With a NULL date,
    -- the count starts from opening_tier.
    checkpoint_date date,
    checkpoint_tier smallint NOT NULL DEFAULT 1,
    checkpoint_streak integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 80);

CREATE FUNCTION is_valid_credit_account(account credit_accounts) RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN account.credit_limit >= 0
        AND account.used_credit >= 0
        AND account.wallet_balance >= 0
        AND account.cashback_total >= 0
        AND account.grade IN ('A', 'B', 'C')
        AND account.status IN ('active', 'frozen', 'closed')
        AND account.opening_tier BETWEEN 1 AND 5
        AND account.checkpoint_tier BETWEEN 1 AND 5;
END
$$;
ALTER TABLE credit_accounts ADD CHECK (is_valid_credit_account(credit_accounts));

CREATE TABLE loans (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES credit_accounts,
    product text NOT NULL,
    -- Overdue is not stored: it follows from the installments and the business date.
    state text NOT NULL,
    store_id uuid REFERENCES stores,
    item_name text,
    -- The first day of a credit bill's month.
    bill_month date,
    principal numeric(14, 2) NOT NULL,
    down_payment numeric(14, 2) NOT NULL,
    processing_fee numeric(14, 2) NOT NULL,
    monthly_rate numeric(5, 4) NOT NULL,
    is_cooled_off boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    disbursed_at timestamptz,
    last_paid_at timestamptz,
    -- When the loan was closed or cancelled.
    ended_at timestamptz
) WITH (fillfactor = 90);
CREATE INDEX ON loans (user_id, (state = 'active'), id);
CREATE UNIQUE INDEX ON loans (user_id, bill_month) WHERE bill_month IS NOT NULL;

CREATE FUNCTION is_valid_loan(loan loans) RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN loan.product IN ('installment', 'cash', 'credit')
        AND loan.state IN ('active', 'closed', 'cancelled')
        AND loan.down_payment BETWEEN 0 AND loan.principal
        AND loan.processing_fee >= 0
        AND loan.monthly_rate BETWEEN 0 AND 0.069
        AND (loan.product = 'credit') = (loan.bill_month IS NOT NULL)
        AND (loan.state = 'active') = (loan.ended_at IS NULL);
END
$$;
ALTER TABLE loans ADD CHECK (is_valid_loan(loans));

CREATE TABLE installments (
    loan_id uuid NOT NULL REFERENCES loans,
    seq integer NOT NULL,
    user_id uuid NOT NULL,
    due_date date NOT NULL,
    earliest_step_date date NOT NULL,
    fee_due numeric(14, 2) NOT NULL,
    interest_due numeric(14, 2) NOT NULL,
    principal_due numeric(14, 2) NOT NULL,
    fee_paid numeric(14, 2) NOT NULL,
    interest_paid numeric(14, 2) NOT NULL,
    principal_paid numeric(14, 2) NOT NULL,
    payoff_interest_offset numeric(14, 2) NOT NULL,
    cashback numeric(14, 2) NOT NULL,
    paid_at timestamptz,
    -- The last three columns are derived on each save, so that they can be indexed.
    -- Unpaid, on a loan that is active and disbursed.
    is_outstanding boolean NOT NULL,
    -- The date on which this installment adds a streak step, or else resets the streak.
    reward_date date,
    is_on_time boolean NOT NULL,
    PRIMARY KEY (loan_id, seq)
) WITH (fillfactor = 90);
CREATE INDEX ON installments (user_id, due_date) WHERE is_outstanding;
CREATE INDEX ON installments (due_date, user_id) WHERE is_outstanding;
CREATE INDEX ON installments (user_id, reward_date, is_on_time) WHERE reward_date IS NOT NULL;

CREATE FUNCTION is_valid_installment(installment installments) RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN installment.seq BETWEEN 1 AND 24
        AND installment.fee_paid BETWEEN 0 AND installment.fee_due
        AND installment.interest_paid BETWEEN 0 AND installment.interest_due
        AND installment.principal_paid BETWEEN 0 AND installment.principal_due
        AND installment.payoff_interest_offset >= 0
        AND installment.cashback >= 0;
END
$$;
ALTER TABLE installments ADD CHECK (is_valid_installment(installments));
