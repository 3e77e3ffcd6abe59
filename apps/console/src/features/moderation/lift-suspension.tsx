import { Trans, useLingui } from '@lingui/react/macro';
import { isEmail } from '@tidy/domain/email';
import type { ReactNode } from 'react';
import { api } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { Field, Form } from '../../ui/field.tsx';
import { showToast } from '../../ui/toast.tsx';

/** The server has only hashes of these addresses, so they can be asked for but not listed. */
export function LiftSuspension(): ReactNode {
  const { t } = useLingui();
  const form = useForm({
    stored: { email: '' },
    check: ({ email }) => ({
      email: isEmail(email) ? undefined : t`Enter an address such as name@example.com.`,
    }),
    async send({ values: body }) {
      const { lifted } = await api('POST /api/editor/suspended-addresses/removal', { body });
      showToast(
        lifted ? t`Suspension lifted` : t`No former account left a suspension on that address.`,
      );
    },
  });
  const field = form.field('email');

  return (
    <section className="card stack">
      <h2>
        <Trans>Deleted accounts</Trans>
      </h2>
      <Form {...form}>
        <Field
          label={t`Address of the former member`}
          hint={t`A suspension stays on the address for a year after its account is deleted.`}
          type="email"
          {...field}
          error={field.error ?? form.failure}
        />
        <div>
          <Button type="submit">
            <Trans>Lift the suspension</Trans>
          </Button>
        </div>
      </Form>
    </section>
  );
}
