import { useLingui } from '@lingui/react/macro';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { Button } from '../button';
import { Icon } from '../icon';
import { Failure } from '../notice';
import { Sheet } from '../overlays/sheet';
import { Text } from '../text';
import { radius, space, themedStyles } from '../theme';
import { Locked } from './locked';

/** The part of `useForm` that does not depend on a form's fields. */
export interface FormState {
  readonly busy: boolean;
  readonly failure: string | undefined;
  /** Whether any field differs from what is stored. */
  readonly changed: boolean;
  readonly submit: () => void;
  /** Goes back to what is stored, and gives the way to undo that. */
  readonly discard: () => () => void;
}

interface FormProps {
  form: FormState;
  children: ReactNode;
}

/** Goes around a form's fields: locks them while it is sent, and says when it opened on a draft. */
export function FormFields({ form, children }: FormProps): ReactElement {
  return (
    <Locked value={form.busy}>
      <DraftNotice form={form} />
      {children}
    </Locked>
  );
}

function DraftNotice({ form }: Pick<FormProps, 'form'>) {
  const { t } = useLingui();
  const styles = useStyles();
  // Undo is offered here, since a toast would lie beneath a sheet.
  const [notice, setNotice] = useState<{ undo?: () => void } | null>(form.changed ? {} : null);
  if (!notice) return null;
  const { undo } = notice;
  const outdated = undo ? form.changed : !form.changed;
  if (outdated) setNotice(null);

  function toggle(): void {
    undo?.();
    setNotice(undo ? {} : { undo: form.discard() });
  }

  return (
    <View style={styles.notice}>
      <Icon name={undo ? 'trash' : 'pencil'} color="soft" size="small" />
      <Text variant="small" color="soft" aria-live="polite" style={styles.words}>
        {undo ? t`Draft discarded` : t`Draft from earlier`}
      </Text>
      <Button variant="quiet" label={undo ? t`Undo` : t`Discard`} onPress={toggle} />
    </View>
  );
}

interface FormSheetProps extends FormProps, ComponentProps<typeof Sheet> {
  submitLabel: string;
}

/** A sheet that is one form, with its failure and its button. */
export function FormSheet({ form, submitLabel, children, ...sheet }: FormSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <FormFields form={form}>{children}</FormFields>
      <Failure reason={form.failure} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}

/** The props with which Enter in a one-line field sends its form, and leaves the keyboard open. */
export function submitsOnEnter({ submit }: FormState): TextInputProps {
  return { enterKeyHint: 'done', submitBehavior: 'submit', onSubmitEditing: submit };
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  words: { flex: 1 },
}));
