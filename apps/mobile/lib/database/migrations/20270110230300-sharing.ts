/** Queues the shared items that match `condition` for sending, after each `event`. */
function createResendTrigger(name: string, event: string, condition: string): string {
  return `
CREATE TRIGGER ${name} AFTER ${event}
BEGIN
  DELETE FROM outbox_entries WHERE subject_id IN (SELECT item_id FROM shared_records WHERE ${condition});
  INSERT INTO outbox_entries (kind, subject_id, payload)
  SELECT 'put_shared_item', item_id, 'null' FROM shared_records WHERE ${condition};
END;`;
}

function createRecordTriggers(table: string, updateEvent = 'UPDATE'): string {
  return `${createResendTrigger(`resend_${table}`, `${updateEvent} ON ${table}`, 'record_id = new.id')}

CREATE TRIGGER unshare_${table} AFTER DELETE ON ${table}
BEGIN
  DELETE FROM shared_records WHERE record_id = old.id;
END;`;
}

export default `
-- Links a local record to its copy on the server. Sharing a record again takes a new item_id.
CREATE TABLE shared_records (
  record_id TEXT PRIMARY KEY,
  item_id TEXT NOT NULL UNIQUE,
  category TEXT NOT NULL
    CHECK (category IN ('reports', 'meds', 'appointments', 'labs', 'pharmacy')),
  -- The account that holds the item; NULL until the item is first sent.
  account_id TEXT,
  version INTEGER NOT NULL DEFAULT 0,
  -- 0 while the server's version may be higher without another phone having taken the item over.
  is_version_certain INTEGER NOT NULL DEFAULT 0 CHECK (is_version_certain IN (0, 1)),
  -- How many of the item's events are stored in the local record.
  applied_event_count INTEGER NOT NULL DEFAULT 0
);

CREATE TRIGGER unshare_item AFTER DELETE ON shared_records
BEGIN
  DELETE FROM outbox_entries WHERE subject_id = old.item_id;
  INSERT INTO outbox_entries (kind, subject_id, payload)
  VALUES ('delete_shared_item', old.item_id, 'null');
END;
${createRecordTriggers('reports', 'UPDATE OF title, profile_id')}
${createRecordTriggers('medications')}
${createRecordTriggers('appointments')}
${createRecordTriggers('lab_values')}
${createRecordTriggers('pharmacy_items')}
${createResendTrigger('resend_revision', 'INSERT ON medication_revisions', 'record_id = new.medication_id')}
${createResendTrigger('resend_new_intake', 'INSERT ON intake_logs', 'record_id = new.medication_id')}
${createResendTrigger('resend_changed_intake', 'UPDATE ON intake_logs', 'record_id = new.medication_id')}
${createResendTrigger('resend_undone_intake', 'DELETE ON intake_logs', 'record_id = old.medication_id')}
${createResendTrigger('resend_profile_name', 'UPDATE OF display_name ON profiles', 'old.display_name <> new.display_name')}
`;
