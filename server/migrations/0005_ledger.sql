-- Each posting debits and credits the same amount, so every journal entry balances.
-- Postings are written under the borrower's row lock and have no foreign keys, which would add
-- a lookup per row to every payment. `reconcile` checks them.
CREATE TABLE postings (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    journal_entry_id uuid NOT NULL,
    kind text NOT NULL,
    user_id uuid NOT NULL,
    loan_id uuid,
    -- The payment, disbursement or credit purchase that caused the entry.
    reference_id uuid,
    debit_account text NOT NULL,
    credit_account text NOT NULL CHECK (credit_account <> debit_account),
    amount numeric(14, 2) NOT NULL CHECK (amount > 0),
    effective_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON postings (user_id, loan_id);

CREATE TABLE wallet_entries (
    user_id uuid NOT NULL,
    id bigint GENERATED ALWAYS AS IDENTITY,
    kind text NOT NULL CHECK (kind IN ('cashin', 'payment', 'cashback', 'refund', 'withdrawal')),
    loan_id uuid,
    reference_id uuid,
    amount numeric(14, 2) NOT NULL CHECK (amount <> 0),
    balance_after numeric(14, 2) NOT NULL CHECK (balance_after >= 0),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON postings
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON wallet_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
