import { parseNumber } from './parse-number';

it.each([
  ['16.5', 16.5],
  ['16,5', 16.5],
  [' 16.5 ', 16.5],
  ['.5', 0.5],
  ['16.', 16],
  ['+25', 25],
  ['-25', -25],
  ['−25', -25],
  ['1,440', 1440],
  ['0,500', 0.5],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it.each(['', ' ', '.', '-', 'abc', '1e3', '0x10', 'Infinity', '1.2.3', '1,2,3', '16 5'])('rejects %j', (text) => {
  expect(parseNumber(text)).toBeNull();
});
