-- A borrower's latest application. users holds the name and the status.
CREATE TABLE profiles (
    user_id uuid PRIMARY KEY REFERENCES users,
    birth_date date NOT NULL,
    citizenship text NOT NULL CHECK (citizenship IN ('filipino', 'other')),
    -- A PSGC code. NULL for an applicant who resides outside the Philippines.
    locality_code text,
    id_type text NOT NULL
        CHECK (id_type IN ('philsys', 'passport', 'drivers_license', 'umid', 'sss', 'prc', 'postal', 'voters')),
    id_number_encrypted bytea NOT NULL,
    id_number_hash bytea NOT NULL,
    id_number_masked text NOT NULL,
    monthly_income numeric(14, 2) NOT NULL CHECK (monthly_income >= 0),
    income_source text NOT NULL CHECK (income_source IN ('employed', 'self_employed', 'other')),
    employer text NOT NULL,
    -- Both are NULL if the applicant shared no location, which flags the profile.
    latitude double precision,
    longitude double precision,
    grade text NOT NULL CHECK (grade IN ('A', 'B', 'C')),
    score_factors text[] NOT NULL,
    -- Why the application went to review or was refused.
    reasons text[] NOT NULL,
    -- What the agent wrote to the applicant.
    rejection_note text,
    was_rejected_by_agent boolean NOT NULL DEFAULT false,
    is_approved boolean NOT NULL DEFAULT false,
    submitted_at timestamptz NOT NULL,
    -- NULL while the application is in review.
    decided_at timestamptz,
    CHECK ((latitude IS NULL) = (longitude IS NULL))
);
CREATE INDEX ON profiles (id_number_hash);
CREATE UNIQUE INDEX profiles_one_limit_per_id ON profiles (id_number_hash) WHERE is_approved;
CREATE INDEX ON profiles (submitted_at, user_id) WHERE decided_at IS NULL;

-- An applicant's latest photo of each kind.
CREATE TABLE kyc_photos (
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('id_document', 'selfie')),
    photo_id uuid NOT NULL UNIQUE REFERENCES photos ON DELETE CASCADE,
    -- Consecutive selfies that failed the face check, ending with this one.
    face_failure_count integer NOT NULL CHECK (face_failure_count >= 0),
    PRIMARY KEY (user_id, kind)
);
