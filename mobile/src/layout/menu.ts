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
  activeName: string | undefined;
  openEntry: (name: string) => void;
  openSidebar: () => void;
};

export const MenuContext = createContext<Menu | null>(null);

export function useMenu(): Menu {
  return useRequiredContext(MenuContext);
}
