import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
// Before the features, so that their rules win over the shared ones.
import './styles/base.css';
import './styles/controls.css';
import './styles/layout.css';
import { Console } from './console.tsx';
import { queryClient } from './data/session.ts';
import { messages } from './locales/en.po';
import { applyTokens } from './styles/tokens.ts';

// Dates follow the browser's region. Its language would bring foreign plural rules.
const { region } = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
i18n.loadAndActivate({ locale: 'en', locales: [region ? `en-${region}` : 'en'], messages });

applyTokens();
const root = document.getElementById('root');
if (!root) throw new Error('The page has no root element.');

createRoot(root).render(
  <StrictMode>
    <I18nProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <Router base="/console">
          <Console />
        </Router>
      </QueryClientProvider>
    </I18nProvider>
  </StrictMode>,
);
