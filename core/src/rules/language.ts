export const languages = ['en', 'fr'] as const;
export type Language = (typeof languages)[number];

export const localeByLanguage: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

/** Returns the supported language that equals `code`, or English. */
export function resolveLanguage(code: string | null | undefined): Language {
  return languages.find((language) => language === code) ?? 'en';
}
