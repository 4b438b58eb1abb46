CREATE FUNCTION is_session_expired(last_used_at timestamptz) RETURNS boolean STABLE
RETURN last_used_at <= now() - interval '90 days';

CREATE VIEW live_sessions AS
SELECT sessions.id, user_id, role, institution_id, last_used_at
FROM sessions JOIN users ON users.id = user_id
WHERE deleted_at IS NULL AND NOT is_session_expired(last_used_at);

-- An assignment's due time for one student. The last two arguments are the student's accommodation.
CREATE FUNCTION get_student_due_at(due_at timestamptz, extended_due_at timestamptz, extra_time_min integer)
RETURNS timestamptz STABLE
RETURN greatest(due_at, extended_due_at) + make_interval(mins => coalesce(extra_time_min, 0));

-- Each assignment as it applies to each active student, with that student's accommodation.
CREATE OR REPLACE VIEW student_assignments AS
SELECT
    assignments.id AS assignment_id,
    memberships.user_id,
    assignments.class_id,
    assignments.lesson_id,
    assignments.opens_at,
    get_student_due_at(assignments.due_at, accommodations.due_at, extra_time_min) AS due_at,
    coalesce(extra_time_min, 0) AS extra_time_min,
    assignments.max_attempts + coalesce(extra_attempts, 0) AS max_attempts,
    assignments.archived_at IS NOT NULL OR classes.archived_at IS NOT NULL AS archived
FROM assignments
JOIN classes ON classes.id = assignments.class_id
JOIN memberships ON memberships.class_id = assignments.class_id AND memberships.status = 'active'
LEFT JOIN accommodations
    ON accommodations.assignment_id = assignments.id AND accommodations.user_id = memberships.user_id;

-- Deadlines are derived, so that a changed due date or accommodation reaches open attempts. They
-- do not depend on the membership: a student who is removed during an attempt keeps them.
-- The LIMIT keeps the joins lookups by key, whatever the statistics were when they were planned.
CREATE FUNCTION get_attempt_terms(attempt attempts) RETURNS TABLE (
    lesson_title text, lesson_type lesson_type, pass_mark integer, question_ids text[],
    time_limit_at timestamptz, due_at timestamptz
) LANGUAGE sql STABLE AS $$
    SELECT title, type, pass_mark, question_ids,
           attempt.started_at + make_interval(mins => time_limit_min + coalesce(extra_time_min, 0)),
           get_student_due_at(assignments.due_at, accommodations.due_at, extra_time_min)
    FROM lesson_versions
    LEFT JOIN assignments ON assignments.id = attempt.assignment_id
    LEFT JOIN accommodations ON assignment_id = attempt.assignment_id AND user_id = attempt.user_id
    WHERE lesson_versions.id = attempt.lesson_version_id
    LIMIT 1
$$;
DROP VIEW attempt_deadlines;

-- On an empty table, the planner would read all of an index that ends in `id` to find one attempt.
DROP INDEX attempts_user_id_started_at_id_idx;
CREATE INDEX ON attempts (user_id, started_at DESC);

-- Changes only append here, and the server moves them to `class_revisions` and notifies. A shared
-- row or a NOTIFY would lock until the commit reaches the disk, so students would start in turn.
-- A class's revision is its `class_revisions.revision` plus its number of rows here.
CREATE TABLE pending_class_changes (class_id uuid NOT NULL, notifies boolean NOT NULL DEFAULT true);
CREATE INDEX ON pending_class_changes (class_id);
COMMENT ON COLUMN class_revisions.revision IS 'Grows by one for each published change';

CREATE OR REPLACE FUNCTION record_class_change(changed_class_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO pending_class_changes VALUES (changed_class_id);
END $$;

-- A whole class starts at once, so dashboards learn of starts from their poll, not a notification.
CREATE FUNCTION record_attempt_start() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO pending_class_changes SELECT class_id, false FROM assignments WHERE id = NEW.assignment_id;
    RETURN NULL;
END $$;

DROP TRIGGER record_change ON attempts;
CREATE TRIGGER record_start AFTER INSERT ON attempts
FOR EACH ROW WHEN (NEW.assignment_id IS NOT NULL) EXECUTE FUNCTION record_attempt_start();
CREATE TRIGGER record_change AFTER UPDATE ON attempts
FOR EACH ROW WHEN (NEW.assignment_id IS NOT NULL) EXECUTE FUNCTION record_row_change();
