import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from './AppRoot';
import type { DeviceServices } from './device';

/** Starts the app on `device`. The root layout hides the splash screen when it can draw. */
export function registerApp(device: DeviceServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot device={device} />);
}
