import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../components/Flex';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../context/PreferencesContext';
import { useProfile } from '../context/ProfileContext';
import { useDeferredMount, useOptimisticSelection } from '../lib/rendering';
import { radius, sizes, space } from '../theme';
import { ActiveMenuNameContext, type MenuEntry, useMenu } from './menu';

type LinkProps = { entry: MenuEntry; isActive: boolean; onSelect: (name: string) => void };

const SidebarLink = memo(function SidebarLink({ entry, isActive, onSelect }: LinkProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isActive ? 'primaryText' : 'secondaryText';
  const activeStyle = entry.inHrGroup ? styles.activeChildLink : styles.activeLink;
  return (
    <Touchable
      role="link"
      aria-current={isActive ? 'page' : undefined}
      onPress={() => onSelect(entry.name)}
      style={[styles.link, isActive && activeStyle]}
    >
      {isActive && <View style={styles.activeBar} />}
      <Icon icon={entry.icon} color={color} size={entry.inHrGroup ? 18 : 22} />
      <Text variant={isActive ? 'strong' : 'label'} color={color} grow>
        {t(entry.title)}
      </Text>
    </Touchable>
  );
});

/** The HR group follows Home, so that HR reaches its daily pages without scrolling. */
function SidebarLinks(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entries, openEntry } = useMenu();
  const [activeName, selectName] = useOptimisticSelection(use(ActiveMenuNameContext), openEntry);
  const [isHrGroupOpen, setIsHrGroupOpen] = useState(true);

  function renderLink(entry: MenuEntry): ReactNode {
    return (
      <SidebarLink
        key={entry.name}
        entry={entry}
        isActive={entry.name === activeName}
        onSelect={selectName}
      />
    );
  }

  const hrLinks = entries.filter((entry) => entry.inHrGroup).map(renderLink);
  const [homeLink, ...otherLinks] = entries.filter((entry) => !entry.inHrGroup).map(renderLink);

  return (
    <ScrollView contentContainerStyle={styles.links}>
      {homeLink}
      {hrLinks.length > 0 && (
        <>
          <Touchable
            aria-expanded={isHrGroupOpen}
            onPress={() => setIsHrGroupOpen(!isHrGroupOpen)}
            style={styles.link}
          >
            <Icon icon={ShieldCheck} size={22} />
            <Text variant="label" color="secondaryText" grow>
              {t('Human resources')}
            </Text>
            <Icon icon={isHrGroupOpen ? ChevronUp : ChevronDown} size={18} />
          </Touchable>
          {isHrGroupOpen && <View style={styles.group}>{hrLinks}</View>}
        </>
      )}
      {otherLinks}
    </ScrollView>
  );
}

type Props = { onClose?: () => void };

export function Sidebar({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { company } = useProfile();
  const hasLinks = useDeferredMount();
  return (
    <View
      role="navigation"
      aria-label={t('Menu')}
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Row style={styles.brand}>
        <Logo size={36} />
        <Column gap="none" grow>
          <Text variant="title">Parvis</Text>
          <Text variant="caption" color="mutedText" numberOfLines={1}>
            {company.name}
          </Text>
        </Column>
        {onClose && <IconButton icon={X} label={t('Close')} onPress={onClose} />}
      </Row>
      {hasLinks && <SidebarLinks />}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    sidebar: {
      width: sizes.sidebar,
      borderEndWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    brand: {
      minHeight: sizes.header + 1,
      paddingStart: space.lg,
      paddingEnd: space.xs,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    links: { padding: 12 },
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: sizes.touchTarget,
      paddingHorizontal: space.md,
      borderRadius: radius.md,
    },
    activeLink: { backgroundColor: colors.primaryFill },
    activeChildLink: { backgroundColor: colors.surface },
    activeBar: {
      position: 'absolute',
      start: 0,
      width: 3,
      height: 24,
      borderRadius: radius.xs,
      backgroundColor: colors.primary,
    },
    group: {
      marginStart: space.md,
      padding: space.xs,
      borderRadius: radius.md,
      backgroundColor: colors.primaryFill,
    },
  }),
);
