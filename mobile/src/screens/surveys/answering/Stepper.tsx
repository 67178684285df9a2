import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Flex';
import { Text } from '../../../components/Text';
import { createStyleHook } from '../../../context/PreferencesContext';
import { radius } from '../../../theme';

/** `completedSteps` has one entry for each step. */
type Props = { currentIndex: number; completedSteps: boolean[] };

export function Stepper({ currentIndex, completedSteps }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row justify="space-between" wrap>
      <Text variant="eyebrow" color="primaryText" aria-live="polite">
        {t('Question {{number}} of {{total}}', { number: currentIndex + 1, total: completedSteps.length })}
      </Text>
      <Row aria-hidden gap="xs" wrap style={styles.dots}>
        {completedSteps.map((isCompleted, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              isCompleted && styles.completedDot,
              index === currentIndex && styles.currentDot,
            ]}
          />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    dots: { flexShrink: 1 },
    dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.border },
    completedDot: { backgroundColor: colors.primary },
    currentDot: { width: 24, backgroundColor: colors.primary },
  }),
);
