import { limits } from '@parvis/core/rules/limits';
import { type Role, validatePhone } from '@parvis/core/rules/people';
import { validateLength } from '@parvis/core/rules/text';
import { extractEmail, findKeyword, isNumberCell } from './cells';
import type { ColumnRules } from './columnMatching';
import { type Identity, identityColumnRules, managerKeywords, readIdentity } from './identity';
import type { FileFormat } from './parseFile';

/** `manager` is an address, an employee number or a name. */
export type PersonRecord = Identity & {
  row: number;
  role?: Role;
  department?: string;
  manager?: string;
  phone?: string;
  salaryCents?: number;
};

const patternByRole: Record<Role, RegExp> = {
  employee: /^(employee|staff|employe( e)?|salarie( ?e)?|collaborat(eur|rice)|mitarbeiter( ?in)?)$/,
  manager: /^(manager|line manager|managerin|responsable|fuhrungskraft|vorgesetzter?)$/,
  hr: /^(hr|hr manager|human resources|rh|responsable rh|ressources humaines)$/,
};

const columnRules: ColumnRules = {
  ...identityColumnRules,
  manager: {
    names: `manager email, manager s email, line manager email, supervisor email, email manager, email du manager,
      email responsable, email du responsable, email vorgesetzter, manager number, manager id, matricule manager,
      matricule du manager, matricule du responsable, manager, line manager, reports to, responsable`,
    keywords: managerKeywords,
    excludedKeywords: /^(is|est|ist) |phone|title|first name|last name|prenom/,
  },
  role: {
    // A column of job titles is often headed Role too.
    names: 'role, app role, user role, access, profile, profil, rolle',
    keywords: /\brol+e\b/,
    isValue: (cell) => findKeyword(patternByRole, cell) !== undefined,
    hasAmbiguousNames: true,
  },
  department: {
    names:
      'department, department name, dept, departement, service, abteilung, afdeling, team, equipe, org unit, unit, division, bereich',
    keywords: /departe?ment|abteilung/,
    excludedKeywords: /\b(id|code|number|head)\b/,
  },
  phone: {
    names:
      'mobile, mobile phone, portable, telephone portable, handy, mobil, phone, phone number, telephone, tel, telefon',
    keywords: /phone|telefo|mobil|\btel\b/,
    excludedKeywords: new RegExp(`${managerKeywords.source}|emergency|urgence|notfall`),
    isValue: (cell) => validatePhone(cell) === null,
  },
  salary: {
    names: `monthly net salary, net monthly salary, net salary, net pay, salaire net mensuel, salaire mensuel net,
      salaire net, net a payer, nettogehalt, netto, net, salary, salaire, gehalt`,
    keywords: /salary|salaire|remuneration|gehalt|lohn|net mensuel|monthly net/,
    excludedKeywords: /gross|brut|annu[ae]l|year|jahr|hour|horaire|cents/,
    isValue: isNumberCell,
  },
};

export const peopleFormat: FileFormat<PersonRecord> = {
  columnRules,
  findMissingColumn: ({ mapping }) =>
    'email' in mapping || 'employeeNumber' in mapping ? null : 'import_person_column_missing',
  listNumberColumns: () => ['salary'],
  readRecord(reader, row) {
    const manager = reader.readText(row, 'manager', (text) => validateLength(text, limits.noteLength));
    return {
      ...readIdentity(reader, row),
      row: row.row,
      role: reader.readKeyword(row, 'role', patternByRole, { code: 'import_role_unknown' }),
      department: reader.readText(row, 'department', (text) => validateLength(text, limits.nameLength)),
      manager: manager && extractEmail(manager),
      phone: reader.readText(row, 'phone', validatePhone),
      salaryCents: reader.readCompanyCents(row, 'salary'),
    };
  },
};
