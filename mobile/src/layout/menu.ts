import { createContext } from 'react';
import type { IconType } from '../components/Icon';
import type { TranslationKey } from '../i18n';
import { useRequiredContext } from '../lib/requiredContext';

export type MenuEntry = {
  name: string;
  title: TranslationKey;
  icon: IconType;
  inTabBar: boolean;
  inHrGroup: boolean;
};

type Menu = {
  /** The entries that the user's role may open, in display order. */
  entries: MenuEntry[];
  openEntry: (name: string) => void;
  openSidebar: () => void;
};

export const MenuContext = createContext<Menu | null>(null);

/** Apart from `MenuContext`, so a change of screen does not render every header again. */
export const ActiveMenuNameContext = createContext('');

export function useMenu(): Menu {
  return useRequiredContext(MenuContext);
}
