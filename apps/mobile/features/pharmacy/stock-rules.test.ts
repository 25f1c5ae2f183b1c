import { getSupplyDayCount, groupByLocation, matchesSearch } from './stock-rules';

test.each([
  [21, { type: 'daily' }, [1, 1], 10],
  [10, { type: 'daily' }, [1 / 3], 30],
  [4, { type: 'weekdays', weekdays: [1] }, [1], 28],
  [5, { type: 'interval', intervalDays: 2 }, [0.5], 20],
  [5, { type: 'as_needed' }, [], null],
])('%d units at %j with amounts %j last %s days', (quantity, frequency, amounts, expectedCount) => {
  const slots = amounts.map((amount) => ({ amount }));
  expect(getSupplyDayCount(quantity, { frequency, slots })).toBe(expectedCount);
});

test.each(['ibuprofen', 'İBUPROFEN', 'kuche 400', '0101'])('finds an item by %s', (searchText) => {
  const entry = { name: 'IBUPROFEN 400', location: 'Küche', pzn: '01016144' };
  expect(matchesSearch(entry, searchText)).toBe(true);
});

test('groups locations regardless of case, and puts items without one last', () => {
  const groups = groupByLocation([
    { name: 'Aspirin', location: null },
    { name: 'Zinc', location: 'kitchen' },
    { name: 'Iron', location: 'Kitchen' },
    { name: 'Plaster', location: 'Bathroom' },
  ]);
  expect(
    groups.map(({ location, entries }) => [location, entries.map(({ name }) => name)]),
  ).toEqual([
    ['Bathroom', ['Plaster']],
    ['Kitchen', ['Iron', 'Zinc']],
    [null, ['Aspirin']],
  ]);
});
