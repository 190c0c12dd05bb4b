import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppState } from 'react-native';

import { DeviceProvider } from '@/device';
import { createFakeDevice, FAKE_POSITION } from '@/testing/fakeDevice';

import { usePosition } from '../usePosition';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

async function renderPosition(device) {
  const wrapper = ({ children }) => createElement(DeviceProvider, { device }, children);
  const { result } = renderHook(usePosition, { wrapper });
  await waitFor(() => expect(result.current.status).not.toBe('locating'));
  return result;
}

async function emitForeground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  await act(async () => listener('active'));
}

it('shows no permission prompt by itself', async () => {
  const result = await renderPosition(createFakeDevice({ locationPermission: 'undetermined' }));

  expect(result.current.status).toBe('undetermined');
});

it('reads a permission that was granted in the system settings', async () => {
  const device = createFakeDevice({ locationPermission: 'blocked' });
  const result = await renderPosition(device);
  device.location.getPermission.mockResolvedValue('granted');

  await emitForeground();

  expect(result.current.position).toEqual(FAKE_POSITION);
});

it.each([
  ['ignores a move of 11 m', 60.0001, 60],
  ['follows a move of 110 m', 60.001, 60.001],
])('%s', async (_name, newLat, expectedLat) => {
  const device = createFakeDevice({ position: { lat: 60, lng: 25 } });
  const result = await renderPosition(device);
  device.location.getCurrentPosition.mockResolvedValue({ lat: newLat, lng: 25 });

  await emitForeground();

  expect(result.current.position.lat).toBe(expectedLat);
});
