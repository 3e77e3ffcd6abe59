import { hasErrorCode } from '@tidy/api';
import { useState } from 'react';
import { failureMessage } from './messages.ts';
import { useAction } from './use-action.ts';

type Texts<Name extends string> = Record<Name, string>;

interface Typing<Name extends string> {
  /** Only the fields that the editor changed. Send these wherever something exists already. */
  changes: Partial<Texts<Name>>;
  /** What each of them held when the editor began to change it. */
  typedOver: Partial<Texts<Name>>;
}

interface FormOptions<Name extends string> {
  /** The saved values, as of this render. Fields that the editor has not changed follow them. */
  stored: Texts<Name>;
  check: (values: Texts<Name>) => Record<Name, string | undefined>;
  send: (submission: Typing<Name> & { values: Texts<Name> }) => Promise<unknown>;
  onSent?: () => void;
}

interface FormState<Name extends string> {
  values: Texts<Name>;
  changed: boolean;
  busy: boolean;
  error: Error | null;
  failure: string | undefined;
  onSubmit: () => void;
  /** The props of a `Field`. */
  field: (name: Name) => {
    value: string;
    error: string | undefined;
    onChange: (value: string) => void;
  };
}

const UNTOUCHED = { changes: {}, typedOver: {} };

/** The state of a form: what is stored, beneath the fields that were changed. Give it to `Form`. */
export function useForm<Name extends string>(options: FormOptions<Name>): FormState<Name> {
  const { stored, check, send, onSent } = options;
  const [{ changes, typedOver }, setTyping] = useState<Typing<Name>>(UNTOUCHED);
  const [tried, setTried] = useState(false);
  const action = useAction(send, { inForm: true });
  const values = { ...stored, ...changes };
  const errors = check(values);

  function onSubmit(): void {
    const faulty = Object.values(errors).some(Boolean);
    setTried(faulty);
    if (faulty) return;
    action.mutate(
      { changes, typedOver, values },
      {
        onSuccess() {
          setTyping(UNTOUCHED);
          onSent?.();
        },
        onError(error) {
          // The editor is now shown the other's version, so saving again replaces it knowingly.
          if (hasErrorCode(error, 'edit_conflict')) setTyping({ changes, typedOver: {} });
        },
      },
    );
  }

  function change(name: Name, value: string): void {
    const next = {
      changes: { ...changes, [name]: value },
      typedOver: { ...typedOver, [name]: typedOver[name] ?? stored[name] },
    };
    if (value === stored[name]) {
      delete next.changes[name];
      delete next.typedOver[name];
    }
    setTyping(next);
  }

  return {
    values,
    onSubmit,
    changed: Object.keys(changes).length > 0,
    busy: action.isPending,
    error: action.error,
    failure: action.error ? failureMessage(action.error) : undefined,
    field: (name) => ({
      value: values[name],
      error: tried || values[name].trim() !== '' ? errors[name] : undefined,
      onChange: (value) => change(name, value),
    }),
  };
}
