-- One row per stored object, written first, so that erasure finds every object.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    -- The borrower whose erasure deletes the photo.
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (user_id);
