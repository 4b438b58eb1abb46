-- The account that a mail is about. NULL for an invitation, which is to an address.
ALTER TABLE mails ADD COLUMN user_id uuid REFERENCES users ON DELETE CASCADE;
CREATE INDEX ON mails (user_id);

-- When the file was uploaded, or last entered or left a draft. An unused upload expires from this time.
ALTER TABLE media_assets ADD COLUMN last_used_at timestamptz NOT NULL DEFAULT now();

CREATE FUNCTION record_media_unlink() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE media_assets SET last_used_at = now() WHERE id = OLD.media_id;
    RETURN NULL;
END $$;

CREATE TRIGGER record_unlink AFTER DELETE ON lesson_media
FOR EACH ROW EXECUTE FUNCTION record_media_unlink();
