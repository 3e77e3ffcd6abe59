import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { KOMONO_TOPICS } from '@tidy/domain';
import {
  changeKomono,
  komonoChanges,
  saveKomonoAnswers,
  type KomonoChanges,
} from '@tidy/domain/komono';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJourney } from '@/data/journey';
import { useQueuedPhotos } from '@/data/photos';
import { useChange } from '@/features/journey';
import { Button, Inline, Sheet, Stack, Text } from '@/ui';
import { Chips } from '@/ui/choices';

const questions = {
  children: msg`Children at home?`,
  pets: msg`Any pets?`,
  garden: msg`A garden?`,
  garage: msg`A garage?`,
  hobbies: msg`Hobbies with supplies?`,
  office: msg`A home office?`,
};

export function QuestionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const change = useChange();
  const [answers, setAnswers] = useState(journey.komonoAnswers ?? {});
  const withUnsentPhotos = useQueuedPhotos().flatMap(({ itemId }) => itemId ?? []);
  const changes = komonoChanges(journey, answers, withUnsentPhotos);

  function save() {
    const edits = changeKomono(journey, changes, new Date());
    onClose();
    void change([...saveKomonoAnswers(journey, answers), ...edits], t`Komono now fits your home`);
  }

  return (
    <Sheet title={t`Make komono fit your home`} onClose={onClose}>
      <Text color="soft">{t`Answer any you like. Items you have worked on stay as they are.`}</Text>
      <Stack gap="xs">
        {KOMONO_TOPICS.map((topic) => (
          <Inline key={topic} gap="xs" style={styles.question}>
            <Text>{t(questions[topic])}</Text>
            <Chips
              label={t(questions[topic])}
              options={[
                { value: true, label: t`Yes` },
                { value: false, label: t`No` },
              ]}
              value={answers[topic]}
              onChange={(answer) => setAnswers({ ...answers, [topic]: answer })}
            />
          </Inline>
        ))}
      </Stack>
      <Outcome {...changes} />
      <Button label={t`Update my list`} onPress={save} />
    </Sheet>
  );
}

/** Always two lines, so that no button moves under the thumb between two answers. */
function Outcome({ added, reopened, ruledOut }: KomonoChanges) {
  return (
    <Stack gap="xs" aria-live="polite">
      <Text variant="small" color="soft">
        {plural(added.length + reopened.length, {
          0: 'Adds no items.',
          one: 'Adds # item to do.',
          other: 'Adds # items to do.',
        })}
      </Text>
      <Text variant="small" color="soft">
        {plural(ruledOut.length, {
          0: 'Ticks nothing off.',
          one: 'Marks # item “I don’t have any”.',
          other: 'Marks # items “I don’t have any”.',
        })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ question: { justifyContent: 'space-between' } });
