import { hashString, pickByHash } from '../hash';

it.each([
  ['', 0x811c9dc5],
  ['a', 0xe40c292c],
  ['foobar', 0xbf9cf968],
])('matches the FNV-1a test vector for "%s"', (text, expected) => {
  expect(hashString(text)).toBe(expected);
});

it('picks every option across similar seeds', () => {
  const picks = Array.from({ length: 60 }, (_, index) =>
    pickByHash(`cafe-${index}`, ['a', 'b', 'c', 'd']),
  );

  expect(new Set(picks)).toEqual(new Set(['a', 'b', 'c', 'd']));
});
