import { normalizeHandle, suggestHandle, validateProfileFields } from '../profileFields';

it('normalizes a handle typed with an at sign, a capital and a space', () => {
  expect(normalizeHandle('@Mara ')).toBe('mara');
});

it.each([
  ['Inês Costa', 'ines_costa'],
  ['Maximiliana Featherstonehaugh', 'maximiliana_feathers'],
  ['新井', ''],
])('suggests for "%s" the handle "%s"', (displayName, expected) => {
  expect(suggestHandle(displayName)).toBe(expected);
});

it.each([
  ['M', 'Use 2 to 30 characters.'],
  ['Mo', undefined],
  ['🙂'.repeat(30), undefined],
  ['m'.repeat(31), 'Use 2 to 30 characters.'],
])('validates the name "%s"', (displayName, expected) => {
  expect(validateProfileFields({ displayName, handle: 'mara' }).displayName).toBe(expected);
});

it.each([
  ['ab', 'Use 3 to 20 characters.'],
  ['a_1', undefined],
  ['a'.repeat(20), undefined],
  ['a'.repeat(21), 'Use 3 to 20 characters.'],
  ['inês', 'Use only the letters a to z, digits and underscores.'],
  ['two words', 'Use only the letters a to z, digits and underscores.'],
])('validates the handle "%s"', (handle, expected) => {
  expect(validateProfileFields({ displayName: 'Mara', handle }).handle).toBe(expected);
});
