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
    credit_account text NOT NULL,
    amount numeric(14, 2) NOT NULL,
    effective_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON postings (user_id, loan_id);

CREATE FUNCTION is_valid_posting(posting postings) RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN posting.amount > 0
        AND posting.credit_account <> posting.debit_account;
END
$$;
ALTER TABLE postings ADD CHECK (is_valid_posting(postings));

CREATE TABLE wallet_entries (
    user_id uuid NOT NULL,
    id bigint GENERATED ALWAYS AS IDENTITY,
    kind text NOT NULL,
    loan_id uuid,
    reference_id uuid,
    amount numeric(14, 2) NOT NULL,
    balance_after numeric(14, 2) NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE FUNCTION is_valid_wallet_entry(entry wallet_entries) RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN entry.kind IN ('cashin', 'payment', 'cashback', 'refund', 'withdrawal')
        AND entry.amount <> 0
        AND entry.balance_after >= 0;
END
$$;
ALTER TABLE wallet_entries ADD CHECK (is_valid_wallet_entry(wallet_entries));

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON postings
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON wallet_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
