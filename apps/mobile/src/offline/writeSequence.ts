import type { SendRequest } from '@/api/transport';
import type { KeyValueStorage } from '@/device';
import { createStoredValue } from '@/stores/storedValue';

/**
 * Gives each request a higher sequence number than the last, so that the server can reject one
 * that timed out and arrives after its successor. The caller sends one request at a time.
 */
export function addSequenceNumbers(
  sendRequest: SendRequest,
  storage: KeyValueStorage,
): SendRequest {
  const storedNumber = createStoredValue<number>(storage, 'writeSequence');

  return (request) => {
    // The counter covers a clock that is set back; the clock covers storage restored from a backup.
    const sequenceNumber = Math.max((storedNumber.read() ?? 0) + 1, Date.now());
    storedNumber.write(sequenceNumber);
    return sendRequest({ ...request, sequenceNumber });
  };
}
