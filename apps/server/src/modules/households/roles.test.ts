import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from 'vitest';

import {
  createHousehold,
  createMemberClient,
  INTAKE_EVENT,
  STOCK_CHANGE_EVENT,
  type TestHousehold,
  type TestMember,
} from '../../../test/household-factories.js';
import { useTestServer } from '../../../test/test-server.js';
import { CATEGORIES, type Category } from './households.schema.js';

const ROLES = ['admin', 'permitted', 'unpermitted', 'readOnly', 'removed', 'stranger'] as const;
type Role = (typeof ROLES)[number];

// Expected statuses, in the order of ROLES.
// prettier-ignore
const STATUSES = {
  listItems:         [200, 200, 200, 200, 404, 404],
  addItem:           [200, 200, 403, 403, 404, 404],
  replaceOthersItem: [403, 403, 404, 403, 404, 404],
  deleteOthersItem:  [403, 403, 404, 403, 404, 404],
  appendEvent:       [204, 204, 404, 403, 404, 404],
  getHousehold:      [200, 200, 200, 200, 404, 404],
  confirmSync:       [204, 204, 204, 204, 404, 404],
  createInvite:      [200, 403, 403, 403, 404, 404],
  updateMember:      [200, 403, 403, 403, 404, 404],
  removeMember:      [204, 403, 403, 403, 404, 404],
  transferAdminRole: [200, 403, 403, 403, 404, 404],
  leave:             [409, 204, 204, 204, 404, 404],
};

const READING_ROLES: Role[] = ['admin', 'permitted', 'readOnly'];
const EVENTS: Partial<Record<Category, object>> = {
  meds: INTAKE_EVENT,
  pharmacy: STOCK_CHANGE_EVENT,
};

const server = useTestServer();

function listCases(operation: keyof typeof STATUSES) {
  return ROLES.map((role, index) => ({ role, status: STATUSES[operation][index] }));
}

async function createCaller(household: TestHousehold, role: Role, category: Category) {
  if (role === 'admin') return household.admin;
  if (role === 'stranger') {
    return createMemberClient(await server.createAccount(), household.path, randomUUID());
  }
  const member = await household.addMember({
    permissions:
      role === 'unpermitted' ? CATEGORIES.filter((other) => other !== category) : [category],
    canEdit: role !== 'readOnly',
  });
  if (role === 'removed') await household.admin.removeMember(member.memberId).expect(204);
  return member;
}

describe.each(CATEGORIES)('category %s', (category) => {
  const callers = {} as Record<Role, TestMember>;
  let household: TestHousehold;
  let itemId: string;

  beforeAll(async () => {
    household = await createHousehold(server);
    const owner = await createCaller(household, 'permitted', category);
    itemId = await owner.shareItem(category);
    for (const role of ROLES) callers[role] = await createCaller(household, role, category);
  });

  test.each(listCases('listItems'))('$role lists items: $status', async ({ role, status }) => {
    const response = await callers[role].api.get(`${household.path}/items`);

    expect(response.status).toBe(status);
    expect(response.text.includes(itemId)).toBe(READING_ROLES.includes(role));
  });

  test.each(listCases('addItem'))('$role adds an item: $status', async ({ role, status }) => {
    expect((await callers[role].putItem(randomUUID(), category)).status).toBe(status);
  });

  test.each(listCases('replaceOthersItem'))(
    "$role replaces another member's item: $status",
    async ({ role, status }) => {
      expect((await callers[role].putItem(itemId, category, { version: 1 })).status).toBe(status);
    },
  );

  test.each(listCases('deleteOthersItem'))(
    "$role deletes another member's item: $status",
    async ({ role, status }) => {
      expect((await callers[role].deleteItem(itemId)).status).toBe(status);
    },
  );

  test.each(listCases('appendEvent'))('$role appends an event', async ({ role, status }) => {
    const event = EVENTS[category];

    const response = await callers[role].putEvent(itemId, event ?? INTAKE_EVENT);

    expect(response.status).toBe(status === 204 && !event ? 400 : status);
  });
});

interface Scenario {
  household: TestHousehold;
  caller: TestMember;
  otherMemberId: string;
}

const HOUSEHOLD_REQUESTS = {
  getHousehold: ({ caller }: Scenario) => caller.api.get('/households'),
  confirmSync: ({ caller }: Scenario) => caller.confirmSync(),
  createInvite: ({ caller, household }: Scenario) =>
    caller.api.post(`${household.path}/invites`).send({ permissions: [], canEdit: false }),
  updateMember: ({ caller, otherMemberId }: Scenario) =>
    caller.updateMember(otherMemberId, { canEdit: true }),
  removeMember: ({ caller, otherMemberId }: Scenario) => caller.removeMember(otherMemberId),
  transferAdminRole: ({ caller, otherMemberId }: Scenario) =>
    caller.transferAdminRole(otherMemberId),
  leave: ({ caller }: Scenario) => caller.removeMember(caller.memberId),
};

describe.each(Object.keys(HOUSEHOLD_REQUESTS) as (keyof typeof HOUSEHOLD_REQUESTS)[])(
  '%s',
  (operation) => {
    test.each(listCases(operation))('$role: $status', async ({ role, status }) => {
      const household = await createHousehold(server);
      const { memberId: otherMemberId } = await household.addMember();
      const caller = await createCaller(household, role, 'meds');

      const response = await HOUSEHOLD_REQUESTS[operation]({ household, caller, otherMemberId });

      expect(response.status).toBe(status);
    });
  },
);
