/** Rounds to 1/600, which represents halves, thirds, eighths and hundredths without drift. */
function roundQuantity(expression: string): string {
  return `round((${expression}) * 600) / 600.0`;
}

function matchDose(row: 'old' | 'new'): string {
  return `(medication_id, local_date, slot_id) = (${row}.medication_id, ${row}.local_date, ${row}.slot_id)`;
}

/** Takes the dose from the linked items: the next to expire first, expired ones last. */
const DEDUCT_DOSE = `
  INSERT INTO pharmacy_deductions (medication_id, local_date, slot_id, item_id, amount)
  SELECT new.medication_id, new.local_date, new.slot_id, id, amount
  FROM (
    SELECT id, ${roundQuantity(`min(quantity, new.amount + quantity - sum(quantity) OVER (
      ORDER BY expiry IS NOT NULL AND expiry < new.local_date, expiry NULLS LAST, rowid))`)} AS amount
    FROM pharmacy_items
    WHERE medication_id = new.medication_id AND unit IN (
      SELECT item_unit FROM countable_units WHERE dose_unit =
        coalesce(new.unit, (SELECT form FROM medications WHERE id = new.medication_id)))
  )
  WHERE amount > 0;
  UPDATE pharmacy_items SET quantity = ${roundQuantity('quantity - deductions.amount')}
  FROM (SELECT item_id, amount FROM pharmacy_deductions WHERE ${matchDose('new')}) AS deductions
  WHERE id = deductions.item_id;`;

const RESTORE_DOSE = `
  UPDATE pharmacy_items SET quantity = ${roundQuantity('quantity + deductions.amount')}
  FROM (SELECT item_id, amount FROM pharmacy_deductions WHERE ${matchDose('old')}) AS deductions
  WHERE id = deductions.item_id;
  DELETE FROM pharmacy_deductions WHERE ${matchDose('old')};`;

export default `
CREATE TABLE pharmacy_items (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 200),
  pzn TEXT,
  quantity REAL NOT NULL CHECK (quantity >= 0),
  unit TEXT NOT NULL,
  -- The last day of validity.
  expiry TEXT,
  location TEXT,
  medication_id TEXT REFERENCES medications ON DELETE SET NULL
);
CREATE INDEX pharmacy_items_by_medication ON pharmacy_items (medication_id);

-- What a taken dose removed from an item, so that undoing the dose restores exactly that.
CREATE TABLE pharmacy_deductions (
  medication_id TEXT NOT NULL REFERENCES medications ON DELETE CASCADE,
  local_date TEXT NOT NULL,
  slot_id TEXT NOT NULL,
  item_id TEXT NOT NULL REFERENCES pharmacy_items ON DELETE CASCADE,
  amount REAL NOT NULL CHECK (amount > 0),
  PRIMARY KEY (medication_id, local_date, slot_id, item_id)
);
CREATE INDEX pharmacy_deductions_by_item ON pharmacy_deductions (item_id);

-- The item units in which a dose can be counted. A dose without a unit has that of its form.
CREATE VIEW countable_units (dose_unit, item_unit) AS VALUES
  ('tablet', 'tablet'), ('tablet', 'piece'),
  ('capsule', 'capsule'), ('capsule', 'piece'),
  ('patch', 'patch'), ('patch', 'piece'),
  ('sachet', 'sachet'), ('sachet', 'piece'),
  ('piece', 'piece'), ('piece', 'tablet'), ('piece', 'capsule'), ('piece', 'patch'),
  ('piece', 'sachet'), ('puff', 'puff'), ('ml', 'ml'), ('iu', 'iu');

CREATE TRIGGER deduct_inserted_dose AFTER INSERT ON intake_logs
WHEN new.state = 'taken'
BEGIN ${DEDUCT_DOSE} END;

CREATE TRIGGER deduct_updated_dose AFTER UPDATE OF state ON intake_logs
WHEN old.state <> 'taken' AND new.state = 'taken'
BEGIN ${DEDUCT_DOSE} END;

CREATE TRIGGER restore_updated_dose AFTER UPDATE OF state ON intake_logs
WHEN new.state <> 'taken'
BEGIN ${RESTORE_DOSE} END;

-- Logs that are deleted with their medication were still taken.
CREATE TRIGGER restore_deleted_dose AFTER DELETE ON intake_logs
WHEN EXISTS (SELECT 1 FROM medications WHERE id = old.medication_id)
BEGIN ${RESTORE_DOSE} END;

-- An amount in the previous unit cannot be restored in the new one.
CREATE TRIGGER delete_deductions_with_unit AFTER UPDATE OF unit ON pharmacy_items
WHEN old.unit <> new.unit
BEGIN
  DELETE FROM pharmacy_deductions WHERE item_id = new.id;
END;
`;
