import type { ImportKind } from '../rules/imports';
import type { ErrorCatalog, Translations } from './format';

export const importErrors = {
  spreadsheet_unpacked_too_large: {
    status: 413,
    en: 'A workbook can hold {{megabytes}} MB at most once unpacked',
    fr: 'Un classeur ne peut pas dépasser {{megabytes}} Mo une fois décompressé',
  },
  spreadsheet_too_many_rows: {
    en: 'A file can have {{rowCount}} rows at most',
    fr: 'Un fichier ne peut pas dépasser {{rowCount}} lignes',
  },
  spreadsheet_too_many_columns: {
    en: 'A file can have {{columnCount}} columns at most',
    fr: 'Un fichier ne peut pas dépasser {{columnCount}} colonnes',
  },
  spreadsheet_unreadable: {
    en: 'This file cannot be read. Save it as CSV or XLSX, without a password',
    fr: 'Ce fichier est illisible. Enregistrez-le en CSV ou XLSX, sans mot de passe',
  },
  spreadsheet_quote_unmatched: {
    en: 'Row {{row}} has a quotation mark that does not close its cell',
    fr: 'La ligne {{row}} contient un guillemet qui ne ferme pas sa cellule',
  },
  import_empty: {
    en: 'This file has no rows to import',
    fr: 'Ce fichier ne contient aucune ligne à importer',
  },
  import_row_refused: {
    en: 'Nothing was imported. Row {{row}}, {{cause}} (rows refused: {{rowCount}})',
    fr: 'Rien n’a été importé. Ligne {{row}}, {{cause}} (lignes refusées : {{rowCount}})',
  },
  import_person_column_missing: {
    en: 'No column of e-mail addresses or employee numbers was found',
    fr: 'Aucune colonne d’adresses e-mail ou de matricules n’a été trouvée',
  },
  import_date_column_missing: {
    en: 'No column of dates was found',
    fr: 'Aucune colonne de dates n’a été trouvée',
  },
  import_amount_column_missing: {
    en: 'No column of amounts was found',
    fr: 'Aucune colonne de montants n’a été trouvée',
  },
  import_merchant_column_missing: {
    en: 'No column of merchants or descriptions was found',
    fr: 'Aucune colonne de commerçants ou de libellés n’a été trouvée',
  },
  import_rate_column_missing: {
    en: 'No rates were found. Use a column for each currency, such as USD, or the columns Currency and Rate',
    fr: 'Aucun taux n’a été trouvé. Utilisez une colonne par devise, comme USD, ou les colonnes Devise et Taux',
  },
  import_sheet_ambiguous: {
    en: 'Which sheet should be imported: {{names}}?',
    fr: 'Quelle feuille faut-il importer : {{names}} ?',
  },
  import_date_order_ambiguous: {
    en: 'Does the day or the month come first in the date “{{value}}” (row {{row}})?',
    fr: 'La date « {{value}} » (ligne {{row}}) commence-t-elle par le jour ou par le mois ?',
  },
  import_decimal_separator_ambiguous: {
    en: '“{{value}}” (row {{row}}) can be read two ways. Is the decimal separator a point or a comma?',
    fr: '« {{value}} » (ligne {{row}}) peut se lire de deux façons. Le séparateur décimal est-il le point ou la virgule ?',
  },
  import_spending_sign_ambiguous: {
    en: 'The sign of the amounts is ambiguous. Is spending negative or positive in this file?',
    fr: 'Le signe des montants est ambigu. Les dépenses sont-elles négatives ou positives dans ce fichier ?',
  },
  import_card_required: {
    en: 'Which card is this statement for?',
    fr: 'À quelle carte correspond ce relevé ?',
  },
  import_benefit_kind_required: {
    en: 'Which kind of benefit are these balances for?',
    fr: 'À quel type d’avantage correspondent ces soldes ?',
  },
  import_extra_cells: {
    en: 'This row has more cells than the header. Put quotation marks around a value that holds the separator',
    fr: 'Cette ligne a plus de cellules que l’en-tête. Mettez entre guillemets toute valeur contenant le séparateur',
  },
  import_formula_error: {
    en: 'This cell holds a formula error',
    fr: 'Cette cellule contient une erreur de formule',
  },
  import_date_invalid: { en: 'Use a date such as 2026-12-31', fr: 'Utilisez une date telle que 31/12/2026' },
  import_date_in_future: { en: 'This date is in the future', fr: 'Cette date est dans le futur' },
  import_amount_negative: { en: 'This amount cannot be negative', fr: 'Ce montant ne peut pas être négatif' },
  import_currency_mismatch: {
    en: 'This amount is in {{currency}}, but the company’s currency is {{companyCurrency}}',
    fr: 'Ce montant est en {{currency}}, mais la devise de l’entreprise est {{companyCurrency}}',
  },
  import_duplicate_row: { en: 'This is already in row {{row}}', fr: 'Figure déjà à la ligne {{row}}' },
  import_email_required: {
    en: 'A new person needs an e-mail address',
    fr: 'Une nouvelle personne doit avoir une adresse e-mail',
  },
  import_email_column_missing: {
    en: 'A new person needs an e-mail address, and the file has no e-mail column',
    fr: 'Une nouvelle personne doit avoir une adresse e-mail, or le fichier n’a pas de colonne e-mail',
  },
  import_name_required: { en: 'A new person needs a name', fr: 'Une nouvelle personne doit avoir un nom' },
  import_number_of_other_person: {
    en: 'This employee number belongs to {{name}}',
    fr: 'Ce matricule est celui de {{name}}',
  },
  import_role_unknown: { en: 'Use Employee, Manager or HR', fr: 'Utilisez Salarié, Manager ou RH' },
  import_person_unknown: {
    en: 'Nobody has this address, employee number or name',
    fr: 'Personne n’a cette adresse, ce matricule ou ce nom',
  },
  import_person_ambiguous: {
    en: 'Several people match. Use an e-mail address',
    fr: 'Plusieurs personnes correspondent. Utilisez une adresse e-mail',
  },
  import_person_mismatch: {
    en: 'The employee number and the address belong to two different people',
    fr: 'Le matricule et l’adresse désignent deux personnes différentes',
  },
  import_benefit_kind_unknown: {
    en: 'Use Meal vouchers, Gift vouchers, Bonus, Subsidy, Agreement or Partner deal',
    fr: 'Utilisez Titres-restaurant, Chèques cadeaux, Prime, Subvention, Accord ou Offre partenaire',
  },
  import_direction_unknown: { en: 'Use Debit or Credit', fr: 'Utilisez Débit ou Crédit' },
  import_card_invalid: {
    en: 'Use a card number that ends in four digits',
    fr: 'Utilisez un numéro de carte se terminant par quatre chiffres',
  },
  import_card_unknown: {
    en: 'No card ends in {{last4}}. Add it under Cards first',
    fr: 'Aucune carte ne se termine par {{last4}}. Ajoutez-la d’abord dans Cartes',
  },
  import_card_ambiguous: {
    en: 'Several cards end in {{last4}}. Choose the card',
    fr: 'Plusieurs cartes se terminent par {{last4}}. Choisissez la carte',
  },
} satisfies ErrorCatalog;

