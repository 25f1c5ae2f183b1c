export default `
CREATE TABLE appointments (
  id TEXT PRIMARY KEY,
  profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
  -- An instant in UTC, as Date.toISOString() writes it, so that text order is time order.
  starts_at TEXT NOT NULL,
  duration_min INTEGER NOT NULL CHECK (duration_min >= 0),
  place TEXT,
  remind_min INTEGER CHECK (remind_min >= 0)
);
CREATE INDEX appointments_by_profile ON appointments (profile_id, starts_at);
`;
