import type { Language } from '@parvis/core/rules/language';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { storageKeys } from '../config/storageKeys';
import { getLanguage, i18n } from '../i18n';
import { useRequiredContext } from '../lib/requiredContext';
import { readJson, writeJson } from '../lib/storage';
import { applySystemAppearance } from '../lib/systemAppearance';
import { type ColorScheme, type Palette, palettes } from '../theme';

type Preferences = { language: Language; theme: ColorScheme | 'system' };

type PreferencesValue = Preferences & {
  colorScheme: ColorScheme;
  updatePreferences: (changes: Partial<Preferences>) => void;
};

const PreferencesContext = createContext<PreferencesValue | null>(null);

type Props = { children: ReactNode };

/** Language and theme belong to the device, so they survive a sign-out. */
export function PreferencesProvider({ children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  function applyPreferences(nextPreferences: Preferences): void {
    void i18n.changeLanguage(nextPreferences.language);
    applySystemAppearance(nextPreferences);
    setPreferences(nextPreferences);
  }

  useEffect(() => {
    void readJson<Preferences>(storageKeys.preferences).then((stored) =>
      applyPreferences(stored ?? { language: getLanguage(), theme: 'system' }),
    );
  }, []);

  const value = useMemo<PreferencesValue | null>(
    () =>
      preferences && {
        ...preferences,
        colorScheme: preferences.theme === 'system' ? systemScheme : preferences.theme,
        updatePreferences(changes) {
          applyPreferences({ ...preferences, ...changes });
          void writeJson(storageKeys.preferences, { ...preferences, ...changes });
        },
      },
    [preferences, systemScheme],
  );

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext);
}

export function useColors(): Palette {
  return palettes[usePreferences().colorScheme];
}

/** Builds a style sheet once for each palette, and returns a hook that selects the active one. */
export function createStyleHook<Styles>(createStyles: (colors: Palette) => Styles): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  function getStyles(scheme: ColorScheme): Styles {
    return (stylesByScheme[scheme] ??= createStyles(palettes[scheme]));
  }
  return function useStyles() {
    return getStyles(usePreferences().colorScheme);
  };
}
