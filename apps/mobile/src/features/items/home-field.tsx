import { useLingui } from '@lingui/react/macro';
import { setHome, textRules, type Item } from '@tidy/domain';
import { homesInUse, suggestHomes } from '@tidy/domain/search';
import { useState, type ReactElement } from 'react';
import { useReadJourney } from '@/data/journey';
import { Stack, TextField } from '@/ui';
import { Chips } from '@/ui/choices';
import { useSavedText } from './use-saved-text';

const MOST_SUGGESTIONS = 4;

/** Where what was kept now lives. It saves itself, and offers the homes that other items have. */
export function HomeField({ item, readOnly }: { item: Item; readOnly?: boolean }): ReactElement {
  const { t } = useLingui();
  const read = useReadJourney();
  const [homes] = useState(() => {
    const { journey } = read();
    return journey && !readOnly ? homesInUse(journey, item) : [];
  });
  const field = useSavedText(`home.${item.id}`, textRules.home, item.home, (home) =>
    setHome(item, home),
  );
  const suggestions = suggestHomes(homes, field.value).slice(0, MOST_SUGGESTIONS);
  return (
    <Stack gap="xs">
      <TextField
        label={t`Where it lives`}
        placeholder={t`Hall cupboard, top shelf`}
        enterKeyHint="done"
        readOnly={readOnly}
        {...field}
      />
      {suggestions.length > 0 && (
        <Chips
          label={t`Homes you have used`}
          options={suggestions.map(({ name }) => ({ value: name, label: name }))}
          value={field.value}
          onChange={field.onChangeText}
        />
      )}
    </Stack>
  );
}
