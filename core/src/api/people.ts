import { z } from 'zod';
import { languages } from '../rules/language';
import { limits } from '../rules/limits';
import { maxEmployeeNumberLength, roles, staffFilters, validatePhone } from '../rules/people';
import type { Endpoints } from './endpoint';
import { imageQuerySchema } from './files';
import {
  applyRule,
  centsSchema,
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  searchSchema,
} from './schemas';
import { companySchema } from './settings';

/** How one record refers to a user. */
export const personSchema = z.object({ id: idSchema, name: z.string(), photoUrl: z.string().nullable() });
export type Person = z.output<typeof personSchema>;

const userSchema = personSchema.extend({
  companyId: idSchema,
  email: z.string(),
  role: z.enum(roles),
  department: z.string(),
  managerId: idSchema.nullable(),
  managerName: z.string().nullable(),
});
export type User = z.output<typeof userSchema>;

const privateFieldsSchema = z.object({
  phone: z.string().nullable(),
  monthlyNetSalaryCents: z.int().nullable(),
  active: z.boolean(),
  employeeNumber: z.string().nullable(),
  invitedAt: z.iso.datetime().nullable(),
  joined: z.boolean().describe('Whether the person has ever signed in'),
});

const staffMemberSchema = userSchema.extend(privateFieldsSchema.shape);
export type StaffMember = z.output<typeof staffMemberSchema>;

const staffQuerySchema = pageQuerySchema.extend({
  q: searchSchema,
  filter: z.enum(staffFilters).default('active'),
  managerId: idSchema.optional(),
});
export type StaffQuery = z.output<typeof staffQuerySchema>;

const userDetailSchema = userSchema
  .extend(privateFieldsSchema.partial().shape)
  .describe('The optional fields are present for the user themselves and for HR');
export type UserDetail = z.output<typeof userDetailSchema>;

const preferencesSchema = z.object({
  language: z.enum(languages),
  pushEnabled: z.boolean(),
  emailEnabled: z.boolean(),
});

export const profileSchema = userSchema.extend({
  ...preferencesSchema.shape,
  company: companySchema,
  providers: z.object({ cardIssuer: z.boolean(), paymentProvider: z.boolean(), smsSender: z.boolean() }),
});
export type Profile = z.output<typeof profileSchema>;

const profileChangesSchema = preferencesSchema.extend({ photoId: idSchema.nullable() }).partial();
export type ProfileChanges = z.output<typeof profileChangesSchema>;

const userChangesSchema = z
  .object({
    name: nameSchema,
    email: emailSchema,
    role: z.enum(roles),
    department: createTextSchema(limits.nameLength),
    managerId: idSchema.nullable(),
    employeeNumber: createRequiredTextSchema(maxEmployeeNumberLength).nullable(),
    phone: z.string().trim().superRefine(applyRule(validatePhone)).nullable(),
    monthlyNetSalaryCents: centsSchema.nullable(),
  })
  .partial();
export type UserChanges = z.output<typeof userChangesSchema>;

const newUserSchema = userChangesSchema.extend({
  id: idSchema.optional(),
  name: nameSchema,
  email: emailSchema,
});
export type NewUser = z.output<typeof newUserSchema>;

export const peopleEndpoints = {
  'GET /me': {
    summary: 'Get the caller’s profile, company and providers',
    access: 'member',
    response: profileSchema,
  },
  'PATCH /me': {
    summary: 'Change the caller’s photo or preferences',
    access: 'member',
    body: profileChangesSchema,
    response: profileSchema,
  },
  'GET /users': {
    summary: 'Search the directory, ignoring case and accents',
    access: 'member',
    query: pageQuerySchema.extend({ q: searchSchema }),
    response: createPageSchema(userSchema),
  },
  'POST /users': { summary: 'Add a person', access: 'hr', body: newUserSchema, response: userDetailSchema },
  'GET /users/:id': { summary: 'Get a person', access: 'member', response: userDetailSchema },
  'PATCH /users/:id': {
    summary: 'Change a person',
    access: 'hr',
    body: userChangesSchema,
    response: userDetailSchema,
  },
  'GET /users/:id/photo': {
    summary: 'Download a person’s photo',
    access: 'member',
    query: imageQuerySchema,
    response: 'file',
  },
  'POST /users/:id/invite': { summary: 'Invite a person by e-mail', access: 'hr' },
  'GET /staff': {
    summary: 'List people with their private fields',
    access: 'hr',
    query: staffQuerySchema,
    response: createPageSchema(staffMemberSchema),
  },
  'GET /staff/:id': {
    summary: 'Get a person with their private fields',
    access: 'hr',
    response: staffMemberSchema,
  },
  'GET /invitations/uninvited': {
    summary: 'Count, up to 100, the people who have neither been invited nor signed in',
    access: 'hr',
    response: z.object({ count: z.int() }),
  },
  'POST /invitations': {
    summary: 'Invite everyone who has neither been invited nor signed in',
    access: 'hr',
    response: z.object({ count: z.int() }),
  },
} as const satisfies Endpoints;
