import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bell from 'lucide-react-native/icons/bell';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../components/Avatar';
import { CountBadge } from '../components/CountBadge';
import { Row } from '../components/Flex';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../context/PreferencesContext';
import { useProfile } from '../context/ProfileContext';
import { useIsWide } from '../lib/layout';
import { useUnreadCount } from '../services/notifications';
import { type ColorName, sizes, space } from '../theme';
import { useMenu } from './menu';
import { OfflineBanner } from './OfflineBanner';
import { PreferenceToggles } from './PreferenceToggles';
import type { IconType } from '../components/Icon';
import { useOptimisticSelection } from '../lib/rendering';

function HeaderShortcuts(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openEntry } = useMenu();
  const profile = useProfile();
  const unreadCount = useUnreadCount();
  return (
    <>
      <PreferenceToggles />
      <IconButton
        icon={Bell}
        label={t('Notifications, {{unreadCount}} unread', { unreadCount })}
        onPress={() => openEntry('Notifications')}
      >
        <CountBadge count={unreadCount} style={styles.badge} />
      </IconButton>
      <Touchable aria-label={t('My profile')} onPress={() => openEntry('Profile')} style={styles.avatar}>
        <Avatar person={profile} size={32} />
      </Touchable>
    </>
  );
}

type NavigationButtonProps = { icon: IconType; label: string; onPress: () => void };

/** Turns blue at once, since the screen that it reveals can take several frames to lay out. */
function NavigationButton({ onPress, ...props }: NavigationButtonProps): ReactNode {
  const [color, selectColor] = useOptimisticSelection<ColorName>('text', () => onPress());
  return <IconButton {...props} color={color} onPress={() => selectColor('primaryText')} />;
}

type Props = { title: string; onBack?: () => void; action?: ReactNode };

export function Header({ title, onBack, action }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { openSidebar } = useMenu();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="none" style={[styles.bar, isWide && styles.wideBar]}>
        {onBack && <NavigationButton icon={ArrowLeft} label={t('Back')} onPress={onBack} />}
        {!onBack && !isWide && <NavigationButton icon={Menu} label={t('Menu')} onPress={openSidebar} />}
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          grow
          style={styles.title}
        >
          {title}
        </Text>
        {action}
        {(isWide || !onBack) && <HeaderShortcuts />}
      </Row>
      <OfflineBanner />
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    bar: { minHeight: sizes.header, paddingHorizontal: space.xs },
    wideBar: { paddingHorizontal: space.md },
    title: { paddingStart: space.xs },
    badge: { position: 'absolute', top: 2, start: 22 },
    avatar: { alignItems: 'center', justifyContent: 'center' },
  }),
);
