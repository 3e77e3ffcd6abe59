import { EntitySchema } from 'typeorm';

export interface FailingCheck {
  name: string;
  since: Date;
  /** Whether the editors have been told. */
  mailed: boolean;
}

/** A row lasts until its check passes again. */
export const FailingChecks = new EntitySchema<FailingCheck>({
  name: 'failing_checks',
  columns: {
    name: { type: 'text', primary: true },
    since: { type: 'timestamptz' },
    mailed: { type: 'boolean' },
  },
});
