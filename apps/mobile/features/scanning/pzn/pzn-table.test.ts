import fc from 'fast-check';

import { encodePznTable, searchPznTable } from './pzn-table';

test('finds exactly the encoded products', () => {
  const pzns = fc.uniqueArray(fc.integer({ min: 1, max: 99_999_999 }).map(String), {
    minLength: 1,
  });
  fc.assert(
    fc.property(pzns, ([absentPzn, ...presentPzns]) => {
      const products = presentPzns.map((_pzn, index) => ({
        name: `Name ${index % 3}`,
        strength: index % 2 ? '5 mg' : null,
        form: 'tablet',
      }));
      const table = encodePznTable(
        new Map(presentPzns.map((pzn, index) => [pzn, products[index]])),
      );

      expect([absentPzn, ...presentPzns].map((pzn) => searchPznTable(table, pzn))).toEqual([
        null,
        ...products,
      ]);
    }),
  );
});
