import { buildMe } from '@/testing/builders';
import { storeSignIn } from '@/testing/fakeBackend';
import { createFakeDevice } from '@/testing/fakeDevice';
import { buildError, createFakeHttp, FakeResponse, NETWORK_FAILURE } from '@/testing/fakeHttp';
import { launchHeadlessApp } from '@/testing/headlessApp';

const FAILURES = {
  droppedRequest: NETWORK_FAILURE,
  captivePortal: new FakeResponse(200, '<html>Log in to the Wi-Fi</html>'),
  rateLimit: buildError(429),
  serverError: buildError(500),
  unavailable: buildError(503),
};

export const FAULTS = [...Object.keys(FAILURES), 'lostResponse', 'lateRequest', 'lateResponse'];

function failRequest(config, failure) {
  return createFakeHttp({ '.*': FAILURES[failure] }).adapter(config);
}

/** A phone whose requests wait until the test delivers them, and which can die at any write. */
export async function createSimulatedPhone(server) {
  const device = createFakeDevice();
  await storeSignIn(device, buildMe());
  let process;

  function launchApp() {
    const state = { remainingWrites: Infinity, packets: [] };
    const guardWrite =
      (write) =>
      (...values) => {
        state.remainingWrites -= 1;
        if (state.remainingWrites >= 0) write(...values);
      };
    const storage = {
      ...device.storage,
      setItem: guardWrite(device.storage.setItem),
      removeItem: guardWrite(device.storage.removeItem),
    };
    const photoFiles = { ...device.photoFiles, delete: guardWrite(device.photoFiles.delete) };
    const waitForDelivery = () => new Promise((resolve) => state.packets.push(resolve));

    async function adapter(config) {
      const fault = await waitForDelivery();
      if (fault in FAILURES) return failRequest(config, fault);
      // Only a creation carries an id by which the server can tell that it was overtaken.
      if (fault === 'lateRequest' && config.method === 'post') {
        void waitForDelivery().then(() => server.adapter(config));
        return failRequest(config, 'droppedRequest');
      }
      const response = await server.adapter(config);
      if (fault === 'lostResponse') return failRequest(config, 'droppedRequest');
      if (fault === 'lateResponse') await waitForDelivery();
      return response;
    }

    process?.app.close();
    const app = launchHeadlessApp({ ...device, storage, photoFiles }, { ...server, adapter });
    void app.syncEngine.syncNow();
    process = { app, state };
  }

  launchApp();

  return {
    device,
    launchApp,
    getApp: () => process.app,
    hasCrashed: () => process.state.remainingWrites < 0,
    hasPackets: () => process.state.packets.length > 0,
    crashAfterWrites(writeCount) {
      process.state.remainingWrites = writeCount;
    },
    deliverPacket(index, fault) {
      const { packets } = process.state;
      if (packets.length > 0) packets.splice(index % packets.length, 1)[0](fault);
    },
  };
}
