import type { companyEndpoints } from '@parvis/core/api/company';
import type { Routes } from '../../platform/http/routeTypes';
import { listReportingLines, listUnitMembers } from './chartPeople';
import {
  createCompanyPage,
  deleteCompanyPage,
  getCompanyPage,
  listCompanyPages,
  updateCompanyPage,
} from './pages';
import { listUnits } from './unitQueries';
import { createUnit, deleteUnit, updateUnit } from './units';

export const companyRoutes: Routes<typeof companyEndpoints> = {
  'GET /org-units': (context, { query }) => listUnits(context, query),
  'POST /org-units': (context, { body }) => createUnit(context, body),
  'PATCH /org-units/:id': (context, { params, body }) => updateUnit(context, params.id, body),
  'DELETE /org-units/:id': (context, { params }) => deleteUnit(context, params.id),
  'GET /org-units/:id/members': (context, { params, query }) => listUnitMembers(context, params.id, query),
  'GET /reporting-lines': (context, { query }) => listReportingLines(context, query),

  'GET /pages': (context, { query }) => listCompanyPages(context, query),
  'POST /pages': (context, { body }) => createCompanyPage(context, body),
  'GET /pages/:id': (context, { params }) => getCompanyPage(context, params.id),
  'PATCH /pages/:id': (context, { params, body }) => updateCompanyPage(context, params.id, body),
  'DELETE /pages/:id': (context, { params }) => deleteCompanyPage(context, params.id),
};
