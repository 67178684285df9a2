import type { ErrorCatalog, Translations } from './format';

export const privacyErrors = {
  privacy_person_active: {
    en: 'Only someone who has left can be erased',
    fr: 'Seules les données d’une personne partie peuvent être effacées',
  },
  privacy_person_erased: {
    en: 'This person’s data has been erased',
    fr: 'Les données de cette personne ont été effacées',
  },
  privacy_money_owed: {
    en: 'Settle this person’s expense reports, loans and advances before erasing their data',
    fr: 'Soldez les notes de frais, prêts et acomptes de cette personne avant d’effacer ses données',
  },
} satisfies ErrorCatalog;

export const erasedName: Translations = { en: 'Former employee', fr: 'Ancien salarié' };
