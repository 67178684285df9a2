import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Flex';
import { Text } from './Text';

export type Confirmation = { title: string; message: string; cancelLabel?: string };

type Props = Confirmation & {
  confirmLabel: string;
  variant?: ButtonVariant;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  variant,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const buttons = (
    <Row justify="flex-end" wrap>
      <Button label={cancelLabel ?? t('Cancel')} variant="secondary" onPress={onCancel} />
      <Button
        label={confirmLabel}
        variant={variant === 'danger' ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
    </Row>
  );
  return (
    <Dialog title={title} onClose={onCancel} footer={buttons}>
      <Text color="secondaryText">{message}</Text>
    </Dialog>
  );
}

export function DiscardChangesDialog(props: Pick<Props, 'onConfirm' | 'onCancel'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t('Discard your changes?')}
      message={t('What you entered has not been saved.')}
      cancelLabel={t('Keep editing')}
      confirmLabel={t('Discard')}
      variant="danger"
    />
  );
}
