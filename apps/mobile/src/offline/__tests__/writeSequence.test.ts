import { createFakeDevice } from '@/testing/fakeDevice';

import { addSequenceNumbers } from '../writeSequence';

/** Sends one request as a newly launched app would, and returns its sequence number. */
function sendRequestAt(time, storage) {
  jest.setSystemTime(time);
  const sendRequest = addSequenceNumbers(async (request) => request.sequenceNumber, storage);
  return sendRequest({ method: 'delete', url: '/visits/visit-1' });
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['has not advanced', 5000],
  ['is set back', 1000],
])('increases the sequence number when the clock %s', async (_name, time) => {
  const { storage } = createFakeDevice();
  await sendRequestAt(5000, storage);

  expect(await sendRequestAt(time, storage)).toBe(5001);
});

it('increases the sequence number when storage is restored from a backup', async () => {
  const { storage } = createFakeDevice();
  await sendRequestAt(5000, storage);
  const backup = storage.getItem('writeSequence');
  await sendRequestAt(6000, storage);
  storage.setItem('writeSequence', backup);

  expect(await sendRequestAt(7000, storage)).toBe(7000);
});
