import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconType } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../context/PreferencesContext';
import type { TranslationKey } from '../i18n';
import { useIsWide } from '../lib/layout';
import { useOptimisticSelection } from '../lib/rendering';
import { space } from '../theme';

type Props = {
  tabs: Record<string, { title: TranslationKey; icon: IconType }>;
  activeIndex: number;
  onSelect: (name: string) => void;
};

export function TopTabBar({ tabs, activeIndex, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const [activeName, selectName] = useOptimisticSelection(Object.keys(tabs)[activeIndex] ?? '', onSelect);
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {Object.entries(tabs).map(([name, { title, icon }]) => {
          const isActive = name === activeName;
          const color = isActive ? 'primaryText' : 'mutedText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => selectName(name)}
              style={[styles.tab, isWide && styles.wideTab]}
            >
              <Icon icon={icon} color={color} size={18} />
              <Text variant={isWide ? 'strong' : 'captionStrong'} color={color}>
                {t(title)}
              </Text>
              {isActive && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    tabs: { flexGrow: 1, justifyContent: 'center' },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minHeight: 52,
      padding: space.sm,
      outlineOffset: -2,
    },
    wideTab: { flexGrow: 0, flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xxl },
    indicator: {
      position: 'absolute',
      start: 0,
      end: 0,
      bottom: 0,
      height: 3,
      backgroundColor: colors.primary,
    },
  }),
);
