import type { ErrorCatalog, Translations } from './format';

export const authErrors = {
  company_not_registered: {
    status: 404,
    en: 'Your company is not registered',
    fr: 'Votre entreprise n’est pas enregistrée',
  },
  code_invalid: {
    status: 401,
    en: 'This code is wrong or has expired',
    fr: 'Ce code est incorrect ou a expiré',
  },
} satisfies ErrorCatalog;

export const signInMail = {
  subject: { en: 'Your Parvis sign-in code', fr: 'Votre code de connexion Parvis' },
  text: {
    en: '{{code}} is your Parvis sign-in code. It works once, for {{minutes}} minutes. Never share it.',
    fr: '{{code}} est votre code de connexion Parvis. Il est valable une fois, pendant {{minutes}} minutes. Ne le communiquez jamais.',
  },
} satisfies Record<string, Translations>;
