import { use, useId, type ComponentProps, type ReactNode } from 'react';
import { Locked } from './locked.ts';

interface FieldProps extends Omit<ComponentProps<'input'>, 'onChange'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  hint?: string;
  error?: string | undefined;
  /** Makes it a text area of this height. */
  rows?: number;
}

export function Field({
  label,
  value,
  onChange,
  hint,
  error,
  rows,
  ...input
}: FieldProps): ReactNode {
  const id = useId();
  const control = {
    id,
    value,
    readOnly: use(Locked),
    onChange: ({ target }: { target: { value: string } }) => onChange(target.value),
    'aria-invalid': error !== undefined,
    'aria-describedby': `${id}-note`,
  };
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {rows ? <textarea rows={rows} {...control} /> : <input {...input} {...control} />}
      <div id={`${id}-note`} className="small">
        {error ? <ErrorLine>{error}</ErrorLine> : hint}
      </div>
    </div>
  );
}

export function ErrorLine({ children }: { children: string }): ReactNode {
  return (
    <p role="alert" className="error">
      {children}
    </p>
  );
}

interface FormProps {
  onSubmit: () => void;
  /** It is being sent, and so takes no change and no second try. */
  busy: boolean;
  children: ReactNode;
}

export function Form({ onSubmit, busy, children }: FormProps): ReactNode {
  return (
    <form
      noValidate
      className="stack"
      onSubmit={(event) => {
        event.preventDefault();
        if (!busy) onSubmit();
      }}
    >
      <Locked value={busy}>{children}</Locked>
    </form>
  );
}
