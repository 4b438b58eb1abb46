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
