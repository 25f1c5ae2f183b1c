import type { Database } from '../../common/database.js';

export async function deleteExpiredRows(database: Database): Promise<void> {
  await database.query('DELETE FROM access_tokens WHERE expires_at < now()');
  await database.query('DELETE FROM email_challenges WHERE expires_at < now()');
  await database.query('DELETE FROM import_codes WHERE expires_at < now()');
  await database.query('DELETE FROM invites WHERE expires_at < now()');
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
