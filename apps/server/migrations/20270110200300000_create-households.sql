-- Up Migration

CREATE TABLE households (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40)
);

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  account_id uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
  role text NOT NULL CHECK (role IN ('admin', 'member')),
  permissions text[] NOT NULL CHECK (permissions <@ '{reports,meds,appointments,labs,pharmacy}'),
  can_edit boolean NOT NULL,
  joined_at timestamptz NOT NULL DEFAULT now(),
  synced_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT admin_has_full_access CHECK (
    role = 'member' OR (can_edit AND permissions @> '{reports,meds,appointments,labs,pharmacy}')
  )
);
CREATE INDEX ON members (household_id);
CREATE UNIQUE INDEX ON members (household_id) WHERE role = 'admin';

-- Removing a member deletes the redeemed invite, so that the code cannot readmit them.
CREATE TABLE invites (
  code_hash bytea PRIMARY KEY,
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  permissions text[] NOT NULL,
  can_edit boolean NOT NULL,
  redeemed_by_member_id uuid REFERENCES members ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- An unshared item stays as a tombstone without category and content.
CREATE TABLE shared_items (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  owner_member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  category text CHECK (category IN ('reports', 'meds', 'appointments', 'labs', 'pharmacy')),
  version integer NOT NULL,
  encrypted_content bytea,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (household_id, id),
  CHECK ((category IS NULL) = (encrypted_content IS NULL))
);
CREATE INDEX ON shared_items (owner_member_id);

-- An event belongs to the item's owner. It copies the author's name to survive their removal.
CREATE TABLE item_events (
  household_id uuid NOT NULL,
  item_id uuid NOT NULL,
  id uuid NOT NULL,
  author_account_id uuid REFERENCES accounts,
  author_name text,
  encrypted_content bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (household_id, item_id, id),
  FOREIGN KEY (household_id, item_id) REFERENCES shared_items ON DELETE CASCADE
);
CREATE INDEX ON item_events (author_account_id);

-- Down Migration

DROP TABLE item_events, shared_items, invites, members, households;
