export default `
CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  sort_index INTEGER NOT NULL
);

CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
  folder_id TEXT REFERENCES folders ON DELETE SET NULL,
  -- The id of the server's job. It changes with each new attempt, and is NULL for an import.
  translation_id TEXT UNIQUE,
  source_lang TEXT NOT NULL,
  target_lang TEXT NOT NULL,
  status TEXT NOT NULL
    CHECK (status IN ('uploading', 'queued', 'processing', 'done', 'failed', 'refunded')),
  uploaded_file_count INTEGER NOT NULL DEFAULT 0,
  progress_percent INTEGER NOT NULL DEFAULT 0,
  error_code TEXT,
  error_page INTEGER,
  title TEXT,
  document_kind TEXT,
  document_date TEXT,
  note TEXT NOT NULL DEFAULT '' CHECK (length(note) <= 5000),
  created_at TEXT NOT NULL
);
CREATE INDEX reports_by_profile ON reports (profile_id, created_at);
CREATE INDEX reports_by_folder ON reports (folder_id);

CREATE TABLE report_results (
  report_id TEXT PRIMARY KEY REFERENCES reports ON DELETE CASCADE,
  json TEXT NOT NULL
);

-- Normalized words: of the title and note in user_text, and of the result in result_text.
CREATE TABLE report_search_texts (
  report_id TEXT PRIMARY KEY REFERENCES reports ON DELETE CASCADE,
  user_text TEXT NOT NULL DEFAULT '',
  result_text TEXT NOT NULL
);

CREATE TABLE report_files (
  report_id TEXT NOT NULL REFERENCES reports ON DELETE CASCADE,
  file_index INTEGER NOT NULL,
  media_type TEXT NOT NULL,
  bytes BLOB NOT NULL,
  PRIMARY KEY (report_id, file_index)
);

-- A job that no report refers to any more is deleted on the server, also after a cascade.
CREATE TRIGGER delete_translation_with_report AFTER DELETE ON reports
WHEN old.translation_id IS NOT NULL
BEGIN
  DELETE FROM outbox_entries WHERE subject_id = old.translation_id;
  INSERT INTO outbox_entries (kind, subject_id, payload)
  VALUES ('delete_translation', old.translation_id, 'null');
END;

CREATE TRIGGER delete_replaced_translation AFTER UPDATE OF translation_id ON reports
WHEN old.translation_id IS NOT new.translation_id AND old.translation_id IS NOT NULL
BEGIN
  DELETE FROM outbox_entries WHERE subject_id = old.translation_id;
  INSERT INTO outbox_entries (kind, subject_id, payload)
  VALUES ('delete_translation', old.translation_id, 'null');
END;
`;
