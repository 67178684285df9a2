import type { ErrorCatalog, Translations } from './format';

export const peopleErrors = {
  email_outside_domain: {
    en: 'The address must end in @{{domain}}',
    fr: 'L’adresse doit se terminer par @{{domain}}',
  },
  email_taken: { en: 'Someone already has this address', fr: 'Cette adresse est déjà utilisée' },
  employee_number_taken: {
    en: 'Someone already has this employee number',
    fr: 'Ce matricule est déjà utilisé',
  },
  person_inactive: { en: 'This person has left the company', fr: 'Cette personne a quitté l’entreprise' },
  person_already_joined: {
    en: 'This person has already signed in',
    fr: 'Cette personne s’est déjà connectée',
  },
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
  settings_mileage_rate_invalid: {
    en: 'Enter a rate above zero with up to 3 decimals, such as 0.529',
    fr: 'Saisissez un taux supérieur à zéro avec 3 décimales au plus, par exemple 0,529',
  },
  settings_contribution_range: {
    en: 'The largest contribution cannot be below the smallest',
    fr: 'La participation maximale ne peut pas être inférieure à la minimale',
  },
} satisfies ErrorCatalog;

export const invitationMail = {
  subject: { en: '{{company}} invites you to Parvis', fr: '{{company}} vous invite sur Parvis' },
  text: {
    en: 'Hello {{name}},\n\n{{company}} uses Parvis for company news, benefits and expenses.\n\nOpen {{url}} and enter your work address, {{email}}. You will get a sign-in code by e-mail; there is no password.',
    fr: 'Bonjour {{name}},\n\n{{company}} utilise Parvis pour ses actualités, ses avantages et ses notes de frais.\n\nOuvrez {{url}} et saisissez votre adresse professionnelle, {{email}}. Vous recevrez un code de connexion par e-mail ; il n’y a pas de mot de passe.',
  },
} satisfies Record<string, Translations>;
