import { z } from 'zod';
import { maxPageBodyLength, pageKinds } from '../rules/company';
import type { Endpoints } from './endpoint';
import { personSchema } from './people';
import {
  createPageSchema,
  createRequiredTextSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  searchSchema,
} from './schemas';

const unitFieldsSchema = z.object({
  name: nameSchema,
  parentId: idSchema.nullish(),
  headUserId: idSchema.nullish(),
});

const newUnitSchema = unitFieldsSchema.extend({ id: idSchema.optional() });
export type NewOrgUnit = z.output<typeof newUnitSchema>;

const unitChangesSchema = unitFieldsSchema.partial();
export type OrgUnitChanges = z.output<typeof unitChangesSchema>;

const unitSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: z.string(),
  parentId: idSchema.nullable(),
  parentName: z.string().nullable(),
  headUserId: idSchema.nullable().describe('Null while the head is deactivated'),
  head: personSchema.nullable(),
  childCount: z.int().describe('Stops at 100'),
  memberCount: z.int().describe('Stops at 100'),
});
export type OrgUnit = z.output<typeof unitSchema>;

const unitQuerySchema = pageQuerySchema.extend({
  parentId: idSchema.optional(),
  topLevel: z.stringbool().optional(),
  q: searchSchema,
});
export type OrgUnitQuery = z.output<typeof unitQuerySchema>;

const chartPersonSchema = personSchema.extend({
  department: z.string(),
  reportCount: z.int().describe('Direct reports; stops at 100'),
});
export type ChartPerson = z.output<typeof chartPersonSchema>;

const pageFieldsSchema = z.object({
  kind: z.enum(pageKinds),
  title: nameSchema,
  body: createRequiredTextSchema(maxPageBodyLength),
});

const newPageSchema = pageFieldsSchema.extend({ id: idSchema.optional() });
export type NewCompanyPage = z.output<typeof newPageSchema>;

const pageChangesSchema = pageFieldsSchema.partial();
export type CompanyPageChanges = z.output<typeof pageChangesSchema>;

const pageSummarySchema = z.object({
  id: idSchema,
  companyId: idSchema,
  kind: z.enum(pageKinds),
  title: z.string(),
  updatedAt: z.iso.datetime(),
});
export type CompanyPageSummary = z.output<typeof pageSummarySchema>;

const companyPageSchema = pageSummarySchema.extend({ body: z.string().describe('Markdown') });
export type CompanyPage = z.output<typeof companyPageSchema>;

export const companyEndpoints = {
  'GET /org-units': {
    summary: 'List units by name: all, the top level, or the children of `parentId`',
    access: 'member',
    query: unitQuerySchema,
    response: createPageSchema(unitSchema),
  },
  'POST /org-units': { summary: 'Add a unit', access: 'hr', body: newUnitSchema, response: unitSchema },
  'PATCH /org-units/:id': {
    summary: 'Rename or move a unit, or set its head',
    access: 'hr',
    body: unitChangesSchema,
    response: unitSchema,
  },
  'DELETE /org-units/:id': { summary: 'Delete a unit and move its children to its parent', access: 'hr' },
  'GET /org-units/:id/members': {
    summary: 'List the people whose department maps to a unit',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(chartPersonSchema),
  },
  'GET /reporting-lines': {
    summary: 'List the direct reports of `managerId`, or the people with no active manager',
    access: 'member',
    query: pageQuerySchema.extend({ managerId: idSchema.optional() }),
    response: createPageSchema(chartPersonSchema),
  },
  'GET /pages': {
    summary: 'List the strategy and organisation pages by title',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(pageSummarySchema),
  },
  'POST /pages': { summary: 'Add a page', access: 'hr', body: newPageSchema, response: companyPageSchema },
  'GET /pages/:id': { summary: 'Get a page', access: 'member', response: companyPageSchema },
  'PATCH /pages/:id': {
    summary: 'Change a page',
    access: 'hr',
    body: pageChangesSchema,
    response: companyPageSchema,
  },
  'DELETE /pages/:id': { summary: 'Delete a page', access: 'hr' },
} as const satisfies Endpoints;
