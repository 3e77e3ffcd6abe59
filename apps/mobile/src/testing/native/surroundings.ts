import { AppState } from 'react-native';

/** What the phone's system tells the app. Tests change it through `testing/phone.ts`. */
export const surroundings = { online: true, timeZone: 'Europe/London', locale: 'en-GB' };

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
  getLocales() {
    const [languageCode, regionCode = null] = surroundings.locale.split('-');
    return [{ languageTag: surroundings.locale, languageCode, regionCode }];
  },
  getCalendars: () => [{ timeZone: surroundings.timeZone }],
};

// React Native's own stand-in never tells its listeners anything.
export const appState = Object.assign(AppState, {
  currentState: 'active',
  addEventListener(_event, listener) {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
});
