import { act } from '@testing-library/react-native';
import axios from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import type { Me } from '@/api/types';
import { DeviceProvider } from '@/device';
import type { Mutation } from '@/offline/types';
import type { LiveTopic } from '@/realtime/liveConnection';

import { buildMe } from './builders';
import { createFakeBackend, storeQueue, storeSignIn, storeSnapshot } from './fakeBackend';
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from './fakeDevice';
import type { FakeHttp, FakeResponses } from './fakeHttp';
import type { OwnDataRows } from './fakeOwnDataApi';
import { FakeSocket } from './fakeSocket';

/** Longer than the interval at which the query cache is written to storage. */
const CACHE_WRITE_DELAY_MS = 2500;

export interface RenderRouteOptions extends FakeDeviceOptions {
  /** The member whom the fake API knows. */
  me?: Me;
  isSignedIn?: boolean;
  /** Held by the fake API and, unless `isSynced` is false, already by the phone. */
  ownData?: OwnDataRows;
  isSynced?: boolean;
  /** Waiting in the queue when the app starts. */
  queuedMutations?: Mutation[];
  responses?: FakeResponses;
}

export interface RenderedApp {
  device: FakeDevice;
  http: FakeHttp;
  setOnline: (isOnline: boolean) => Promise<void>;
  emitLiveEvent: (topic: LiveTopic) => Promise<void>;
  /** Quits the app and starts it at `path`, with the same storage and the same API. */
  restartApp: (path: string) => Promise<void>;
}

/** Lets pending requests, effects and the timers due within `milliseconds` finish. */
export async function advanceTime(milliseconds = 10): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** A slow operation's result, which `advanceTime` delivers. */
export function resolveAfter<Value>(milliseconds: number, value: Value): Promise<Value> {
  return new Promise((resolve) => setTimeout(() => resolve(value), milliseconds));
}

/** Starts the real app at `path`, with a fake device, a fake API and fake timers. */
export async function renderRoute(
  path: string,
  options: RenderRouteOptions = {},
): Promise<RenderedApp> {
  const {
    me = buildMe(),
    isSignedIn = true,
    ownData = {},
    isSynced = isSignedIn,
    queuedMutations,
    responses = {},
    ...deviceOptions
  } = options;
  const device = createFakeDevice(deviceOptions);
  const http = createFakeBackend(me, ownData);
  http.respond(responses);
  http.setOnline(options.isOnline ?? true);
  axios.defaults.adapter = http.adapter;
  FakeSocket.install();
  if (isSignedIn) await storeSignIn(device, me);
  if (isSynced) storeSnapshot(device, me, ownData);
  if (queuedMutations) storeQueue(device, me, queuedMutations);

  function DeviceWrapper({ children }: PropsWithChildren) {
    return <DeviceProvider device={device}>{children}</DeviceProvider>;
  }

  async function startApp(initialUrl: string) {
    const { unmount } = renderRouter('./src/app', { initialUrl, wrapper: DeviceWrapper });
    await advanceTime();
    return unmount;
  }

  let quitApp = await startApp(path);

  return {
    device,
    http,
    async setOnline(isOnline) {
      http.setOnline(isOnline);
      act(() => device.setOnline(isOnline));
      await advanceTime();
    },
    async emitLiveEvent(topic) {
      act(() => FakeSocket.instances.at(-1)?.emitEvent(topic));
      await advanceTime();
    },
    async restartApp(initialUrl) {
      await advanceTime(CACHE_WRITE_DELAY_MS);
      quitApp();
      quitApp = await startApp(initialUrl);
    },
  };
}
