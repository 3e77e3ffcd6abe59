import { textProblem, type TextRule } from '@tidy/domain';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { characterCount, textError } from '@/formats/input-errors';
import type { FormState } from '@/ui/forms/form';
import type { TextFieldProps } from '@/ui/forms/text-field';
import { isRunning, useRequest, type Request } from '../request';
import { parseStored, type StoredJson } from '../storage/stored-json';
import type { StoredDraft } from './form-drafts';
import { useFormDraft } from './use-form-draft';

type Errors<Values> = { [Name in keyof Values]?: string };

/** The names of the fields that hold text. */
export type TextName<Values> = {
  [Name in keyof Values]: string extends Values[Name] ? Name : never;
}[keyof Values];

export interface Submission<Values> {
  /** Only the fields that the user changed. Send these wherever something exists already. */
  readonly changes: Partial<Values>;
  readonly values: Values;
  /** What each field held when the user began to change it. `stored` may have moved on since. */
  readonly typedOver: Values;
  /**
   * Stores the ids that this try used for as long as the draft lasts, so that Retry makes no
   * duplicate.
   */
  readonly attempt: <Attempt>() => StoredJson<Attempt>;
}

export interface FormOptions<Values> {
  /** The saved values, as of this render. Fields that the user has not changed follow them. */
  stored: Values;
  /** The changes are kept on the device under this name. Without one, they go with the form. */
  draft?: string;
  /**
   * Set it when `stored` holds only suggestions, which may differ next time. The draft then keeps
   * every field.
   */
  keepsSuggestions?: boolean;
  rules?: { [Name in keyof Values]?: TextRule };
  /** Any other reason why the values cannot be sent, by the field that should show it. */
  check?: (values: Values) => Errors<Values>;
  /** False while something is missing that needs no error, as its button is disabled instead. */
  ready?: (values: Values) => boolean;
  /** Rejects to keep the draft. */
  send: (submission: Submission<Values>) => Promise<unknown>;
  /** For where sending is only a first step, such as a preview: the draft stays until `discard`. */
  keepsDraft?: boolean;
  /** Called only while the form is still open, so it may close it or navigate. */
  onSent?: () => void;
  explain?: (error: unknown) => string;
}

export type TextBinding = Pick<TextFieldProps, 'ref' | 'error' | 'count' | 'onChangeText'> & {
  value: string;
};

export interface Form<Values> extends FormState, Omit<Request, 'run'>, Submission<Values> {
  /** Whether the values could be sent as they are. */
  readonly valid: boolean;
  /** Does nothing while the form is sending. A function gets the values as they are by then. */
  readonly change: (changes: Partial<Values> | ((values: Values) => Partial<Values>)) => void;
  /** The props of a `TextField`. */
  readonly text: (name: TextName<Values>) => TextBinding;
  /** The props of a date, a choice or any other control. */
  readonly field: <Name extends keyof Values>(
    name: Name,
  ) => { value: Values[Name]; error?: string; onChange: (value: Values[Name]) => void };
  readonly focus: (name: TextName<Values>) => void;
}

function changesIn<Values>(draft: Partial<Values>, stored: Values): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in draft) {
    if (JSON.stringify(draft[name]) !== JSON.stringify(stored[name])) changes[name] = draft[name];
  }
  return changes;
}

function judge<Values>(
  draft: StoredDraft<Values> | null,
  { stored, rules, check, ready }: FormOptions<Values>,
) {
  const changes = changesIn(draft?.changes ?? {}, stored);
  const typedOver: Values = { ...stored, ...draft?.typedOver };
  const values: Values = { ...stored, ...changes };
  const checked = check?.(values);
  const errors = new Map<keyof Values, string>();
  for (const name in values) {
    const rule = rules?.[name];
    const error = checked?.[name] ?? (rule && textError(rule, String(values[name])));
    if (error) errors.set(name, error);
  }
  return {
    changes,
    values,
    typedOver,
    errors,
    valid: errors.size === 0 && (ready?.(values) ?? true),
  };
}

/** Gives the next draft, or null once nothing differs from what is stored. */
function withChanges<Values>(text: string | null, more: object, options: FormOptions<Values>) {
  const { stored, keepsSuggestions } = options;
  const draft = parseStored<StoredDraft<Values>>(text);
  const changes = changesIn({ ...draft?.changes, ...more }, stored);
  if (Object.keys(changes).length === 0) return null;
  const typedOver: Partial<Values> = {};
  for (const name in changes) typedOver[name] = draft?.typedOver?.[name] ?? stored[name];
  return JSON.stringify({
    changes: keepsSuggestions ? { ...stored, ...changes } : changes,
    typedOver,
  });
}

/**
 * The state of every form: what is stored, beneath the fields that the user changed. Draw it with
 * `FormSheet`, or with `FormFields` on a screen.
 */
export function useForm<Values extends object>(options: FormOptions<Values>): Form<Values> {
  const draft = useFormDraft(options.draft);
  const { run, ...request } = useRequest(options.explain, draft.id);
  const [tried, setTried] = useState(false);
  const [inputs] = useState(() => new Map<keyof Values, TextInputInstance | null>());
  // A value that is a list or an object stays the same one until the draft changes.
  const parsed = useMemo(() => parseStored<StoredDraft<Values>>(draft.text), [draft.text]);
  const { changes, values, typedOver, errors, valid } = judge(parsed, options);

  // A toast's Retry, or a photo that is being prepared, outlives the render that began it.
  const latest = useRef({ options, open: true });
  useLayoutEffect(() => {
    latest.current = { options, open: true };
    return () => void (latest.current.open = false);
  });
  const now = () => judge(parseStored<StoredDraft<Values>>(draft.read()), latest.current.options);

  function keep(more: object): void {
    if (!isRunning(draft.id)) draft.write(withChanges(draft.read(), more, latest.current.options));
  }

  function submit(): void {
    const sent = draft.read();
    const { errors: found, valid: sendable, ...submission } = now();
    const [faulty] = found.keys();
    setTried(faulty !== undefined);
    if (faulty !== undefined) inputs.get(faulty)?.focus();
    if (!sendable) return;
    run(async () => {
      await latest.current.options.send({ ...submission, attempt: draft.attempt });
      // Another browser tab can go on typing while this one sends, and that text must stay in the
      // draft.
      if (draft.read() === sent && !options.keepsDraft) draft.discard();
      if (latest.current.open) latest.current.options.onSent?.();
    });
  }

  return {
    ...request,
    changes,
    values,
    typedOver,
    submit,
    attempt: draft.attempt,
    changed: Object.keys(changes).length > 0,
    valid,
    change: (more) => keep(typeof more === 'function' ? more(now().values) : more),
    focus: (name) => inputs.get(name)?.focus(),
    discard() {
      setTried(false);
      request.reset();
      return draft.discard();
    },
    field: (name) => ({
      value: values[name],
      error: tried ? errors.get(name) : undefined,
      onChange: (value) => keep({ [name]: value }),
    }),
    text(name) {
      const [value, rule] = [String(values[name]), options.rules?.[name]];
      // An error that more typing would fix is shown only once the user has tried to submit.
      const unfinished = value.trim() === '' || (rule && textProblem(rule, value) === 'too_short');
      return {
        value,
        error: tried || !unfinished ? errors.get(name) : undefined,
        count: rule && characterCount(rule, value),
        onChangeText: (typed) => keep({ [name]: typed }),
        ref: (input) => void inputs.set(name, input),
      };
    },
  };
}
