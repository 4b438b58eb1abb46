-- Serializes one user's writes of results until the transaction ends.
CREATE FUNCTION lock_user_results(user_id uuid) RETURNS void VOLATILE
RETURN pg_advisory_xact_lock(uuid_hash_extended(user_id, 0));

-- A lesson's published version, if the viewer can see the lesson. The LIMIT keeps it a lookup by key.
CREATE FUNCTION get_lesson_access(viewer_id uuid, requested_id text)
RETURNS TABLE (version_id uuid, is_locked boolean) LANGUAGE sql STABLE AS $$
    SELECT published_version_id, premium AND NOT EXISTS (SELECT FROM premium_users WHERE user_id = viewer_id)
    FROM lessons
    WHERE id = requested_id AND published_version_id IS NOT NULL
      AND id IN (SELECT id FROM visible_lesson_ids(viewer_id))
    LIMIT 1
$$;
