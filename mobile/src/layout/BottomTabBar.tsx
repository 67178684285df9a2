import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../context/PreferencesContext';
import { useOptimisticSelection } from '../lib/rendering';
import { sizes } from '../theme';
import { ActiveMenuNameContext, useMenu } from './menu';

export function BottomTabBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { entries, openEntry } = useMenu();
  const [activeName, selectName] = useOptimisticSelection(use(ActiveMenuNameContext), openEntry);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {entries
        .filter((entry) => entry.inTabBar)
        .map(({ name, title, icon }) => {
          const color = name === activeName ? 'primaryText' : 'mutedText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === activeName}
              onPress={() => selectName(name)}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} size={22} />
              <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(title)}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minHeight: sizes.header,
      outlineOffset: -2,
    },
  }),
);
