import { randomUUID } from 'node:crypto';

const deeplyNestedArray = JSON.parse('['.repeat(2000) + ']'.repeat(2000));

/** Wrong types, out-of-range numbers, unstorable text, and valid values at their bounds. */
export const invalidValues = [
  undefined,
  null,
  true,
  {},
  [],
  [null],
  [randomUUID()],
  deeplyNestedArray,
  0,
  -1,
  1.5,
  2 ** 31,
  999_999_999_999,
  2 ** 53,
  1e308,
  '',
  ' ',
  'a\0b',
  '\ud800',
  '😀'.repeat(120),
  '\ufdfa'.repeat(120),
  'x'.repeat(5000),
  `'"\\%_;--<b>{{name}}`,
  'constructor',
  '0000-00-00',
  '1990-01-01',
  '2100-12-31',
  '2100-12-31T23:59:59+23:59',
  randomUUID(),
];
