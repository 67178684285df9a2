import type { ErrorCatalog } from './format';

export const insightErrors = {
  report_pdf_too_long: {
    en: 'A PDF can hold {{pageCount}} receipt pages at most. Download the receipts from their expenses',
    fr: 'Un PDF ne peut pas dépasser {{pageCount}} pages de justificatifs. Téléchargez-les depuis leurs dépenses',
  },
  report_pdf_too_large: {
    en: 'A PDF can be {{megabytes}} MB at most. Download the receipts from their expenses',
    fr: 'Un PDF ne peut pas dépasser {{megabytes}} Mo. Téléchargez les justificatifs depuis leurs dépenses',
  },
} satisfies ErrorCatalog;
