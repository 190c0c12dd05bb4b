import { countCharacters, foldText, getInitials } from '../text';

it.each([
  ['Łódź', 'lodz'],
  ['MÜNCHEN', 'munchen'],
  ['İstanbul', 'istanbul'],
  ['Straße', 'strasse'],
  ['Bewley’s', 'bewleys'],
  ['  Casa   Alba ', 'casa alba'],
  ['東京', '東京'],
])('folds "%s" to "%s"', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it('counts an emoji as one character', () => {
  expect(countCharacters('ok🙂')).toBe(3);
});

it.each([
  ['Inês Costa', 'IC'],
  ['mara', 'M'],
  ['Bica & Livro', 'BL'],
  ['Ana Maria Silva', 'AM'],
  ['新井', '新'],
  ['🙂🙂', '🙂'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
