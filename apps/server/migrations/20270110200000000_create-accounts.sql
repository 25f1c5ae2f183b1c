-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  linked_email text UNIQUE,
  consent_version integer,
  consented_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((consent_version IS NULL) = (consented_at IS NULL))
);

-- One row per signed-in device.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  refresh_token_hash bytea NOT NULL UNIQUE
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (session_id);
CREATE INDEX ON access_tokens (expires_at);

CREATE TABLE email_challenges (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  email text NOT NULL,
  language text NOT NULL,
  code_hash bytea NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The column order is fixed by rate-limiter-flexible.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, email_challenges, access_tokens, sessions, accounts;
