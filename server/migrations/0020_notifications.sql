-- Holds no text: it is rendered on each read, in the reader's language. Like postings, the rows
-- have no foreign keys, which would add lookups to every payment.
CREATE TABLE notifications (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    kind text NOT NULL,
    loan_id uuid,
    -- The payment, disbursement or credit purchase that the notification is about.
    reference_id uuid,
    amount numeric(14, 2),
    -- Present on a reminder, which is obsolete once nothing is unpaid on this date.
    due_date date,
    deduplication_key text,
    created_at timestamptz NOT NULL,
    -- Push and email are not attempted from then on.
    expires_at timestamptz NOT NULL CHECK (expires_at > created_at),
    push_retry_count integer NOT NULL DEFAULT 0,
    next_push_at timestamptz,
    acknowledged_at timestamptz,
    emailed_at timestamptz,
    read_at timestamptz,
    PRIMARY KEY (user_id, id),
    CHECK (acknowledged_at IS NULL OR next_push_at IS NULL)
);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (next_push_at) WHERE next_push_at IS NOT NULL;
CREATE UNIQUE INDEX ON notifications (user_id, deduplication_key) WHERE deduplication_key IS NOT NULL;

CREATE VIEW deliverable_notifications AS
SELECT user_id, id, expires_at FROM notifications
WHERE due_date IS NULL OR EXISTS (
    SELECT FROM installments
    WHERE installments.loan_id = notifications.loan_id
        AND installments.due_date = notifications.due_date AND is_outstanding
);
