import { fitText } from '../fitText';

const BOX = { width: 80, height: 35 };

it('sets a short name in the largest size', () => {
  expect(fitText('Kaph', BOX)).toEqual({ fontSize: 15, maxLineCount: 2 });
});

it('shrinks a long word instead of splitting it', () => {
  expect(fitText('Kakkugalleria', BOX).fontSize).toBe(10);
});

it('wraps a name in a full-width script, which has no spaces', () => {
  expect(fitText('喫茶つばめ本店', BOX)).toEqual({ fontSize: 15, maxLineCount: 2 });
});

it('limits a name that cannot fit to the lines of the smallest size', () => {
  expect(fitText('coffee '.repeat(12), BOX)).toEqual({ fontSize: 8, maxLineCount: 3 });
});
