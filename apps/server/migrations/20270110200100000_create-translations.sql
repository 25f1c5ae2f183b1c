-- Up Migration

-- A deleted translation stays as a tombstone without content, so that late uploads are rejected.
CREATE TABLE translations (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'uploading'
    CHECK (status IN ('uploading', 'queued', 'processing', 'done', 'refunded')),
  progress_percent integer NOT NULL DEFAULT 0 CHECK (progress_percent BETWEEN 0 AND 100),
  page_count integer NOT NULL DEFAULT 0 CHECK (page_count BETWEEN 0 AND 10),
  profile_id uuid,
  source_lang text,
  target_lang text,
  encrypted_result bytea,
  error_code text,
  error_details jsonb,
  created_at timestamptz NOT NULL DEFAULT now(),
  status_changed_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz,
  CHECK ((encrypted_result IS NOT NULL) = (status = 'done' AND deleted_at IS NULL))
);
CREATE INDEX ON translations (account_id, created_at);
CREATE INDEX ON translations (status, status_changed_at)
  WHERE status <> 'done' AND deleted_at IS NULL;

CREATE TABLE translation_files (
  translation_id uuid NOT NULL REFERENCES translations ON DELETE CASCADE,
  file_index integer NOT NULL CHECK (file_index BETWEEN 0 AND 9),
  storage_key uuid NOT NULL UNIQUE,
  media_type text NOT NULL,
  page_count integer NOT NULL CHECK (page_count > 0),
  uploaded_byte_count integer NOT NULL,
  PRIMARY KEY (translation_id, file_index)
);

-- File storage has no transactions. This queue lets the sweep finish a deletion after a crash.
CREATE TABLE file_deletions (
  storage_key uuid PRIMARY KEY,
  due_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION schedule_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO file_deletions (storage_key) VALUES (OLD.storage_key);
  RETURN NULL;
END;
$$;

CREATE TRIGGER schedule_file_deletion AFTER DELETE ON translation_files
  FOR EACH ROW EXECUTE FUNCTION schedule_file_deletion();

CREATE TABLE import_codes (
  code_hash bytea PRIMARY KEY,
  translation_id uuid NOT NULL REFERENCES translations ON DELETE CASCADE,
  redeemed_by_account_id uuid REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE import_codes, file_deletions, translation_files, translations;
DROP FUNCTION schedule_file_deletion;
