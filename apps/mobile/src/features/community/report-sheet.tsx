import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { REPORT_REASONS, textRules, type ReportReason, type ReportTarget } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { useDraft } from '@/data/drafts';
import { useOffline, useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { newId } from '@/platform/ids';
import {
  Button,
  characterCount,
  Failure,
  Sheet,
  showToast,
  Text,
  textError,
  TextField,
} from '@/ui';
import { Chips } from '@/ui/choices';
import { communityFailure } from './community-failure';
import { OfflineNotice } from './remote-states';

const TITLES = {
  post: msg`Report this post`,
  comment: msg`Report this comment`,
  profile: msg`Report this profile`,
};

const REASONS = {
  unkind: msg`Unkind`,
  spam: msg`Spam or selling`,
  private: msg`Shows private details`,
  unsuitable: msg`Not suitable here`,
  other: msg`Something else`,
};

interface ReportSheetProps {
  targetType: ReportTarget;
  targetId: string;
  onClose: () => void;
}

export function ReportSheet({ targetType, targetId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useLingui();
  const { api } = useRemoteClient();
  const offline = useOffline();
  const request = useRequest(communityFailure);
  const [id] = useState(newId);
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote, discardNote] = useDraft(`report.${targetId}`);
  const noteError = textError(textRules.reportNote, note);

  async function send(): Promise<void> {
    if (!reason) return;
    await api('POST /api/reports', { body: { id, targetType, targetId, reason, note } });
    discardNote();
    onClose();
    showToast(t`Thank you. An editor will take a look.`);
  }

  return (
    <Sheet title={t(TITLES[targetType])} onClose={onClose}>
      <Text color="soft">{t`What is wrong? Only the editors see your report.`}</Text>
      <Chips
        label={t`Reason`}
        options={REPORT_REASONS.map((value) => ({ value, label: t(REASONS[value]) }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        multiline
        label={t`Anything to add (optional)`}
        value={note}
        onChangeText={setNote}
        error={noteError}
        count={characterCount(textRules.reportNote, note)}
      />
      <OfflineNotice body={t`Reporting needs a connection.`} />
      {!offline && <Failure title={t`The report was not sent`} reason={request.failure} />}
      <Button
        label={t`Send report`}
        disabled={!reason || offline || noteError !== undefined}
        busy={request.busy}
        onPress={() => request.run(send)}
      />
    </Sheet>
  );
}
