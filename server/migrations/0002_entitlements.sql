CREATE TYPE license_state AS ENUM ('trial', 'active', 'expired');
CREATE TYPE seat_source AS ENUM ('class', 'license_code', 'staff');

CREATE TABLE licenses (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    institution_id uuid NOT NULL UNIQUE REFERENCES institutions,
    seats integer NOT NULL CHECK (seats >= 0),
    state license_state NOT NULL,
    ends_at timestamptz NOT NULL,
    code text NOT NULL UNIQUE
);

CREATE VIEW current_licenses AS
SELECT id, institution_id, seats FROM licenses WHERE state <> 'expired' AND ends_at > now();

CREATE TABLE seats (
    institution_id uuid NOT NULL REFERENCES institutions,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source seat_source NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (institution_id, user_id)
);
CREATE INDEX ON seats (user_id);

CREATE TABLE subscriptions (
    -- The store's ID of the purchase. As the primary key, it ties a receipt to one account.
    transaction_id text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    plan_id text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (user_id);

CREATE VIEW premium_users AS
SELECT user_id FROM subscriptions WHERE expires_at > now()
UNION ALL
SELECT seats.user_id FROM seats JOIN current_licenses USING (institution_id);

CREATE TABLE staff_invitations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    institution_id uuid NOT NULL REFERENCES institutions,
    email text NOT NULL,
    role user_role NOT NULL CHECK (role <> 'learner'),
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    UNIQUE (email, institution_id)
);
CREATE INDEX ON staff_invitations (institution_id);

-- Each license as people see it: one whose end date has passed is expired, whatever its state.
CREATE VIEW license_summaries AS
SELECT
    licenses.id,
    licenses.institution_id,
    institutions.name AS institution_name,
    licenses.seats,
    (SELECT count(*) FROM seats WHERE seats.institution_id = licenses.institution_id) AS used_seats,
    CASE WHEN licenses.ends_at > now() THEN licenses.state ELSE 'expired' END AS state,
    licenses.ends_at,
    licenses.code
FROM licenses JOIN institutions ON institutions.id = licenses.institution_id;
