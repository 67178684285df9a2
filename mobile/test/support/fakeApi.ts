import { defaultLimitsInEuroCents } from '@parvis/core/rules/limits';

export const profile = {
  id: 'user-1',
  companyId: 'company-1',
  name: 'Emma Laurent',
  email: 'emma@acme.example',
  photoUrl: null,
  role: 'employee',
  department: 'Sales',
  managerId: 'user-2',
  managerName: 'Max Keller',
  language: 'en',
  pushEnabled: true,
  emailEnabled: true,
  providers: {},
  company: {
    id: 'company-1',
    name: 'Acme',
    currency: 'EUR',
    timeZone: 'Europe/Paris',
    ...defaultLimitsInEuroCents,
  },
};

const emptyPage = { items: [], nextCursor: null };

const defaultResponses = {
  'GET /me': profile,
  'GET /home': {
    counts: { drafts: 0, inProgress: 0, toReview: 0, toPay: 0 },
    feed: emptyPage,
    upcomingEvents: [],
    openSurveys: [],
  },
  'GET /notifications/unread': { count: 0 },
};

/** `responses` maps `METHOD /path` to a body, or to a function of the request. Other paths get an empty page. */
export const fakeApi = { responses: {}, requests: [] };

export async function handleRequest(config) {
  const key = `${config.method.toUpperCase()} ${config.url}`;
  fakeApi.requests.push({ key, ...config });
  const response = { ...defaultResponses, ...fakeApi.responses }[key] ?? emptyPage;
  return {
    status: 200,
    headers: {},
    config,
    data: typeof response === 'function' ? await response(config) : response,
  };
}
