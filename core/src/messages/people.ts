import type { ErrorCatalog } from './format';

export const peopleErrors = {
  email_outside_domain: {
    en: 'The address must end in @{{domain}}',
    fr: 'L’adresse doit se terminer par @{{domain}}',
  },
  email_taken: { en: 'Someone already has this address', fr: 'Cette adresse est déjà utilisée' },
  phone_invalid: {
    en: 'Enter a phone number such as +33 6 12 34 56 78',
    fr: 'Saisissez un numéro tel que +33 6 12 34 56 78',
  },
  manager_inactive: { en: 'This manager has left the company', fr: 'Ce manager a quitté l’entreprise' },
  manager_cycle: {
    en: 'Managers would form a loop: {{names}}',
    fr: 'Les managers formeraient une boucle : {{names}}',
  },
  manager_has_reports: {
    en: 'This person still manages people. Give them another manager first',
    fr: 'Cette personne encadre encore une équipe. Attribuez-lui d’abord un autre manager',
  },
  last_hr_manager: {
    en: 'The company needs at least one HR manager',
    fr: 'L’entreprise doit garder au moins un responsable RH',
  },
  domain_taken: {
    en: 'A company is already registered for {{domain}}',
    fr: 'Une entreprise est déjà enregistrée pour {{domain}}',
  },
} satisfies ErrorCatalog;
