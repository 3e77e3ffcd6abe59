import { useLingui } from '@lingui/react/macro';
import type { Item } from '@tidy/domain';
import { homesInUse, suggestHomes } from '@tidy/domain/search';
import { useState, type ReactElement } from 'react';
import { useReadJourney } from '@/data/journeys';
import { Stack, TextField } from '@/ui';
import { Chips } from '@/ui/forms/choices';
import type { SavedText } from './use-saved-text';

const MOST_SUGGESTIONS = 4;

interface HomeFieldProps {
  item: Item;
  text: SavedText;
  readOnly?: boolean;
}

/** Where what was kept now lives. It offers the homes that other items have. */
export function HomeField({ item, text, readOnly }: HomeFieldProps): ReactElement {
  const { t } = useLingui();
  const read = useReadJourney();
  const [homes] = useState(() => {
    const { journey } = read();
    return journey && !readOnly ? homesInUse(journey, item) : [];
  });
  const field = text.input;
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
