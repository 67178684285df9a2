import type { Violation } from '../messages/errors';

function countCodePoints(text: string): number {
  return [...text].length;
}

export function validateLength(text: string, maxLength: number): Violation | null {
  return countCodePoints(text.trim()) > maxLength ? { code: 'text_too_long', params: { maxLength } } : null;
}

export function validateRequiredText(text: string, maxLength: number): Violation | null {
  return text.trim() === '' ? { code: 'value_required' } : validateLength(text, maxLength);
}

// Letters that Unicode normalization does not decompose.
const asciiByLetter: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};

/** Lower-cases `text` and removes its accents, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđı’]/g, (letter) => asciiByLetter[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

export function normalizeEmail(email: string): string {
  return email.trim().normalize('NFC').toLowerCase();
}

const emailPattern = /^[^\s@<>(),;:"\\[\]]{1,64}@[^\s@<>(),;:"\\[\].]+(\.[^\s@<>(),;:"\\[\].]+)+$/;
const maxEmailLength = 254;

export function validateEmail(email: string): Violation | null {
  const address = normalizeEmail(email);
  return address.length <= maxEmailLength && emailPattern.test(address) ? null : { code: 'email_invalid' };
}

export function getEmailDomain(email: string): string {
  return email.slice(email.lastIndexOf('@') + 1);
}
