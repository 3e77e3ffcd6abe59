import '@/platform/plural-rules';
import { i18n } from '@lingui/core';
import { getLocales } from 'expo-localization';
import { messages } from '@/locales/en.po';

// Dates and numbers follow the device's region. Its language would bring foreign plural rules.
const { regionCode } = getLocales()[0];
i18n.loadAndActivate({ locale: 'en', locales: [regionCode ? `en-${regionCode}` : 'en'], messages });

export { i18n };
