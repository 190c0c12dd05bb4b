import { formatFileSize } from '../fileSize';

it.each([
  [1, '1 kB'],
  [999_000, '999 kB'],
  [999_001, '1.0 MB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
