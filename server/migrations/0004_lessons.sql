CREATE TYPE lesson_type AS ENUM ('lesson', 'quiz', 'case', 'assessment');

CREATE TABLE lessons (
    -- The content file's name for a curated lesson, a UUID for an educator's.
    id text PRIMARY KEY,
    -- NULL for a curated lesson.
    institution_id uuid REFERENCES institutions,
    -- NULL for a curated lesson and for one that has passed to its institution.
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    premium boolean NOT NULL,
    position integer NOT NULL DEFAULT 0,
    -- NULL until the first publication.
    published_version_id uuid,
    -- An educator's unpublished content. NULL when the published version is the latest.
    draft jsonb,
    -- Counts saves, so that a save based on an older draft is refused.
    revision integer NOT NULL DEFAULT 0,
    archived_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON lessons (owner_id);
CREATE INDEX ON lessons (institution_id);

-- Rows are immutable: an attempt is scored and reviewed against the version that it began on.
CREATE TABLE lesson_versions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    lesson_id text NOT NULL REFERENCES lessons ON DELETE CASCADE,
    content jsonb NOT NULL,
    -- The remaining columns repeat parts of `content`, so that lists do not read it.
    type lesson_type NOT NULL,
    title text NOT NULL,
    summary text NOT NULL,
    category text,
    duration_min integer NOT NULL,
    nursing_track boolean NOT NULL,
    pass_mark integer NOT NULL CHECK (pass_mark BETWEEN 0 AND 100),
    time_limit_min integer,
    step_count integer NOT NULL,
    question_ids text[] NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON lesson_versions (lesson_id);

ALTER TABLE lessons ADD FOREIGN KEY (published_version_id) REFERENCES lesson_versions;

CREATE TABLE media_assets (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    mime text NOT NULL,
    extension text NOT NULL,
    size_bytes bigint NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON media_assets (owner_id);

-- The uploads that a lesson's draft or any of its versions uses.
CREATE TABLE lesson_media (
    lesson_id text NOT NULL REFERENCES lessons ON DELETE CASCADE,
    media_id uuid NOT NULL REFERENCES media_assets ON DELETE CASCADE,
    -- False while only the draft uses the upload.
    published boolean NOT NULL,
    PRIMARY KEY (lesson_id, media_id)
);
CREATE INDEX ON lesson_media (media_id);
