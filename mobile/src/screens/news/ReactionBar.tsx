import type { Post } from '@parvis/core/api/news';
import { type ReactionKind, reactionKinds } from '@parvis/core/rules/news';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { displayByReaction } from '../../config/news';
import { createStyleHook } from '../../context/PreferencesContext';
import { useIsOnline } from '../../lib/connectivity';
import { useFormatters } from '../../lib/formatters';
import { useTaskRunner } from '../../lib/taskRunner';
import { useFeedbackCommands } from '../../services/news';
import { radius, space } from '../../theme';

type ButtonProps = {
  kind: ReactionKind;
  count: number;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
};

function ReactionButton({ kind, count, selected, disabled, onPress }: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { label, icon } = displayByReaction[kind];
  const color = selected ? 'primaryText' : 'secondaryText';
  return (
    <Touchable
      role="checkbox"
      aria-label={`${t(label)}: ${formatNumber(count)}`}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, selected && styles.selectedButton]}
    >
      <Row gap="xs">
        <Icon icon={icon} color={color} size={18} />
        <Text variant="strong" color={color}>
          {formatNumber(count)}
        </Text>
      </Row>
      <Text variant="caption" color={color}>
        {t(label)}
      </Text>
    </Touchable>
  );
}

type Props = { post: Post };

export function ReactionBar({ post: { id, reactionCounts, myReaction, actions } }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { setReaction } = useFeedbackCommands(id);
  const { runTask, runningTaskName, error } = useTaskRunner();
  const canReact = isOnline && runningTaskName === null && actions.includes('react');
  return (
    <Column gap="sm">
      <Row align="stretch">
        {reactionKinds.map((kind) => (
          <ReactionButton
            key={kind}
            kind={kind}
            count={reactionCounts[kind]}
            selected={kind === myReaction}
            disabled={!canReact}
            onPress={() => runTask(kind, () => setReaction(kind === myReaction ? null : kind))}
          />
        ))}
      </Row>
      {error && <Notice tone="danger" message={error.message} />}
    </Column>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    button: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      padding: space.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
    },
    selectedButton: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
  }),
);
