import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { KOMONO_TOPICS, type Journey } from '@tidy/domain';
import {
  changeKomono,
  komonoChanges,
  saveKomonoAnswers,
  type KomonoChanges,
} from '@tidy/domain/komono';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJourney } from '@/data/journeys';
import { useQueuedPhotos } from '@/data/photos';
import { useEditForm } from '@/features/edit-forms';
import { FormSheet, Inline, LiveRegion, Stack, Text } from '@/ui';
import { Chips } from '@/ui/forms/choices';

type KomonoAnswers = NonNullable<Journey['komonoAnswers']>;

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
  const withUnsentPhotos = useQueuedPhotos().flatMap(({ itemId }) => itemId ?? []);
  const changesFor = (answers: KomonoAnswers) => komonoChanges(journey, answers, withUnsentPhotos);
  const form = useEditForm<KomonoAnswers>({
    stored: journey.komonoAnswers ?? {},
    toEdits: (answers) => [
      ...saveKomonoAnswers(journey, answers),
      ...changeKomono(journey, changesFor(answers), new Date()),
    ],
    confirmation: () => t`Komono now fits your home`,
    onSent: onClose,
  });

  return (
    <FormSheet
      form={form}
      submitLabel={t`Update my list`}
      title={t`Make komono fit your home`}
      onClose={onClose}
    >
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
              {...form.field(topic)}
            />
          </Inline>
        ))}
      </Stack>
      <Outcome {...changesFor(form.values)} />
    </FormSheet>
  );
}

/** Always two lines, so that no button moves under the thumb between two answers. */
function Outcome({ added, reopened, ruledOut }: KomonoChanges) {
  return (
    <LiveRegion>
      <Stack gap="xs">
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
    </LiveRegion>
  );
}

const styles = StyleSheet.create({ question: { justifyContent: 'space-between' } });
