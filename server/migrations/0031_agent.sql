-- Holds ids and codes only, so that it can stay append-only after a borrower's erasure.
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    borrower_id uuid NOT NULL REFERENCES users,
    agent_id uuid NOT NULL REFERENCES users,
    action text NOT NULL,
    credit_limit numeric(14, 2),
    reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (borrower_id, created_at, id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

-- The words of a name without case, accents or punctuation: "Niña O'Neil" gives nina, oneil.
CREATE FUNCTION split_name(full_name text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN to_tsvector('simple', regexp_replace(
    translate(full_name, 'ÁÉÍÓÚÜÑáéíóúüñ''’', 'aeiouunaeiouun'), '[^A-Za-z]+', ' ', 'g'));
CREATE INDEX ON users USING gin (split_name(full_name)) WHERE role = 'borrower';
