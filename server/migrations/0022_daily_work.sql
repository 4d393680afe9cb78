-- The last business dates for which the daily work was enqueued. NULL means none yet.
CREATE TABLE daily_work (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    last_reminder_date date,
    last_day_end_date date
);
INSERT INTO daily_work DEFAULT VALUES;
