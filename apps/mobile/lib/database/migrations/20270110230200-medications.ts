export default `
CREATE TABLE medications (
  id TEXT PRIMARY KEY,
  profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) >= 1),
  form TEXT NOT NULL,
  color_index INTEGER NOT NULL,
  pzn TEXT,
  reason TEXT,
  instructions TEXT,
  is_reminder_enabled INTEGER NOT NULL CHECK (is_reminder_enabled IN (0, 1)),
  source TEXT NOT NULL CHECK (source IN ('manual', 'package', 'plan', 'report')),
  created_at TEXT NOT NULL
);
CREATE INDEX medications_by_profile ON medications (profile_id);

-- Rows are immutable. valid_from is local time (yyyy-MM-ddTHH:mm), like the clock times of slots.
CREATE TABLE medication_revisions (
  id TEXT PRIMARY KEY,
  medication_id TEXT NOT NULL REFERENCES medications ON DELETE CASCADE,
  revision_index INTEGER NOT NULL,
  valid_from TEXT NOT NULL,
  strength TEXT,
  unit TEXT,
  dose_text TEXT,
  frequency_json TEXT NOT NULL CHECK (json_valid(frequency_json)),
  slots_json TEXT NOT NULL CHECK (json_valid(slots_json)),
  start_date TEXT NOT NULL,
  end_date TEXT CHECK (end_date >= start_date),
  is_stopped INTEGER NOT NULL CHECK (is_stopped IN (0, 1))
);
CREATE INDEX medication_revisions_by_medication ON medication_revisions (medication_id);

CREATE TABLE intake_logs (
  medication_id TEXT NOT NULL REFERENCES medications ON DELETE CASCADE,
  local_date TEXT NOT NULL,
  slot_id TEXT NOT NULL,
  time TEXT NOT NULL,
  amount REAL NOT NULL CHECK (amount > 0),
  unit TEXT,
  strength TEXT,
  is_extra INTEGER NOT NULL CHECK (is_extra IN (0, 1)),
  state TEXT NOT NULL CHECK (state IN ('taken', 'skipped')),
  logged_at TEXT NOT NULL,
  logged_by_name TEXT,
  PRIMARY KEY (medication_id, local_date, slot_id)
);
`;
