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
  // Requests that timed out but are still in transit. They outlive a restart.
  const lateRequests = [];
  let instance;

  function launchApp() {
    const state = { remainingWrites: Infinity, pendingMessages: [] };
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
    const waitForDelivery = () => new Promise((resolve) => state.pendingMessages.push(resolve));

    async function adapter(config) {
      const fault = await waitForDelivery();
      if (fault in FAILURES) return failRequest(config, fault);
      if (fault === 'lateRequest') {
        lateRequests.push(config);
        return failRequest(config, 'droppedRequest');
      }
      const response = await server.adapter(config);
      if (fault === 'lostResponse') return failRequest(config, 'droppedRequest');
      if (fault === 'lateResponse') await waitForDelivery();
      return response;
    }

    instance?.app.close();
    const app = launchHeadlessApp({ ...device, storage, photoFiles }, { ...server, adapter });
    void app.syncEngine.syncNow();
    instance = { app, state };
  }

  launchApp();

  return {
    device,
    launchApp,
    getApp: () => instance.app,
    hasCrashed: () => instance.state.remainingWrites < 0,
    hasPendingMessages: () => instance.state.pendingMessages.length > 0,
    crashAfterWrites(writeCount) {
      instance.state.remainingWrites = writeCount;
    },
    deliverMessage(index, fault) {
      const { pendingMessages } = instance.state;
      if (pendingMessages.length > 0)
        pendingMessages.splice(index % pendingMessages.length, 1)[0](fault);
    },
    async deliverLateRequests() {
      for (const config of lateRequests.splice(0).reverse()) await server.adapter(config);
    },
  };
}
