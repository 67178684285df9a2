import type { PageKind } from '@parvis/core/rules/company';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import type { TranslationKey } from '../i18n';

export const displayByPageKind: Record<PageKind, { label: TranslationKey; icon: LucideIcon }> = {
  strategy: { label: 'Strategy', icon: Compass },
  org: { label: 'Organisation', icon: BookOpen },
};
