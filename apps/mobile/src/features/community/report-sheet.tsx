import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { REPORT_REASONS, textRules, type ReportReason, type ReportTarget } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from '@/data/forms/use-form';
import { useOffline, useRemoteClient } from '@/data/remote';
import { newId } from '@/platform/runtime/ids';
import { Button, Failure, FormFields, Sheet, showToast, Text, TextField } from '@/ui';
import { Chips } from '@/ui/forms/choices';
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
  const [id] = useState(newId);
  const form = useForm<{ reason?: ReportReason; note: string }>({
    draft: `report.${targetId}`,
    stored: { note: '' },
    rules: { note: textRules.reportNote },
    ready: ({ reason }) => reason !== undefined,
    async send({ values: { reason = 'other', note } }) {
      await api('POST /api/reports', { body: { id, targetType, targetId, reason, note } });
      showToast(t`Thank you. An editor will take a look.`);
    },
    onSent: onClose,
    explain: communityFailure,
  });

  return (
    <Sheet title={t(TITLES[targetType])} onClose={onClose}>
      <Text color="soft">{t`What is wrong? Only the editors see your report.`}</Text>
      <FormFields form={form}>
        <Chips
          label={t`Reason`}
          options={REPORT_REASONS.map((value) => ({ value, label: t(REASONS[value]) }))}
          {...form.field('reason')}
        />
        <TextField multiline label={t`Anything to add (optional)`} {...form.text('note')} />
      </FormFields>
      <OfflineNotice body={t`Reporting needs a connection.`} />
      {!offline && <Failure title={t`The report was not sent`} reason={form.failure} />}
      <Button
        label={t`Send report`}
        disabled={offline || !form.valid}
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
}
