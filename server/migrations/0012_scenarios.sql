CREATE TYPE simulator_model AS ENUM ('adult_basic', 'adult_plus', 'adult_pat', 'pediatric_pat');

CREATE TABLE scenarios (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    model simulator_model NOT NULL,
    -- An array of {siteId, soundId, volume}, with at most one entry for each site.
    settings jsonb NOT NULL,
    heart_rate integer NOT NULL CHECK (heart_rate BETWEEN 30 AND 200),
    resp_rate integer NOT NULL CHECK (resp_rate BETWEEN 6 AND 60)
);
CREATE INDEX ON scenarios (owner_id);
