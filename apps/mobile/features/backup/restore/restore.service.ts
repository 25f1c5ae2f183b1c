import { insertProfile, listProfiles } from '@/features/profiles';
import { downloadTranslation } from '@/features/reports';
import { isPermanentRejection, type Schemas } from '@/lib/api';
import type { Database, SqlExecutor } from '@/lib/database';
import type { Dependencies, OutboxHandlers } from '@/lib/dependencies';
import { enqueueMessage, listEntries, type OutboxEntry } from '@/lib/outbox';

import { listStoredTranslationIds } from '../merge.repository';

/** One message for all reports, so that they are downloaded one after the other. */
const RESTORE_MESSAGE = { kind: 'restore_reports', subjectId: 'restored-reports' };

type ProfileIdsByTranslation = Record<string, string>;

/** The finished translations that one person has on the server but not on this phone. */
export interface ReportGroup {
  /** The profile's id on the phone that requested them. The server knows no names. */
  sourceProfileId: string | null;
  translations: Schemas['Translation'][];
}

export interface GroupAssignment {
  group: ReportGroup;
  /** `null` creates a profile named `displayName`. */
  profileId: string | null;
  displayName: string;
}

async function getQueuedProfileIds(executor: SqlExecutor): Promise<ProfileIdsByTranslation> {
  const entry = (await listEntries(executor)).find(({ kind }) => kind === RESTORE_MESSAGE.kind);
  return (entry?.payload ?? {}) as ProfileIdsByTranslation;
}

export async function isRestoreQueued(executor: SqlExecutor): Promise<boolean> {
  return Object.keys(await getQueuedProfileIds(executor)).length > 0;
}

export async function fetchReportGroups({ api, database }: Dependencies): Promise<ReportGroup[]> {
  const { translations } = await api.request('get', '/translations', {});
  const storedIds = await listStoredTranslationIds(database);
  const missingTranslations = translations.filter(
    ({ id, status }) => status === 'done' && !storedIds.has(id),
  );
  return [...new Set(missingTranslations.map(({ profileId }) => profileId))].map(
    (sourceProfileId) => ({
      sourceProfileId,
      translations: missingTranslations.filter(({ profileId }) => profileId === sourceProfileId),
    }),
  );
}

/** A new profile keeps the source's id, so that a later import of an export finds the same person. */
async function findOrCreateProfile(
  transaction: SqlExecutor,
  { group, displayName }: GroupAssignment,
): Promise<string> {
  const profiles = await listProfiles(transaction);
  const namesake = profiles.find((profile) => profile.displayName === displayName);
  if (namesake) return namesake.id;
  const isSourceIdUsed = profiles.some(({ id }) => id === group.sourceProfileId);
  const id = isSourceIdUsed ? undefined : (group.sourceProfileId ?? undefined);
  const profileId = await insertProfile(transaction, { displayName });
  if (!id) return profileId;
  await transaction.run('UPDATE profiles SET id = ? WHERE id = ?', [id, profileId]);
  return id;
}

/** Creates the profiles and queues the downloads, which survive a restart and a lost connection. */
export function queueRestore(database: Database, assignments: GroupAssignment[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const payload = await getQueuedProfileIds(transaction);
    for (const assignment of assignments) {
      const profileId =
        assignment.profileId ?? (await findOrCreateProfile(transaction, assignment));
      for (const { id } of assignment.group.translations) payload[id] = profileId;
    }
    await enqueueMessage(transaction, { ...RESTORE_MESSAGE, payload });
  });
}

async function restoreReports(
  dependencies: Dependencies,
  { payload }: OutboxEntry,
  signal: AbortSignal,
): Promise<void> {
  const profileIds = payload as ProfileIdsByTranslation;
  const groups = await fetchReportGroups(dependencies);
  const errors: unknown[] = [];
  for (const translation of groups.flatMap(({ translations }) => translations)) {
    if (signal.aborted) throw new Error('The outbox aborted restore_reports');
    const profiles = await listProfiles(dependencies.database);
    const profile = profiles.find(({ id }) => id === profileIds[translation.id]);
    try {
      if (profile) await downloadTranslation(dependencies, profile.id, translation);
    } catch (error) {
      // Another phone may have deleted the translation meanwhile.
      if (!isPermanentRejection(error)) errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

export const BACKUP_OUTBOX_HANDLERS: OutboxHandlers = { [RESTORE_MESSAGE.kind]: restoreReports };
