import type { AuditAction, AuditDetails, AuditValue } from '../rules/audit';
import { fieldCatalog, formatFieldValue, type FormatOptions, getFieldLabel } from './fieldLabels';
import { formatMessage, type Translations } from './format';

export const titleByAuditAction: Record<AuditAction, Translations> = {
  role_changed: { en: 'Role changed', fr: 'Rôle modifié' },
  manager_changed: { en: 'Manager changed', fr: 'Manager modifié' },
  contact_changed: { en: 'Contact details changed', fr: 'Coordonnées modifiées' },
  salary_changed: { en: 'Salary changed', fr: 'Salaire modifié' },
  bank_details_changed: { en: 'Bank details changed', fr: 'Coordonnées bancaires modifiées' },
  user_deactivated: { en: 'Departure recorded', fr: 'Départ enregistré' },
  user_reactivated: { en: 'Account reactivated', fr: 'Compte réactivé' },
  user_erased: { en: 'Personal data erased', fr: 'Données personnelles effacées' },
  request_approved: { en: 'Request approved', fr: 'Demande approuvée' },
  request_rejected: { en: 'Request rejected', fr: 'Demande refusée' },
  request_paid: { en: 'Request paid', fr: 'Demande payée' },
  instalment_repaid: { en: 'Instalment repaid', fr: 'Échéance remboursée' },
  instalment_deferred: { en: 'Instalment deferred', fr: 'Échéance reportée' },
  payout_run_created: { en: 'Payout run created', fr: 'Lot de paiements créé' },
  payout_run_confirmed: { en: 'Payout run confirmed', fr: 'Lot de paiements confirmé' },
  payout_run_cancelled: { en: 'Payout run cancelled', fr: 'Lot de paiements annulé' },
  payout_run_declared_unexecuted: {
    en: 'Payout run declared not executed',
    fr: 'Lot de paiements déclaré non exécuté',
  },
  bank_file_downloaded: { en: 'Bank file downloaded', fr: 'Fichier bancaire téléchargé' },
  card_issued: { en: 'Card issued', fr: 'Carte attribuée' },
  card_changed: { en: 'Card changed', fr: 'Carte modifiée' },
  card_topped_up: { en: 'Card topped up', fr: 'Carte rechargée' },
  card_frozen: { en: 'Card freeze requested', fr: 'Blocage de carte demandé' },
  card_unfrozen: { en: 'Card unfreeze requested', fr: 'Déblocage de carte demandé' },
  benefit_granted: { en: 'Benefit granted', fr: 'Avantage attribué' },
  benefit_changed: { en: 'Benefit changed', fr: 'Avantage modifié' },
  benefit_withdrawn: { en: 'Benefit withdrawn', fr: 'Avantage retiré' },
  content_restored: { en: 'Reported content kept', fr: 'Contenu signalé conservé' },
  content_removed: { en: 'Content removed', fr: 'Contenu supprimé' },
  group_closed: { en: 'Group closed', fr: 'Groupe fermé' },
  settings_changed: { en: 'Company settings changed', fr: 'Paramètres de l’entreprise modifiés' },
  rates_changed: { en: 'Exchange rates changed', fr: 'Taux de change modifiés' },
  import_applied: { en: 'File imported', fr: 'Fichier importé' },
};

const unsetLabel: Translations = { en: 'Not set', fr: 'Non renseigné' };
const lineTemplate: Translations = { en: '{{label}}: {{value}}', fr: '{{label}}\u00a0: {{value}}' };

/** Returns one line for each detail that has a label, which leaves out ids, and one for the change. */
export function formatAuditDetails(details: AuditDetails, options: FormatOptions): string[] {
  const { language } = options;

  function formatLine(field: string, values: AuditValue[]): string {
    const texts = values.map((value) =>
      value === null || value === '' ? unsetLabel[language] : formatFieldValue(field, value, options),
    );
    return formatMessage(lineTemplate, language, {
      label: getFieldLabel(field, language),
      value: texts.join(' → '),
    });
  }

  const { field: changedField, from = null, to = null, ...otherDetails } = details;
  const lines = Object.entries(otherDetails)
    .filter(([field, value]) => field in fieldCatalog && field !== changedField && value !== null)
    .map(([field, value]) => formatLine(field, [value]));
  return typeof changedField === 'string' ? [...lines, formatLine(changedField, [from, to])] : lines;
}
