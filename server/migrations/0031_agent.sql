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
CREATE FUNCTION split_name(full_name text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN string_to_array(trim(lower(regexp_replace(
    translate(full_name, 'ÁÉÍÓÚÜÑáéíóúüñ''’', 'aeiouunaeiouun'), '[^A-Za-z]+', ' ', 'g'))), ' ');

-- The index of the name search. A GIN index would read every match before applying a LIMIT.
CREATE TABLE name_terms (
    -- A borrower's name from one word to its end: "Juan Dela Cruz" has juandelacruz, delacruz and cruz.
    term text COLLATE "C" NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    -- The whole name, with a space before each word.
    words text NOT NULL,
    PRIMARY KEY (term, user_id) INCLUDE (words)
);
CREATE INDEX ON name_terms (user_id);

CREATE FUNCTION replace_name_terms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM name_terms WHERE user_id = NEW.id;
    INSERT INTO name_terms (term, user_id, words)
    SELECT array_to_string(words[word_index:], ''), NEW.id, ' ' || array_to_string(words, ' ')
    FROM split_name(NEW.full_name) AS words, generate_subscripts(words, 1) AS word_index;
    RETURN NULL;
END
$$;
CREATE TRIGGER replace_name_terms AFTER INSERT OR UPDATE OF full_name ON users
    FOR EACH ROW WHEN (NEW.role = 'borrower') EXECUTE FUNCTION replace_name_terms();
