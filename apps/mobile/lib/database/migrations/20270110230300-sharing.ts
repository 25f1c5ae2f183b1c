export default `
-- Links a local record to its copy on the server. Sharing a record again takes a new item_id.
CREATE TABLE shared_records (
  record_id TEXT PRIMARY KEY,
  item_id TEXT NOT NULL UNIQUE,
  category TEXT NOT NULL
    CHECK (category IN ('reports', 'meds', 'appointments', 'labs', 'pharmacy')),
  version INTEGER NOT NULL DEFAULT 0,
  -- How many of the item's events are stored in the local record.
  applied_event_count INTEGER NOT NULL DEFAULT 0
);

CREATE TRIGGER unshare_item AFTER DELETE ON shared_records
BEGIN
  DELETE FROM outbox_entries WHERE subject_id = old.item_id;
  INSERT INTO outbox_entries (kind, subject_id, payload)
  VALUES ('delete_shared_item', old.item_id, 'null');
END;
`;
