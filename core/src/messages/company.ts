import type { ErrorCatalog } from './format';

export const companyErrors = {
  unit_name_taken: { en: 'Another unit already has this name', fr: 'Une autre unité porte déjà ce nom' },
  unit_cycle: {
    en: 'A unit cannot be moved under itself or one of its own units',
    fr: 'Une unité ne peut pas être rattachée à elle-même ni à l’une de ses sous-unités',
  },
  unit_head_inactive: { en: 'This person has left the company', fr: 'Cette personne a quitté l’entreprise' },
} satisfies ErrorCatalog;
