import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { nameByLanguage } from '../config/languages';
import { usePreferences } from '../context/PreferencesContext';
import { useOptimisticSelection } from '../lib/rendering';

export function PreferenceToggles(): ReactNode {
  const { t } = useTranslation();
  const { updatePreferences, ...preferences } = usePreferences();
  const [language, selectLanguage] = useOptimisticSelection(preferences.language, (value) =>
    updatePreferences({ language: value }),
  );
  const [colorScheme, selectColorScheme] = useOptimisticSelection(preferences.colorScheme, (theme) =>
    updatePreferences({ theme }),
  );
  const otherLanguage = language === 'en' ? 'fr' : 'en';
  const isDark = colorScheme === 'dark';
  return (
    <>
      <IconButton
        icon={Globe}
        label={nameByLanguage[otherLanguage]}
        onPress={() => selectLanguage(otherLanguage)}
      >
        <Text variant="captionStrong" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {otherLanguage.toUpperCase()}
        </Text>
      </IconButton>
      <IconButton
        icon={isDark ? Sun : Moon}
        label={isDark ? t('Use the light theme') : t('Use the dark theme')}
        onPress={() => selectColorScheme(isDark ? 'light' : 'dark')}
      />
    </>
  );
}
