import type { Language } from '../rules/language';
import { advanceNotifications } from './advances';
import { benefitNotifications } from './benefits';
import { cardNotifications } from './cards';
import { chatNotifications } from './chat';
import { dealNotifications } from './deals';
import { eventNotifications } from './events';
import { expenseNotifications } from './expenses';
import { formatMessage, type MessageParams, type Translations } from './format';
import { leaverNotifications } from './leavers';
import { newsNotifications } from './news';
import { payoutNotifications } from './payouts';
import { poolNotifications } from './pools';
import { rideNotifications } from './rides';
import { surveyNotifications } from './surveys';

const notificationCatalog = {
  ...expenseNotifications,
  ...newsNotifications,
  ...surveyNotifications,
  ...eventNotifications,
  ...chatNotifications,
  ...dealNotifications,
  ...poolNotifications,
  ...rideNotifications,
  ...cardNotifications,
  ...benefitNotifications,
  ...advanceNotifications,
  ...payoutNotifications,
  ...leaverNotifications,
};

export type NotificationKind = keyof typeof notificationCatalog;

export function formatNotification(
  kind: NotificationKind,
  language: Language,
  params: MessageParams,
): string {
  return formatMessage(notificationCatalog[kind], language, params);
}

export function needsAction(kind: NotificationKind): boolean {
  return 'needsAction' in notificationCatalog[kind];
}

export const notificationMail = {
  digestSubject: {
    en: '{{count}} things need your attention in Parvis',
    fr: '{{count}} éléments attendent votre action dans Parvis',
  },
  footer: {
    en: 'You can turn these e-mails off in your Parvis profile.',
    fr: 'Vous pouvez désactiver ces e-mails dans votre profil Parvis.',
  },
} satisfies Record<string, Translations>;
