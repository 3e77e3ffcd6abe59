import { I18nProvider } from '@lingui/react';
import { Slot } from 'expo-router';
import { i18n } from '@/i18n';
import { useCanDrawText } from '@/platform/fonts';

export default function RootLayout() {
  return (
    useCanDrawText() && (
      <I18nProvider i18n={i18n}>
        <Slot />
      </I18nProvider>
    )
  );
}
