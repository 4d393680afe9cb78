CREATE TABLE chat_threads (
    borrower_id uuid PRIMARY KEY REFERENCES users,
    last_seq bigint NOT NULL DEFAULT 0,
    last_message_at timestamptz NOT NULL,
    -- When the oldest unanswered borrower message arrived.
    waiting_since timestamptz,
    -- False once an agent closes the thread. The next message reopens it.
    is_open boolean NOT NULL DEFAULT false,
    claimed_by uuid REFERENCES users,
    claim_expires_at timestamptz,
    CHECK (is_open OR waiting_since IS NULL),
    CHECK ((claimed_by IS NULL) = (claim_expires_at IS NULL))
);
CREATE INDEX ON chat_threads (waiting_since, borrower_id) WHERE waiting_since IS NOT NULL;
CREATE INDEX ON chat_threads (last_message_at, borrower_id) WHERE is_open AND waiting_since IS NULL;

CREATE TABLE chat_messages (
    borrower_id uuid NOT NULL REFERENCES chat_threads ON DELETE CASCADE,
    -- Counts from 1 with no gaps, so a client can detect the messages that it lacks.
    seq bigint NOT NULL CHECK (seq > 0),
    client_id uuid NOT NULL,
    sender_id uuid NOT NULL REFERENCES users,
    is_from_agent boolean NOT NULL GENERATED ALWAYS AS (sender_id <> borrower_id) STORED,
    body text NOT NULL CHECK (char_length(body) <= 2000),
    photo_id uuid,
    loan_id uuid REFERENCES loans,
    payment_id uuid,
    sent_at timestamptz NOT NULL,
    read_at timestamptz,
    -- How long the borrower had waited, on the agent message that ended the wait.
    reply_seconds bigint CHECK (reply_seconds >= 0),
    PRIMARY KEY (borrower_id, seq),
    UNIQUE (borrower_id, client_id),
    CHECK (body <> '' OR num_nonnulls(photo_id, loan_id, payment_id) > 0),
    CHECK (loan_id IS NULL OR payment_id IS NULL)
);
CREATE INDEX ON chat_messages (borrower_id, is_from_agent, seq) WHERE read_at IS NULL;
CREATE INDEX ON chat_messages (sent_at) INCLUDE (reply_seconds) WHERE reply_seconds IS NOT NULL;
CREATE INDEX ON chat_messages (photo_id) WHERE photo_id IS NOT NULL;
