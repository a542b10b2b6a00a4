import { parseMemo } from '../records/memoLinks';

test.each([
  ['See https://example.com/bike.', ['https://example.com/bike']],
  ['(http://example.com/a?b=1), ok!', ['http://example.com/a?b=1']],
  ['https://example.com/wiki/Bike_(toy)', ['https://example.com/wiki/Bike_(toy)']],
  ['これhttps://example.com/a。次', ['https://example.com/a']],
  ['“https://example.com/a”', ['https://example.com/a']],
  ['example.com ftp://example.com javascript:alert(1) mailto:a@example.com', []],
])('finds the links in %s', (memo, expected) => {
  expect(parseMemo(memo).urls).toEqual(expected);
});
