export default `
CREATE TABLE questions (
  id TEXT PRIMARY KEY,
  profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- The report that the question arose from.
  report_id TEXT REFERENCES reports ON DELETE SET NULL,
  appointment_id TEXT REFERENCES appointments ON DELETE SET NULL,
  text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 500),
  answer TEXT NOT NULL DEFAULT '' CHECK (length(answer) <= 2000),
  is_asked INTEGER NOT NULL DEFAULT 0 CHECK (is_asked IN (0, 1)),
  created_at TEXT NOT NULL
);
CREATE INDEX questions_by_profile ON questions (profile_id, created_at);
CREATE INDEX questions_by_report ON questions (report_id);
CREATE INDEX questions_by_appointment ON questions (appointment_id);

CREATE TRIGGER move_questions_with_report AFTER UPDATE OF profile_id ON reports
WHEN old.profile_id <> new.profile_id
BEGIN
  UPDATE questions SET profile_id = new.profile_id, appointment_id = NULL WHERE report_id = new.id;
END;

CREATE TRIGGER detach_questions_from_moved_appointment AFTER UPDATE OF profile_id ON appointments
WHEN old.profile_id <> new.profile_id
BEGIN
  UPDATE questions SET appointment_id = NULL WHERE appointment_id = new.id;
END;
`;
