import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../lib/connectivity';
import { runAfterModalDismissal } from '../lib/modalDismissal';
import { useTaskRunner } from '../lib/taskRunner';
import { sizes, space } from '../theme';
import { Button, type ButtonVariant } from './Button';
import { type Confirmation, ConfirmDialog } from './ConfirmDialog';
import { Column, Row } from './Flex';
import type { IconType } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

export type Action = {
  label: string;
  /** A returned promise keeps the button busy, and its rejection is shown above the buttons. */
  run: () => unknown;
  icon?: IconType;
  variant?: ButtonVariant;
  confirmation?: Confirmation;
  disabled?: boolean;
  /** Actions are disabled while offline unless this is set. */
  worksOffline?: boolean;
};

/** `false` entries are skipped, so a list can read `[canEdit && { … }]`. */
export type Actions = (Action | false)[];

export type ActionBarHandle = { pressAction: (action: Action) => void };

/** `compact` fits three buttons inside a card on a phone; `stacked` gives each its own row; `alignEnd` does not stretch them. */
type Props = {
  actions: Actions;
  compact?: boolean;
  stacked?: boolean;
  alignEnd?: boolean;
  ref?: Ref<ActionBarHandle>;
};

export function ActionBar({ actions, compact, stacked, alignEnd, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { runTask, runningTaskName, error } = useTaskRunner();
  const [actionToConfirm, setActionToConfirm] = useState<Action | null>(null);
  const visibleActions = actions.filter((action) => action !== false);

  function runAction(action: Action): void {
    runTask(action.label, action.run);
  }

  function handleConfirm(action: Action): void {
    setActionToConfirm(null);
    runAfterModalDismissal(() => runAction(action));
  }

  function isBlockedOffline(action: Action): boolean {
    return !isOnline && !action.worksOffline;
  }

  function pressAction(action: Action): void {
    if (action.confirmation) setActionToConfirm(action);
    else if (!isBlockedOffline(action)) runAction(action);
  }

  useImperativeHandle(ref, () => ({ pressAction }));

  return (
    <Column gap="sm">
      {error && <Notice tone="danger" message={error.message} />}
      {visibleActions.some(isBlockedOffline) && (
        <Text variant="caption" color="mutedText" centered>
          {t('Some actions need a connection.')}
        </Text>
      )}
      <Row justify="flex-end" wrap>
        {visibleActions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            icon={action.icon}
            variant={action.variant}
            busy={runningTaskName === action.label}
            disabled={action.disabled === true || runningTaskName !== null || isBlockedOffline(action)}
            onPress={() => pressAction(action)}
            style={[
              compact ? styles.compactButton : styles.button,
              stacked && styles.stackedButton,
              alignEnd && styles.endButton,
            ]}
          />
        ))}
      </Row>
      {actionToConfirm?.confirmation && (
        <ConfirmDialog
          {...actionToConfirm.confirmation}
          confirmLabel={actionToConfirm.label}
          variant={actionToConfirm.variant}
          onConfirm={() => handleConfirm(actionToConfirm)}
          onCancel={() => setActionToConfirm(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: sizes.control },
  endButton: { flexGrow: 0, minWidth: 140 },
  stackedButton: { width: '100%' },
  compactButton: { flexGrow: 1, gap: 6, paddingHorizontal: space.sm },
});
