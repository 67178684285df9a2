import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { ActionBar, type ActionBarHandle } from '../components/ActionBar';
import type { ButtonVariant } from '../components/Button';
import { DiscardChangesDialog } from '../components/ConfirmDialog';
import { Dialog } from '../components/Dialog';
import { SubmitContext, submitForm } from '../lib/forms';
import { runAfterModalDismissal } from '../lib/modalDismissal';

type Props<Values extends FieldValues> = {
  title: string;
  form: UseFormReturn<Values>;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  /** The modal closes once this resolves. */
  onSubmit: (values: Values) => unknown;
  onClose: () => void;
  children: ReactNode;
};

export function FormModal<Values extends FieldValues>({
  title,
  form,
  submitLabel,
  submitVariant,
  onSubmit,
  onClose,
  children,
}: Props<Values>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const actionBar = useRef<ActionBarHandle>(null);
  const submitAction = { label: submitLabel, variant: submitVariant, run: handleSubmit };

  async function handleSubmit(): Promise<void> {
    await submitForm(form, onSubmit);
    onClose();
  }

  function handleDiscard(): void {
    setIsConfirmingClose(false);
    runAfterModalDismissal(onClose);
  }

  return (
    <Dialog
      title={title}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
      footer={<ActionBar ref={actionBar} actions={[submitAction]} />}
    >
      <SubmitContext value={() => actionBar.current?.pressAction(submitAction)}>{children}</SubmitContext>
      {isConfirmingClose && (
        <DiscardChangesDialog onConfirm={handleDiscard} onCancel={() => setIsConfirmingClose(false)} />
      )}
    </Dialog>
  );
}
