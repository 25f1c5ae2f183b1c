import { randomUUID } from 'node:crypto';

import type { Category, MemberAccess } from '../src/modules/households/households.schema.js';
import type { TestAccount, TestServer } from './test-server.js';

const PROFILE = { profileId: '7d0f2f0e-55d6-4b57-9c6a-0d5c1b6f3a11', profileName: 'Oma' };

export const PAYLOADS = {
  reports: {
    title: 'Discharge letter',
    result: {
      title: 'Discharge letter',
      summary: 'The letter mentions high blood pressure.',
      summaryTermSpans: [],
      documentKind: 'discharge_letter',
      documentDate: null,
      sourceLang: 'de',
      targetLang: 'en',
      translatorType: 'glossary',
      sourceLines: [],
      sections: [],
      unexplainedLineIds: [],
      glossary: [],
      codes: [],
      labValues: [],
      medications: [],
      suggestedQuestions: [],
    },
  },
  meds: { name: 'Ramipril', strength: '5 mg' },
  appointments: { title: 'Cardiology', startsAt: '2027-02-01T09:00:00Z', durationMin: 30 },
  labs: {
    parameter: 'Glucose',
    analyteId: null,
    valueText: '95',
    value: 95,
    comparator: null,
    unit: 'mg/dl',
    refLow: 70,
    refHigh: 100,
    takenAt: '2027-01-05',
  },
  pharmacy: { name: 'Ibuprofen', quantity: 20, unit: 'tablets' },
};

export const INTAKE_EVENT = {
  type: 'intake',
  localDate: '2027-01-10',
  slotId: 'morning',
  time: '08:00',
  amount: 1,
  unit: 'tablet',
  strength: '5 mg',
  isExtra: false,
  state: 'taken',
  loggedAt: '2027-01-10T07:05:00Z',
};

export const STOCK_CHANGE_EVENT = { type: 'stock_change', quantityDelta: -1 };

export type TestMember = ReturnType<typeof createMemberClient>;
export type TestHousehold = Awaited<ReturnType<typeof createHousehold>>;

export async function createHousehold(server: TestServer, adminAccount?: TestAccount) {
  const account = adminAccount ?? (await server.createAccount());
  const { body } = await account.api
    .post('/households')
    .send({ name: 'Family', displayName: 'Anna' })
    .expect(200);
  const path = `/households/${body.id}`;

  async function createInviteCode(access: Partial<MemberAccess> = {}): Promise<string> {
    const invite = { permissions: [], canEdit: false, ...access };
    return (await account.api.post(`${path}/invites`).send(invite).expect(200)).body.inviteCode;
  }

  return {
    id: body.id,
    path,
    admin: createMemberClient(account, path, body.memberId),
    createInviteCode,
    async addMember(access: Partial<MemberAccess> = {}, memberAccount?: TestAccount) {
      const member = memberAccount ?? (await server.createAccount());
      const response = await joinHousehold(member, await createInviteCode(access)).expect(200);
      return createMemberClient(member, path, response.body.memberId);
    },
  };
}

export function joinHousehold(account: TestAccount, inviteCode: string) {
  return account.api.post('/households/join').send({ inviteCode, displayName: 'Ben' });
}

export function createMemberClient(account: TestAccount, path: string, memberId: string) {
  function putItem(itemId: string, category: Category, fields = {}) {
    const item = { category, ...PROFILE, version: 0, payload: PAYLOADS[category], ...fields };
    return account.api.put(`${path}/items/${itemId}`).send(item);
  }

  return {
    ...account,
    memberId,
    putItem,
    async shareItem(category: Category, fields = {}) {
      const itemId = randomUUID();
      await putItem(itemId, category, fields).expect(200);
      return itemId;
    },
    deleteItem: (itemId: string) => account.api.delete(`${path}/items/${itemId}`),
    putEvent: (itemId: string, event: object, eventId = randomUUID()) =>
      account.api.put(`${path}/items/${itemId}/events/${eventId}`).send(event),
    confirmSync: () => account.api.put(`${path}/sync`),
    listItems: async () => (await account.api.get(`${path}/items`).expect(200)).body.items,
    updateMember: (id: string, access: Partial<MemberAccess>) =>
      account.api.patch(`${path}/members/${id}`).send(access),
    removeMember: (id: string) => account.api.delete(`${path}/members/${id}`),
    transferAdminRole: (id: string) => account.api.put(`${path}/admin`).send({ memberId: id }),
  };
}
