export default `
CREATE TABLE stored_values (
  key TEXT PRIMARY KEY,
  json TEXT NOT NULL
);

CREATE TABLE outbox_entries (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL,
  subject_id TEXT NOT NULL,
  payload TEXT NOT NULL,
  UNIQUE (kind, subject_id)
);

CREATE TABLE profiles (
  id TEXT PRIMARY KEY,
  display_name TEXT NOT NULL CHECK (length(display_name) BETWEEN 1 AND 40),
  color_index INTEGER NOT NULL,
  birth_year INTEGER,
  allergies TEXT,
  conditions TEXT,
  notes TEXT,
  created_at TEXT NOT NULL
);
`;
