import { fitPhotoSize } from '../photoFormat';

it.each([
  ['a landscape photo', [4032, 3024], [1600, 1200]],
  ['a portrait photo', [3024, 4032], [1200, 1600]],
  ['a photo that is already small', [800, 600], [800, 600]],
  ['a one-pixel strip', [9000, 1], [1600, 1]],
])('fits %s within 1600 px', (_name, [width, height], [expectedWidth, expectedHeight]) => {
  expect(fitPhotoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
