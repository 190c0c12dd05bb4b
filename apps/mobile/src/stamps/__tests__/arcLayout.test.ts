import { layOutArc, truncateForArc } from '../arcLayout';

it('centres the characters on the arc, in upper case', () => {
  expect(layOutArc('Rio', 10)).toEqual([
    { character: 'R', angle: -10 },
    { character: 'I', angle: 0 },
    { character: 'O', angle: 10 },
  ]);
});

it('truncates a city that is longer than the arc', () => {
  expect(truncateForArc('Santiago de Compostela')).toBe('Santiago de Co…');
});
