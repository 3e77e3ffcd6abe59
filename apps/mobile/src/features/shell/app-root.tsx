import { I18nProvider } from '@lingui/react';
import { DefaultTheme, Slot, SplashScreen, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { convertOldDrafts } from '@/data/convert-old-drafts';
import { JourneyProvider, useJourneyArrival } from '@/data/journey';
import { useSessionUpkeep } from '@/data/session';
import { i18n } from '@/i18n';
import { afterFirstScreen, markFirstScreenDrawn } from '@/platform/first-screen';
import { useCanDrawText } from '@/platform/fonts';
import { installOfflineShell } from '@/platform/offline-shell';
import { onPushTapped } from '@/platform/push';
import { palettes, UiRoot, useScheme } from '@/ui';
import { followPush } from './follow-push';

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
  const drawn = useJourneyArrival().state !== 'reading';
  useEffect(() => {
    if (!drawn) return;
    SplashScreen.hide();
    markFirstScreenDrawn();
  }, [drawn]);
  useEffect(() => (drawn ? onPushTapped(followPush) : undefined), [drawn]);
  return <Slot />;
}

export function AppRoot(): ReactElement {
  const theme = THEMES[useScheme()];
  const canDrawText = useCanDrawText();
  // Once, and before any form is drawn.
  useState(convertOldDrafts);
  useSessionUpkeep();
  useEffect(() => afterFirstScreen(installOfflineShell), []);

  // The journey comes outermost, so that it is read while the fonts and the catalog load.
  return (
    <JourneyProvider>
      {canDrawText && (
        <I18nProvider i18n={i18n}>
          <ThemeProvider value={theme}>
            {/* The router's own provider reports no insets in a browser. */}
            <SafeAreaProvider>
              <UiRoot>
                <StatusBar />
                <Screens />
              </UiRoot>
            </SafeAreaProvider>
          </ThemeProvider>
        </I18nProvider>
      )}
    </JourneyProvider>
  );
}
