import { I18nProvider } from '@lingui/react';
import { DefaultTheme, Slot, SplashScreen, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { JourneyProvider, useJourneyLoadState } from '@/data/journeys';
import { useMigration } from '@/data/migration';
import { useSessionUpkeep } from '@/data/session';
import { afterFirstScreen, markFirstScreenDrawn } from '@/device/first-screen';
import { i18n } from '@/i18n';
import { onPushTapped } from '@/platform/notifications/push';
import { installOfflineShell } from '@/platform/runtime/offline-shell';
import { useCanDrawText } from '@/platform/text/fonts';
import { palettes, UiRoot, useScheme } from '@/ui';
import { followPush } from './follow-push';
import { MigrationFailedScreen } from './migration-failed-screen';

void SplashScreen.preventAutoHideAsync();

/** What the navigator paints behind screens while they move. */
function navigationTheme(scheme: keyof typeof palettes): Theme {
  const { paper, card, ink, line, accent } = palettes[scheme];
  const colors = { background: paper, card, text: ink, border: line, primary: accent };
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, ...colors },
  };
}

const THEMES = { light: navigationTheme('light'), dark: navigationTheme('dark') };

/** The splash screen stays until the journey has been read, so nothing blank shows in between. */
function Screens(): ReactElement {
  const drawn = useJourneyLoadState().state !== 'reading';
  useEffect(() => {
    if (!drawn) return;
    SplashScreen.hide();
    markFirstScreenDrawn();
  }, [drawn]);
  useEffect(() => (drawn ? onPushTapped(followPush) : undefined), [drawn]);
  return <Slot />;
}

/** What any screen needs around it: fonts, texts, the theme and the safe area. */
function Frame({ children }: { children: ReactNode }): ReactElement | null {
  const theme = THEMES[useScheme()];
  if (!useCanDrawText()) return null;
  return (
    <I18nProvider i18n={i18n}>
      <ThemeProvider value={theme}>
        {/* The router's own provider reports no insets in a browser. */}
        <SafeAreaProvider>
          <UiRoot>
            <StatusBar />
            {children}
          </UiRoot>
        </SafeAreaProvider>
      </ThemeProvider>
    </I18nProvider>
  );
}

function App(): ReactElement {
  useSessionUpkeep();
  useEffect(() => afterFirstScreen(installOfflineShell), []);

  // The journey comes outermost, so that it is read while the fonts and the catalog load.
  return (
    <JourneyProvider>
      <Frame>
        <Screens />
      </Frame>
    </JourneyProvider>
  );
}

export function AppRoot(): ReactElement {
  const { state, retry } = useMigration();
  if (state === 'done') return <App />;
  return <Frame>{state === 'failed' && <MigrationFailedScreen retry={retry} />}</Frame>;
}
