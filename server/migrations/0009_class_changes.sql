-- A class's revision changes with anything that its roster or dashboard shows, so that an
-- unchanged poll reads one row. It is apart from `classes`, whose rows roster changes lock.
CREATE TABLE class_revisions (
    class_id uuid PRIMARY KEY REFERENCES classes ON DELETE CASCADE,
    -- The ID of the last transaction that changed the class.
    revision bigint NOT NULL
);

-- Writes and notifies once for each class in a transaction, however many rows it changes.
CREATE FUNCTION record_class_change(changed_class_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO class_revisions (class_id, revision)
    SELECT id, txid_current() FROM classes WHERE id = changed_class_id
    ON CONFLICT (class_id) DO UPDATE SET revision = excluded.revision
    WHERE class_revisions.revision <> excluded.revision;
    IF FOUND THEN
        PERFORM pg_notify('class_changes', changed_class_id::text);
    END IF;
END $$;

CREATE FUNCTION record_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed record := coalesce(NEW, OLD);
BEGIN
    CASE TG_TABLE_NAME
    WHEN 'memberships', 'class_invitations', 'assignments' THEN
        PERFORM record_class_change(changed.class_id);
    WHEN 'attempts', 'accommodations' THEN
        PERFORM record_class_change(class_id) FROM assignments WHERE id = changed.assignment_id;
    WHEN 'answers' THEN
        PERFORM record_class_change(class_id)
        FROM attempts JOIN assignments ON assignments.id = assignment_id
        WHERE attempts.id = changed.attempt_id;
    WHEN 'users' THEN
        PERFORM record_class_change(class_id) FROM memberships
        WHERE user_id = changed.id ORDER BY class_id;
    WHEN 'lessons' THEN
        PERFORM record_class_change(class_id) FROM assignments
        WHERE lesson_id = changed.id ORDER BY class_id;
    END CASE;
    RETURN NULL;
END $$;

-- The triggers are deferred, so that a revision's row is locked only during the commit.
CREATE CONSTRAINT TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON memberships
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_row_change();

CREATE CONSTRAINT TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON class_invitations
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_row_change();

CREATE CONSTRAINT TRIGGER record_change AFTER INSERT OR UPDATE ON assignments
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_row_change();

CREATE CONSTRAINT TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON accommodations
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_row_change();

CREATE CONSTRAINT TRIGGER record_change AFTER INSERT OR UPDATE ON attempts
INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.assignment_id IS NOT NULL)
EXECUTE FUNCTION record_row_change();

-- Only late answers: a notification for every answer would cut the write rate by 60%.
CREATE CONSTRAINT TRIGGER record_change AFTER INSERT OR UPDATE ON answers
INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.late) EXECUTE FUNCTION record_row_change();

CREATE CONSTRAINT TRIGGER record_change AFTER UPDATE OF display_name, email, deleted_at ON users
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_row_change();

CREATE CONSTRAINT TRIGGER record_change AFTER UPDATE OF published_version_id ON lessons
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_row_change();

-- Lets the dashboard find a class's few late answers without reading the rest.
CREATE INDEX ON answers (attempt_id) WHERE late;
