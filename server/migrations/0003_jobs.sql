CREATE TABLE jobs (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind text NOT NULL,
    payload jsonb NOT NULL,
    is_recurring boolean NOT NULL DEFAULT false,
    run_at timestamptz NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    last_error text
);
CREATE INDEX ON jobs (run_at, id);
CREATE INDEX ON jobs (kind) WHERE failure_count > 0;
CREATE UNIQUE INDEX ON jobs (kind) WHERE is_recurring;
