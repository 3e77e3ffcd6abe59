import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './server-url';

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
  let wasOnline = true;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected !== false && isInternetReachable !== false;
    if (online !== wasOnline) listener();
    wasOnline = online;
  });
}
