import { getPinPosition, getPinStartRegion, validateCafeName } from '../newCafe';

const HELSINKI = { lat: 60.1695, lng: 24.9354 };
const BERLIN = { lat: 52.52, lng: 13.41 };

describe('validateCafeName', () => {
  it.each([
    ['blank', '  ', 'Enter the café’s name.'],
    ['81 letters', 'a'.repeat(81), 'Use at most 80 characters.'],
    ['80 emoji', '🥐'.repeat(80), null],
  ])('checks a name that is %s', (_, name, expected) => {
    expect(validateCafeName(name)).toBe(expected);
  });
});

describe('getPinStartRegion', () => {
  it("starts with the pin at the member's position", () => {
    expect(getPinPosition(getPinStartRegion(HELSINKI, null))).toEqual(HELSINKI);
  });

  it('does not take the centre of a searched city for the pin', () => {
    expect(getPinPosition(getPinStartRegion(HELSINKI, BERLIN))).toBeNull();
  });
});
