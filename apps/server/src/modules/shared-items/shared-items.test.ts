import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  createHousehold,
  INTAKE_EVENT,
  PAYLOADS,
  STOCK_CHANGE_EVENT,
} from '../../../test/household-factories.js';
import { getOutcome, runInParallel, useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

describe('items', () => {
  test('lists a shared item with its owner', async () => {
    const { admin, addMember } = await createHousehold(server);
    const member = await addMember({ permissions: ['appointments'] });
    const id = await admin.shareItem('appointments');

    expect(await member.listItems()).toMatchObject([
      { id, version: 1, payload: PAYLOADS.appointments, ownerName: 'Anna', isOwn: false },
    ]);
  });

  test('requires consent', async () => {
    const { admin } = await createHousehold(
      server,
      await server.createAccount({ hasConsent: false }),
    );

    expect(getOutcome(await admin.putItem(randomUUID(), 'meds'))).toBe('403 consent_required');
  });

  test('refuses a payload of another category', async () => {
    const { admin } = await createHousehold(server);

    const response = await admin.putItem(randomUUID(), 'appointments', { payload: PAYLOADS.meds });

    expect(getOutcome(response)).toBe('400 invalid_request');
  });

  test("drops a report's private note", async () => {
    const { admin } = await createHousehold(server);

    await admin.shareItem('reports', { payload: { ...PAYLOADS.reports, note: 'Private' } });

    expect((await admin.listItems())[0].payload).toEqual(PAYLOADS.reports);
  });

  test('answers a repeated request with the same version', async () => {
    const { admin } = await createHousehold(server);
    const id = await admin.shareItem('meds');

    expect((await admin.putItem(id, 'meds')).body).toEqual({ id, version: 1 });
  });

  test('refuses a stale version and names the current one', async () => {
    const { admin } = await createHousehold(server);
    const id = await admin.shareItem('meds');

    const response = await admin.putItem(id, 'meds', { profileName: 'Opa' });

    expect(response.body).toMatchObject({
      code: 'version_conflict',
      details: { currentVersion: 1 },
    });
  });

  test('refuses the id of a deleted item', async () => {
    const { admin } = await createHousehold(server);
    const id = await admin.shareItem('meds');
    await admin.deleteItem(id).expect(204);

    expect(getOutcome(await admin.putItem(id, 'meds'))).toBe('410 item_deleted');
  });

  test('hides an item once it is deleted', async () => {
    const { admin } = await createHousehold(server);

    await admin.deleteItem(await admin.shareItem('meds')).expect(204);

    expect(await admin.listItems()).toEqual([]);
  });

  test('hides a category on the next request after its permission is withdrawn', async () => {
    const { admin, addMember } = await createHousehold(server);
    const member = await addMember({ permissions: ['labs'] });
    await admin.shareItem('labs');

    await admin.updateMember(member.memberId, { permissions: [] }).expect(200);

    expect(await member.listItems()).toEqual([]);
  });

  test('lets an owner unshare after losing the permission', async () => {
    const { admin, addMember } = await createHousehold(server);
    const member = await addMember({ permissions: ['labs'], canEdit: true });
    const id = await member.shareItem('labs');
    await admin.updateMember(member.memberId, { permissions: [], canEdit: false }).expect(200);

    expect(getOutcome(await member.deleteItem(id))).toBe('204');
  });

  test("removes a leaving member's items", async () => {
    const { admin, addMember } = await createHousehold(server);
    const member = await addMember({ permissions: ['labs'], canEdit: true });
    await member.shareItem('labs');

    await member.removeMember(member.memberId).expect(204);

    expect(await admin.listItems()).toEqual([]);
  });

  test('gives members who list at the same time only their own categories', async () => {
    const { admin, addMember } = await createHousehold(server);
    const members = [
      await addMember({ permissions: ['meds'] }),
      await addMember({ permissions: ['labs'] }),
    ];
    const itemIds = [await admin.shareItem('meds'), await admin.shareItem('labs')];

    const listings = await Promise.all(members.map((member) => member.listItems()));

    expect(listings).toMatchObject([[{ id: itemIds[0] }], [{ id: itemIds[1] }]]);
  });

  test('advances ownerSyncedAt only when the owner confirms a sync', async () => {
    const { admin, addMember } = await createHousehold(server);
    const member = await addMember({ permissions: ['meds'] });
    await admin.shareItem('meds');
    await server.runSql("UPDATE members SET synced_at = '2020-01-01Z' WHERE id = $1", [
      admin.memberId,
    ]);
    await admin.listItems();
    const [itemBeforeSync] = await member.listItems();

    await admin.confirmSync().expect(204);

    const [itemAfterSync] = await member.listItems();
    expect(itemBeforeSync.ownerSyncedAt).toBe('2020-01-01T00:00:00.000Z');
    expect(itemAfterSync.ownerSyncedAt > itemBeforeSync.ownerSyncedAt).toBe(true);
  });
});

describe('events', () => {
  test('stores a repeated event once', async () => {
    const { admin } = await createHousehold(server);
    const itemId = await admin.shareItem('pharmacy');
    const eventId = randomUUID();

    await runInParallel(5, () => admin.putEvent(itemId, STOCK_CHANGE_EVENT, eventId).expect(204));

    expect((await admin.listItems())[0].events).toMatchObject([STOCK_CHANGE_EVENT]);
  });

  test("keeps an event and its author's name after the author's removal", async () => {
    const { admin, addMember } = await createHousehold(server);
    const member = await addMember({ permissions: ['meds'], canEdit: true });
    await member.putEvent(await admin.shareItem('meds'), INTAKE_EVENT).expect(204);

    await admin.removeMember(member.memberId).expect(204);

    expect((await admin.listItems())[0].events).toMatchObject([
      { ...INTAKE_EVENT, authorName: 'Ben' },
    ]);
  });

  test('keeps events when the item is replaced', async () => {
    const { admin } = await createHousehold(server);
    const itemId = await admin.shareItem('meds');
    await admin.putEvent(itemId, INTAKE_EVENT).expect(204);

    await admin.putItem(itemId, 'meds', { version: 1 }).expect(200);

    expect((await admin.listItems())[0].events).toHaveLength(1);
  });
});
