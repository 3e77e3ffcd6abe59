import { useLingui } from '@lingui/react/macro';
import { LANGUAGE_NAMES } from '@tidy/domain/languages';
import { useState, type ReactElement } from 'react';
import { currentLanguage } from '@/i18n';
import { Button, lazyPart } from '@/ui';

const LanguageSheet = lazyPart(
  () => import('@/features/language'),
  (module) => module.LanguageSheet,
);

export function LanguageButton(): ReactElement {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const name = LANGUAGE_NAMES[currentLanguage()];
  return (
    <>
      <Button
        variant="quiet"
        icon="globe"
        label={t`Language: ${name}`}
        onPress={() => setOpen(true)}
      />
      {open && <LanguageSheet onClose={() => setOpen(false)} />}
    </>
  );
}
