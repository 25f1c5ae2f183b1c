import { expect, test } from 'vitest';

import { normalizeCode } from './share-code.js';

test.each([
  ['7k3m-q9xa', '7K3MQ9XA'],
  [' 7K3M – Q9XA\u200f', '7K3MQ9XA'],
  ['OoIilİı', '0011111'],
  ['٠٤٩۰۴۹', '049049'],
])('reads %j as %s', (typedCode, expected) => {
  expect(normalizeCode(typedCode)).toBe(expected);
});
