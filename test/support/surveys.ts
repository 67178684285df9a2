import { millisecondsPerDay } from '@parvis/core/rules/dates';
import type { UserClient } from '../../dev/server/httpClient';

export const questionByKind = {
  single: { kind: 'single', label: 'Where do you work?', options: ['Office', 'Home'], required: true },
  multi: { kind: 'multi', label: 'How do you commute?', options: ['Bike', 'Train', 'Car'], required: true },
  scale: { kind: 'scale', label: 'How was your week?', required: true },
  text: { kind: 'text', label: 'What should change?', required: true },
};

export function getInstantInDays(dayCount: number) {
  return new Date(Date.now() + dayCount * millisecondsPerDay).toISOString();
}

export function createSurveyFields(overrides = {}) {
  return {
    title: 'Team pulse',
    opensAt: getInstantInDays(-1),
    closesAt: getInstantInDays(7),
    anonymous: true,
    questions: [questionByKind.scale],
    ...overrides,
  };
}

export function createDraftSurvey(hr: UserClient, overrides = {}) {
  return hr.call('POST /surveys', { body: createSurveyFields(overrides) });
}

export async function createOpenSurvey(hr: UserClient, overrides = {}) {
  const { id } = await createDraftSurvey(hr, overrides);
  return hr.call('POST /surveys/:id/open', { params: { id } });
}

/** `values` follows the order of the survey's questions. */
export function submitAnswers(user: UserClient, { id, questions }, values: unknown[]) {
  const answers = values.map((value, index) => ({ questionId: questions[index].id, value }));
  return user.call('POST /surveys/:id/answers', { params: { id }, body: { answers } });
}

export function closeSurvey(hr: UserClient, { id }) {
  return hr.call('POST /surveys/:id/close', { params: { id } });
}

export function getResults(hr: UserClient, { id }) {
  return hr.call('GET /surveys/:id/results', { params: { id } });
}

export async function listAnswers(hr: UserClient, { id, surveyId }) {
  const params = { id: surveyId, questionId: id };
  return (await hr.call('GET /surveys/:id/questions/:questionId/answers', { params })).items;
}
