CREATE TYPE user_role AS ENUM ('learner', 'educator', 'admin');

CREATE TABLE institutions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL,
    display_name text NOT NULL,
    -- NULL for an account that has only a federated login.
    password_hash text,
    role user_role NOT NULL DEFAULT 'learner',
    -- The institution that an educator or admin works for. Learners hold seats instead.
    institution_id uuid REFERENCES institutions,
    email_verified_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- Set between the deletion request and the job that erases the row.
    deleted_at timestamptz,
    CONSTRAINT users_staff_have_institution CHECK (role = 'learner' OR institution_id IS NOT NULL)
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deleted_at IS NULL;
CREATE INDEX ON users (institution_id) WHERE institution_id IS NOT NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE throttles (
    -- A hash, so that the table holds no email address or user ID.
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- The outbox. A row lasts only until its mail is sent, because its link can hold a token.
CREATE TABLE mails (
    id uuid PRIMARY KEY,
    recipient text NOT NULL,
    content jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON mails (recipient);

CREATE TYPE token_purpose AS ENUM ('email_verification', 'password_reset', 'federated_login');

CREATE TABLE one_time_tokens (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose token_purpose NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON one_time_tokens (user_id);

CREATE TABLE federated_identities (
    -- A subject is unique only within its provider, which the operator can replace.
    provider_host text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (provider_host, subject)
);
CREATE INDEX ON federated_identities (user_id);

-- Logins that are at the provider now.
CREATE TABLE federated_requests (
    state_hash bytea PRIMARY KEY,
    pkce_verifier text NOT NULL,
    login_secret_hash bytea NOT NULL,
    return_url text NOT NULL,
    expires_at timestamptz NOT NULL
);
