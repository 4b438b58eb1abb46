-- The periodic cleanup reads only the rows that have expired. `sessions` gets no such index:
-- while that table is small, the planner would prefer it to the primary key for `live_sessions`.
CREATE INDEX ON one_time_tokens (expires_at);
CREATE INDEX ON throttles (expires_at);
CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL;
