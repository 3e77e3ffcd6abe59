/** What the phone's system tells the app. Tests change it through `testing/phone.ts`. */
export const surroundings = { online: true, timeZone: 'Europe/London' };

export const networkListeners = new Set<(state) => void>();
export const appStateListeners = new Set<(state) => void>();

export const netInfo = {
  configure: () => {},
  addEventListener(listener) {
    networkListeners.add(listener);
    listener({ isConnected: surroundings.online, isInternetReachable: surroundings.online });
    return () => networkListeners.delete(listener);
  },
};

export const localization = {
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: surroundings.timeZone }],
};

export const appState = {
  currentState: 'active',
  addEventListener(_event, listener) {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
};
