import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, ActionBar, type Actions } from './ActionBar';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';

type Props = { title: string; actions: Actions };

export function RowMenu({ title, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  async function runAndClose(action: Action): Promise<void> {
    const result = action.run();
    // An action that opens a modal closes the menu in the same render, since iOS presents one at a time.
    if (result instanceof Promise) await result;
    setIsOpen(false);
  }

  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('Actions for {{name}}', { name: title })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <ActionBar
            stacked
            actions={actions.map(
              (action) => action && { variant: 'secondary', ...action, run: () => runAndClose(action) },
            )}
          />
        </Dialog>
      )}
    </>
  );
}
