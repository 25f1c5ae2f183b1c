-- Up Migration

-- Refers to no account and survives account deletion, so that a receipt cannot be replayed.
CREATE TABLE store_transactions (
  transaction_hash bytea PRIMARY KEY,
  is_redeemed boolean NOT NULL DEFAULT false,
  refunded_fraction double precision NOT NULL DEFAULT 0 CHECK (refunded_fraction BETWEEN 0 AND 1),
  refund_signed_at timestamptz
);

CREATE TABLE ledger_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  type text NOT NULL,
  amount integer NOT NULL,
  translation_id uuid,
  transaction_hash bytea REFERENCES store_transactions,
  store text,
  product_id text,
  is_sandbox boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (
    CASE type
      WHEN 'purchase' THEN amount > 0 AND transaction_hash IS NOT NULL
      WHEN 'charge' THEN amount = -1 AND translation_id IS NOT NULL
      WHEN 'refund' THEN amount = 1 AND translation_id IS NOT NULL
      WHEN 'store_refund' THEN amount < 0 AND transaction_hash IS NOT NULL
      WHEN 'store_refund_reversal' THEN amount > 0 AND transaction_hash IS NOT NULL
      ELSE false
    END
  ),
  UNIQUE (translation_id, type)
);
CREATE UNIQUE INDEX ON ledger_entries (transaction_hash) WHERE type = 'purchase';
CREATE INDEX ON ledger_entries (account_id);

CREATE FUNCTION reject_ledger_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only; only account_id may change';
END;
$$;

CREATE TRIGGER reject_ledger_update
  BEFORE UPDATE OF type, amount, translation_id, transaction_hash ON ledger_entries
  EXECUTE FUNCTION reject_ledger_update();

-- Down Migration

DROP TABLE ledger_entries, store_transactions;
DROP FUNCTION reject_ledger_update;
