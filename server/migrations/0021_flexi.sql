CREATE TABLE flexi_changes (
    loan_id uuid NOT NULL REFERENCES loans,
    created_at timestamptz NOT NULL,
    kind text NOT NULL CHECK (kind IN ('move_date', 'change_amount')),
    -- Of the next unpaid installment.
    old_due_date date NOT NULL,
    new_due_date date NOT NULL CHECK (new_due_date - old_due_date BETWEEN 0 AND 15),
    old_term_months integer NOT NULL,
    new_term_months integer NOT NULL CHECK (new_term_months BETWEEN old_term_months AND 24),
    fee numeric(14, 2) NOT NULL CHECK (fee >= 0),
    added_interest numeric(14, 2) NOT NULL CHECK (added_interest >= 0),
    PRIMARY KEY (loan_id, created_at),
    CHECK ((kind = 'move_date') = (new_due_date > old_due_date)),
    CHECK ((kind = 'change_amount') = (new_term_months > old_term_months))
);
