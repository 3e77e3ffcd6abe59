import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from '@/platform/runtime/server-url';

// What matters is whether our server answers, and nobody else should learn that the app is open.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: (response) => Promise.resolve(response.ok),
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
});

/** Calls the listener whenever the server comes into reach or drops out of it. */
export function onConnectivityChange(listener: () => void): () => void {
  // The first report is no change. Taking it for one would crowd an offline start with retries.
  let wasOnline: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected !== false && isInternetReachable !== false;
    if (online !== (wasOnline ?? online)) listener();
    wasOnline = online;
  });
}
