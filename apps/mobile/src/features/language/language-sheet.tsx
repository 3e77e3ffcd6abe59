import { useLingui } from '@lingui/react/macro';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@tidy/domain/languages';
import { useState, type ReactElement } from 'react';
import { useRequest } from '@/data/request';
import { catchUpWithServer } from '@/data/session';
import { chooseLanguage, chosenLanguage } from '@/i18n';
import { Failure, Sheet, Text } from '@/ui';
import { Chips } from '@/ui/forms/choices';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const [chosen, setChosen] = useState(chosenLanguage);
  const request = useRequest(() => t`That language needs a connection the first time.`);
  const options = [
    { value: undefined, label: t`Same as this device` },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  function choose(language: Language | undefined): void {
    request.run(async () => {
      await chooseLanguage(language);
      setChosen(language);
      catchUpWithServer();
    });
  }

  return (
    <Sheet title={t`Language`} onClose={onClose}>
      <Chips label={t`Language`} options={options} value={chosen} onChange={choose} />
      <Failure reason={request.failure} />
      <Text variant="small" color="soft">
        {t`Reminders and e-mails follow it too. The translations from English are machine-made.`}
      </Text>
    </Sheet>
  );
}
