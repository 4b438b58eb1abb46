-- The attempts that have received a late answer, so that a dashboard probes no other attempt.
CREATE TABLE late_attempts (
    attempt_id uuid PRIMARY KEY REFERENCES attempts ON DELETE CASCADE,
    assignment_id uuid NOT NULL
);
CREATE INDEX ON late_attempts (assignment_id);

INSERT INTO late_attempts
SELECT id, assignment_id FROM attempts
WHERE assignment_id IS NOT NULL AND id IN (SELECT attempt_id FROM answers WHERE late);

CREATE FUNCTION record_late_attempt() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO late_attempts
    SELECT id, assignment_id FROM attempts WHERE id = NEW.attempt_id AND assignment_id IS NOT NULL
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;

CREATE TRIGGER record_late_attempt AFTER INSERT ON answers
FOR EACH ROW WHEN (NEW.late) EXECUTE FUNCTION record_late_attempt();
