import {
  getMonogram,
  pickStampColor,
  pickStampGlyph,
  pickStampRotation,
  pickStampShape,
} from '../stampDesign';

const CAFE_IDS = Array.from({ length: 100 }, (_, index) => `cafe-${index}`);

function listShapes(name) {
  return [...new Set(CAFE_IDS.map((id) => pickStampShape({ id, name })))].sort();
}

it.each(['Casa Alba', 'Καφενείο', 'Кофейня', 'Bewley’s'])('uses all four shapes for %s', (name) => {
  expect(listShapes(name)).toEqual(['arch', 'circle', 'oval', 'rectangle']);
});

it.each(['Quiosque do Miradouro', '珈琲店', 'ร้านกาแฟ', 'مقهى', 'Cup ☕'])(
  'keeps %s off the arc',
  (name) => {
    expect(listShapes(name)).toEqual(['arch', 'oval', 'rectangle']);
  },
);

it('derives a fixed design from the café id', () => {
  const id = '0b9f6c1e-5d2a-4c3b-9e7f-1a2b3c4d5e6f';

  const design = [
    pickStampShape({ id, name: 'Casa Alba' }),
    pickStampGlyph(id),
    pickStampColor(id, ['red', 'teal', 'green', 'violet', 'brown', 'blue']),
  ];

  expect(design).toEqual(['arch', 'coffee-maker', 'teal']);
});

it('varies the rotation between visits', () => {
  expect(new Set(CAFE_IDS.map(pickStampRotation)).size).toBe(7);
});

it.each([
  ['Bewley’s', 'B'],
  ['Café Aalto', 'A'],
  ['The Coffee Dock', 'D'],
  ['Cafetería Sol', 'C'],
  ['Café', 'C'],
])('gives %s the monogram %s', (name, expected) => {
  expect(getMonogram(name)).toBe(expected);
});
