import type { LineFlag } from '@parvis/core/rules/expenses';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Actions } from '../../../components/ActionBar';
import { warningByLineFlag } from '../../../config/expenses';
import { useToast } from '../../../context/ToastContext';
import { submitForm } from '../../../lib/forms';
import type { LocalFile } from '../../../lib/localFile';
import { RequestError } from '../../../lib/requestError';
import { useSession } from '../../../lib/session';
import { isUnsent, type LinePayload, type LocalLine, useLineCommands } from '../../../services/expenseLines';
import { useReceiptCommands } from '../../../services/receiptFiling';

type Options = {
  id: string;
  line: LocalLine | undefined;
  /** What a new line is made from, if anything. */
  origin?: 'transaction' | 'receipt';
  content: Omit<LinePayload, 'isNew' | 'isEdited'>;
  file?: LocalFile | null;
  /** Throws to refuse the submission. */
  assertSubmittable?: () => void;
};

/** Returns the Delete, Save and Submit actions of a line's form. */
export function useLineActions<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { id, line, origin, content, file = null, assertSubmittable }: Options,
): Actions {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const showToast = useToast();
  const { outbox } = useSession();
  const { saveLine, deleteLine, fetchSentLine, submitLine } = useLineCommands();
  const { deleteReceipt } = useReceiptCommands();
  const [warnedFlags, setWarnedFlags] = useState<LineFlag[]>([]);
  // The server may create the line of an unfiled receipt while its form is open.
  const mayExist = useRef(line !== undefined || origin === 'receipt');
  const queuedFileId = useRef(outbox.findEntry(id)?.file?.id);
  const { reportId } = content.fields;
  const isNew = !line || (isUnsent(line) && line.entry?.payload.isNew === true);

  function isInOutbox(): boolean {
    return (outbox.findEntry(id)?.state ?? 'sent') !== 'sent';
  }

  async function enqueueLine(): Promise<void> {
    // The outbox deletes the device's copy of a file once it has sent it.
    const isFileSent = file?.id === queuedFileId.current && !isInOutbox();
    await saveLine(id, { ...content, isNew, isEdited: mayExist.current }, isFileSent ? null : file);
    mayExist.current = true;
  }

  async function handleSave(): Promise<void> {
    await enqueueLine();
    showToast(t('Expense saved'));
    if (line || origin || reportId) navigation.goBack();
    else navigation.popTo('Main', { screen: 'Expenses', params: { stage: 'drafts' } });
  }

  async function handleSubmit(): Promise<void> {
    assertSubmittable?.();
    await enqueueLine();
    const { flags } = await fetchSentLine(id);
    const newWarnings = flags
      .filter((flag) => !line?.flags.includes(flag) && !warnedFlags.includes(flag))
      .flatMap((flag) => warningByLineFlag[flag] ?? []);
    if (newWarnings.length > 0) {
      setWarnedFlags(flags);
      throw new RequestError('rejected', newWarnings.map((warning) => t(warning)).join('\n'));
    }
    navigation.replace('ExpenseReport', { id: await submitLine(id) });
  }

  return [
    (line !== undefined || origin === 'receipt') && {
      label: t('Delete'),
      variant: 'danger',
      worksOffline: isNew && isInOutbox(),
      confirmation: { title: t('Delete this expense?'), message: t('This cannot be undone.') },
      run: () => (line ? deleteLine(line) : deleteReceipt(id)).then(() => navigation.goBack()),
    },
    {
      label: t('Save'),
      variant: reportId ? 'primary' : 'secondary',
      worksOffline: true,
      run: () => submitForm(form, handleSave),
    },
    !reportId && {
      label: warnedFlags.length > 0 ? t('Submit anyway') : t('Submit'),
      run: () => submitForm(form, handleSubmit),
    },
  ];
}
