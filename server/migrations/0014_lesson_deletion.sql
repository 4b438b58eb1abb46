-- `lesson_version_id` implies this constraint and cascades the same way. `lesson_id` leads no index,
-- so deleting a draft read every attempt.
ALTER TABLE attempts DROP CONSTRAINT attempts_lesson_id_fkey;
