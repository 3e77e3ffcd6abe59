import { useLingui } from '@lingui/react/macro';
import { awaitsKomonoAnswers } from '@tidy/domain';
import { saveKomonoAnswers } from '@tidy/domain/komono';
import { useState, type ReactElement } from 'react';
import { useJourneyPart, useMay, useReadJourney } from '@/data/journeys';
import { useChange } from '@/features/journeys';
import { Button, Notice } from '@/ui';
import { QuestionsSheet } from './questions-sheet';

/** Shown from when komono unlocks until it is answered or declined. */
export function KomonoOffer(): ReactElement | null {
  const { t } = useLingui();
  const change = useChange();
  const may = useMay();
  const read = useReadJourney();
  const [asking, setAsking] = useState(false);

  function decline() {
    const { journey } = read();
    if (!journey) return;
    void change(saveKomonoAnswers(journey, {}), t`The questions stay in Komono’s options`);
  }

  if (!useJourneyPart(awaitsKomonoAnswers) || !may.arrange) return null;
  return (
    <>
      <Notice
        icon="lamp"
        title={t`Make komono fit your home`}
        body={t`Six quick questions add the pieces you have, and tick off those you don’t.`}
      >
        <Button variant="secondary" label={t`Answer them`} onPress={() => setAsking(true)} />
        <Button variant="quiet" label={t`No thanks`} onPress={decline} />
      </Notice>
      {asking && <QuestionsSheet onClose={() => setAsking(false)} />}
    </>
  );
}
