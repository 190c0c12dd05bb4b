import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../types';

/** A Wi-Fi login page also responds with status 200, but in HTML. */
function isApiResponse(response: Response): boolean {
  return response.headers.get('Content-Type')?.startsWith('application/json') ?? false;
}

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(isApiResponse(response)),
    // Android's own check asks Google's servers, which some networks block.
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      // Both values are null until they are known; a request is then worth trying.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
