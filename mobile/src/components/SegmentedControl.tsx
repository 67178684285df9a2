import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createStyleHook } from '../context/PreferencesContext';
import { useOptimisticSelection } from '../lib/rendering';
import { radius, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = { options: Option<Value>[]; value: Value; onChange: (value: Value) => void };

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const [selectedValue, selectValue] = useOptimisticSelection(value, onChange);
  return (
    <View style={styles.track}>
      <ScrollView
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectValue(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                <Text variant="strong" color={isSelected ? 'primaryText' : 'secondaryText'} centered>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    track: { borderRadius: radius.md, backgroundColor: colors.track },
    segments: { flexGrow: 1 },
    target: { flexGrow: 1, padding: space.xs, outlineOffset: -2 },
    segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xs, borderRadius: radius.sm },
    selectedSegment: { backgroundColor: colors.surface },
  }),
);
