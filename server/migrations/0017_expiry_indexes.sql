-- The periodic cleanup reads only the rows that have expired.
CREATE INDEX ON sessions (last_used_at);
CREATE INDEX ON one_time_tokens (expires_at);
CREATE INDEX ON throttles (expires_at);
CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL;
