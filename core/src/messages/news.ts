import type { ErrorCatalog, NotificationCatalog } from './format';

export const newsErrors = {
  post_already_published: { en: 'This post is already published', fr: 'Cet article est déjà publié' },
  post_not_published: { en: 'This post is not published', fr: 'Cet article n’est pas publié' },
  post_not_draft: { en: 'Only a draft can be deleted', fr: 'Seul un brouillon peut être supprimé' },
  post_takes_no_opinion: {
    en: 'Only products and publications can be rated',
    fr: 'Seuls les produits et les publications peuvent être notés',
  },
  post_rating_required: { en: 'Choose a rating from 1 to 5', fr: 'Choisissez une note de 1 à 5' },
} satisfies ErrorCatalog;

export const newsNotifications = {
  post_published: { en: 'New post: {{title}}', fr: 'Nouvel article : {{title}}' },
} satisfies NotificationCatalog;
