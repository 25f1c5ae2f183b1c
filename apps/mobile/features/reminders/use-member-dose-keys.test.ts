import { listMemberDoseKeys } from './use-member-dose-keys';

const DOSE_TIME = { localDate: '2027-01-11', time: '08:00' };

function createState(eventFields = {}, appliedEventCount = 0) {
  return {
    items: [
      {
        id: 'item',
        events: [
          { type: 'intake', state: 'taken', slotId: 'morning', ...DOSE_TIME, ...eventFields },
        ],
      },
    ],
    priorRecords: [{ recordId: 'ramipril', itemId: 'item', appliedEventCount }],
  };
}

test("names a member's log by the local medication id", () => {
  expect(listMemberDoseKeys(createState(), DOSE_TIME, 'taken')).toEqual([
    'ramipril/2027-01-11/morning',
  ]);
});

test('omits a log of another day', () => {
  expect(listMemberDoseKeys(createState({ localDate: '2027-01-10' }), DOSE_TIME, 'taken')).toEqual(
    [],
  );
});

test('omits a log that is stored already, which the user may have undone', () => {
  expect(listMemberDoseKeys(createState({}, 1), DOSE_TIME, 'taken')).toEqual([]);
});

test("omits a member's skipped dose when the owner has taken it", () => {
  expect(listMemberDoseKeys(createState({ state: 'skipped' }), DOSE_TIME, 'taken')).toEqual([]);
});
