import { friendlyFormatIBAN, isValidIBAN } from 'ibantools';
import type { Violation } from '../messages/errors';
import { limits } from './limits';
import { validateRequiredText } from './text';

/** The European Economic Area, inside which a SEPA transfer needs neither a BIC nor an address. */
const eeaCountryCodes = new Set(
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(' '),
);

export function normalizeIban(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function validateIban(text: string): Violation | null {
  return isValidIBAN(normalizeIban(text)) ? null : { code: 'bank_iban_invalid' };
}

export function validateHolderName(name: string): Violation | null {
  return validateRequiredText(name, limits.nameLength);
}

export function isEeaIban(iban: string): boolean {
  return eeaCountryCodes.has(iban.slice(0, 2));
}

/** Groups the characters by four, as on a bank statement. */
export function formatIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}

export function maskIban(iban: string): string {
  return `${iban.slice(0, 4)} •••• ${iban.slice(-4)}`;
}

/** A company in euros that has not entered its IBAN yet counts as able to: a run then asks for the IBAN. */
export function canSendTransfers(company: { currency: string; iban: string | null }): boolean {
  return company.currency === 'EUR' && (company.iban === null || isEeaIban(company.iban));
}
