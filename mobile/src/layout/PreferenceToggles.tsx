import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { nameByLanguage } from '../config/languages';
import { usePreferences } from '../context/PreferencesContext';

export function PreferenceToggles(): ReactNode {
  const { t } = useTranslation();
  const { language, colorScheme, updatePreferences } = usePreferences();
  const otherLanguage = language === 'en' ? 'fr' : 'en';
  const isDark = colorScheme === 'dark';
  return (
    <>
      <IconButton
        icon={Globe}
        label={nameByLanguage[otherLanguage]}
        onPress={() => updatePreferences({ language: otherLanguage })}
      >
        <Text variant="captionStrong" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {otherLanguage.toUpperCase()}
        </Text>
      </IconButton>
      <IconButton
        icon={isDark ? Sun : Moon}
        label={isDark ? t('Use the light theme') : t('Use the dark theme')}
        onPress={() => updatePreferences({ theme: isDark ? 'light' : 'dark' })}
      />
    </>
  );
}
