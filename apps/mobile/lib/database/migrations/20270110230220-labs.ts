export default `
CREATE TABLE lab_values (
  id TEXT PRIMARY KEY,
  profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
  report_id TEXT REFERENCES reports ON DELETE SET NULL,
  -- The index in the result's labValues. NULL for a manual entry; it outlives the report.
  report_row_index INTEGER,
  -- Identifies one analyte in one unit.
  series_key TEXT NOT NULL,
  parameter TEXT NOT NULL CHECK (length(parameter) >= 1),
  analyte_id TEXT,
  value_text TEXT NOT NULL CHECK (length(value_text) >= 1),
  value REAL,
  comparator TEXT CHECK (comparator IN ('<', '<=', '>', '>=')),
  unit TEXT,
  ref_low REAL,
  ref_high REAL CHECK (ref_high >= ref_low),
  taken_at TEXT NOT NULL,
  UNIQUE (report_id, report_row_index)
);
CREATE INDEX lab_values_by_series ON lab_values (profile_id, series_key, taken_at);

CREATE TRIGGER move_lab_values_with_report AFTER UPDATE OF profile_id ON reports
WHEN old.profile_id <> new.profile_id
BEGIN
  UPDATE lab_values SET profile_id = new.profile_id WHERE report_id = new.id;
END;
`;
