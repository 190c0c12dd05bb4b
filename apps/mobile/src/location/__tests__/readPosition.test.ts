import { createFakeDevice, FAKE_POSITION } from '@/testing/fakeDevice';

import { readPosition } from '../readPosition';

const LAST_KNOWN_POSITION = { lat: 52.52, lng: 13.4 };

jest.useFakeTimers();

it('returns the current position', async () => {
  const { location } = createFakeDevice();

  expect(await readPosition(location)).toEqual({ status: 'available', position: FAKE_POSITION });
});

it.each(['undetermined', 'denied', 'blocked'])(
  'reports a permission that is %s',
  async (status) => {
    const { location } = createFakeDevice({ locationPermission: status });

    expect(await readPosition(location)).toEqual({ status, position: null });
  },
);

it('reports that location is switched off', async () => {
  const { location } = createFakeDevice();
  location.isEnabled.mockResolvedValue(false);

  expect(await readPosition(location)).toEqual({ status: 'disabled', position: null });
});

it('returns the last known position after 8 seconds without a fix', async () => {
  const { location } = createFakeDevice();
  location.getCurrentPosition.mockReturnValue(new Promise(() => undefined));
  location.getLastKnownPosition.mockResolvedValue(LAST_KNOWN_POSITION);

  const result = readPosition(location);
  await jest.advanceTimersByTimeAsync(8000);

  expect(await result).toEqual({ status: 'available', position: LAST_KNOWN_POSITION });
});

it('reports a failed fix with no last known position as unavailable', async () => {
  const { location } = createFakeDevice();
  location.getCurrentPosition.mockRejectedValue(new Error('Current location is unavailable.'));

  expect(await readPosition(location)).toEqual({ status: 'unavailable', position: null });
});
