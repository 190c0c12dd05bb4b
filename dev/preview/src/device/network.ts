import type { NetworkMonitor } from '@/device';

import { getSettings, subscribeToSettings } from '../settings';

export const network: NetworkMonitor = {
  subscribe: (listener) => {
    const reportState = () => listener(navigator.onLine && !getSettings().isOffline);
    const unsubscribeFromSettings = subscribeToSettings(reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      unsubscribeFromSettings();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

/** Makes API calls fail while `isOffline` is set, as they do in airplane mode. */
export function installOfflineSwitch(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (getSettings().isOffline) this.dispatchEvent(new ProgressEvent('error'));
      else super.send(body);
    }
  };
}
