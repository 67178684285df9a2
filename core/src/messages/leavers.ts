import type { NotificationCatalog } from './format';

export const leaverNotifications = {
  leaver_pool_closed: {
    needsAction: true,
    en: '“{{title}}” is closed because its organiser has left the company. Ask HR about your contribution',
    fr: '« {{title}} » est clôturée, car la personne qui l’organisait a quitté l’entreprise. Contactez les RH au sujet de votre participation',
  },
} satisfies NotificationCatalog;
