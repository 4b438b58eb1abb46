-- An invited student has no membership yet, only a row in `class_invitations`.
CREATE TYPE membership_status AS ENUM ('active', 'removed');

CREATE TABLE classes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    institution_id uuid NOT NULL REFERENCES institutions,
    -- NULL once the class has passed to its institution.
    educator_id uuid REFERENCES users ON DELETE SET NULL,
    join_code text NOT NULL UNIQUE,
    join_open boolean NOT NULL DEFAULT true,
    archived_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON classes (educator_id);
CREATE INDEX ON classes (institution_id);

CREATE TABLE memberships (
    class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status membership_status NOT NULL,
    student_id text,
    group_name text,
    -- The address of the invitation that this account took up, which can differ from its own.
    invited_email text,
    joined_at timestamptz,
    PRIMARY KEY (class_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CREATE INDEX ON memberships (invited_email) WHERE invited_email IS NOT NULL;

-- A row lasts until it merges into a membership. It holds no seat.
CREATE TABLE class_invitations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
    email text NOT NULL,
    name text NOT NULL,
    student_id text,
    group_name text,
    token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (class_id, email)
);
CREATE INDEX ON class_invitations (email);

CREATE TABLE assignments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
    lesson_id text NOT NULL REFERENCES lessons,
    opens_at timestamptz NOT NULL,
    due_at timestamptz NOT NULL,
    max_attempts integer NOT NULL CHECK (max_attempts BETWEEN 1 AND 10),
    archived_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT assignments_due_after_open CHECK (due_at > opens_at)
);
CREATE INDEX ON assignments (class_id);
CREATE INDEX ON assignments (lesson_id);

CREATE TABLE accommodations (
    assignment_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    due_at timestamptz,
    extra_time_min integer NOT NULL DEFAULT 0 CHECK (extra_time_min >= 0),
    extra_attempts integer NOT NULL DEFAULT 0 CHECK (extra_attempts >= 0),
    PRIMARY KEY (assignment_id, user_id)
);
CREATE INDEX ON accommodations (user_id);

-- Each assignment as it applies to each active student, with that student's accommodation.
CREATE VIEW student_assignments AS
SELECT
    assignments.id AS assignment_id,
    memberships.user_id,
    assignments.class_id,
    assignments.lesson_id,
    assignments.opens_at,
    greatest(assignments.due_at, accommodations.due_at)
        + make_interval(mins => coalesce(accommodations.extra_time_min, 0)) AS due_at,
    coalesce(accommodations.extra_time_min, 0) AS extra_time_min,
    assignments.max_attempts + coalesce(accommodations.extra_attempts, 0) AS max_attempts,
    assignments.archived_at IS NOT NULL OR classes.archived_at IS NOT NULL AS archived
FROM assignments
JOIN classes ON classes.id = assignments.class_id
JOIN memberships ON memberships.class_id = assignments.class_id AND memberships.status = 'active'
LEFT JOIN accommodations
    ON accommodations.assignment_id = assignments.id AND accommodations.user_id = memberships.user_id;
