import { parseCoordinates } from '../coordinates';

describe('parseCoordinates', () => {
  it.each(['60.1695, 24.9354', ' 60.1695,24.9354 ', '(60.1695, 24.9354)', '60,1695, 24,9354'])(
    'reads "%s"',
    (text) => {
      expect(parseCoordinates(text)).toEqual({ lat: 60.1695, lng: 24.9354 });
    },
  );

  it('reads the southern and western hemispheres', () => {
    expect(parseCoordinates('-34.9, -56.2')).toEqual({ lat: -34.9, lng: -56.2 });
  });

  it.each(['', 'Helsinki', '60.1695', '60,16', '91.0, 24.9', '60.1, 181.0'])(
    'rejects "%s"',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});
