-- The data export and the erasure read these tables by borrower.
CREATE INDEX ON disbursements (user_id, id);
CREATE INDEX ON sales (user_id) WHERE user_id IS NOT NULL;