export const importCellError: Translations = {
  en: '{{column}} “{{value}}”: {{message}}',
  fr: '{{column}} « {{value}} » : {{message}}',
};

export const importSkipReasons = {
  excluded: { en: 'Left out by you', fr: 'Écartée par vous' },
  summary: { en: 'A total, a balance or a repeated header', fr: 'Total, solde ou en-tête répété' },
  pending: { en: 'Not booked by the bank yet', fr: 'Pas encore comptabilisée par la banque' },
  cancelled: { en: 'Declined or cancelled', fr: 'Refusée ou annulée' },
  zeroAmount: { en: 'The amount is zero', fr: 'Le montant est nul' },
  noValue: { en: 'No value to import', fr: 'Aucune valeur à importer' },
  inactivePerson: { en: 'Has left the company', fr: 'A quitté l’entreprise' },
} satisfies Record<string, Translations>;
export type ImportSkipReason = keyof typeof importSkipReasons;

/** Comma-separated column names. */
export const importTemplateHeaders: Record<ImportKind, Translations> = {
  people: {
    en: 'Employee number,Full name,E-mail,Role,Department,Manager,Phone,Monthly net salary',
    fr: 'Matricule,Nom complet,E-mail,Rôle,Service,Manager,Téléphone,Salaire net mensuel',
  },
  benefits: {
    en: 'E-mail,Kind,Title,Balance,Valid until',
    fr: 'E-mail,Type,Intitulé,Solde,Valable jusqu’au',
  },
  'card-transactions': { en: 'Date,Merchant,Debit,Credit,Card', fr: 'Date,Commerçant,Débit,Crédit,Carte' },
  rates: { en: 'Date,Currency,Units per euro', fr: 'Date,Devise,Unités par euro' },
};
