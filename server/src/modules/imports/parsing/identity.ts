import { limits } from '@parvis/core/rules/limits';
import { maxEmployeeNumberLength } from '@parvis/core/rules/people';
import { normalizeEmail, validateEmail, validateLength } from '@parvis/core/rules/text';
import type { SheetRow } from '../../../platform/spreadsheets/sheet';
import { extractEmail, isEmailCell } from './cells';
import { type ColumnRules, pickOnlyColumn } from './columnMatching';
import type { TableReader } from './TableReader';

/** `isNamePartial` is set when the row has only a first or a last name. */
export type Identity = { email?: string; employeeNumber?: string; name?: string; isNamePartial: boolean };

export const managerKeywords =
  /manager|supervisor|reports? to|responsable|superieur|hierarchi|vorgesetzt|fuhrungskraft|leidinggevende|\bn 1\b/;

export const identityColumnRules: ColumnRules = {
  email: {
    names: `work email, business email, company email, email professionnel, email pro, email, email address, mail,
      adresse email, adresse mail, courriel, adresse electronique, email adresse, user principal name`,
    keywords: /mail|courriel|correo/,
    excludedKeywords: new RegExp(`${managerKeywords.source}|perso|priv|home`),
    isValue: isEmailCell,
    pickByValues: pickOnlyColumn,
  },
  employeeNumber: {
    names: `employee number, employee no, employee id, matricule, personalnummer, personal nr, pers nr,
      mitarbeiternummer, personeelsnummer, id, number, numero, nummer`,
    keywords:
      /matricule|\b(employee|emp|staff|worker|personnel|payroll|mitarbeiter) ?(number|num|no|nr|id|code)\b|\b(numero|no|n|id|code) (d |de )?(salarie|employe|collaborateur)/,
    excludedKeywords: managerKeywords,
  },
  firstName: {
    names: 'first name, given name, forename, first, prenom, prenoms, vorname, voornaam',
    keywords: /first name|^prenom usuel/,
    excludedKeywords: new RegExp(`${managerKeywords.source}|last|contact`),
  },
  lastName: {
    names:
      'last name, surname, family name, last, nom d usage, nom de famille, nachname, familienname, achternaam',
    keywords: /last name|surname/,
    excludedKeywords: new RegExp(`${managerKeywords.source}|first|contact`),
  },
  name: {
    names: `full name, employee name, display name, staff name, nom complet, nom prenom, prenom nom, nom et prenom,
      prenom et nom, nom du salarie, vollstandiger name, vor und nachname, name vorname, name, nom, naam, employee, person,
      salarie, collaborateur, employe, beneficiaire, beneficiary, mitarbeiter`,
  },
};

export function readIdentity(reader: TableReader, row: SheetRow): Identity {
  const emailCell = reader.readText(row, 'email', (cell) => validateEmail(extractEmail(cell)));
  const employeeNumber = reader.readText(row, 'employeeNumber', (cell) =>
    validateLength(cell, maxEmployeeNumberLength),
  );
  const fullName = reader.readText(row, 'name');
  const nameParts = [reader.readText(row, 'firstName'), reader.readText(row, 'lastName')].filter(Boolean);
  const hasBothParts = nameParts.length === 2;
  const name = fullName && !hasBothParts ? fullName : nameParts.join(' ');
  const nameViolation = validateLength(name, limits.nameLength);
  if (nameViolation) reader.rejectCell(row, name === fullName ? 'name' : 'lastName', nameViolation);
  return {
    email: emailCell && normalizeEmail(extractEmail(emailCell)),
    employeeNumber,
    name: name || undefined,
    isNamePartial: !fullName && !hasBothParts,
  };
}
