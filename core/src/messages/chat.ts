import type { ErrorCatalog, NotificationCatalog } from './format';

export const chatErrors = {
  group_closed: { en: 'HR has closed this group', fr: 'Les RH ont fermé ce groupe' },
  group_full: {
    en: 'A group can have {{memberCount}} members at most',
    fr: 'Un groupe ne peut pas dépasser {{memberCount}} membres',
  },
  group_peer_deactivated: {
    en: 'This colleague has left the company',
    fr: 'Cette personne a quitté l’entreprise',
  },
  group_peer_is_self: { en: 'Choose a colleague to write to', fr: 'Choisissez un collègue à qui écrire' },
  message_media_required: {
    en: 'A photo or a voice note needs its file',
    fr: 'Une photo ou un message vocal doit avoir un fichier',
  },
} satisfies ErrorCatalog;

export const chatNotifications = {
  group_member_added: {
    en: '{{name}} added you to “{{groupName}}”',
    fr: '{{name}} vous a ajouté au groupe « {{groupName}} »',
  },
  message_received: { en: '{{name}} sent you a message', fr: '{{name}} vous a envoyé un message' },
  message_reported: {
    en: 'A message was reported and needs your review',
    fr: 'Un message a été signalé et attend votre décision',
    needsAction: true,
  },
} satisfies NotificationCatalog;
