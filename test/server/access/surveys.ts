import { createDraftSurvey, createOpenSurvey, createSurveyFields } from '../../support/surveys';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createDraftCase({ hr }: Team) {
  return { scope: 'privateRecord', caller: hr, params: { id: (await createDraftSurvey(hr)).id } };
}

async function createOpenCase({ hr }: Team) {
  const { id, questions } = await createOpenSurvey(hr);
  return { scope: 'sharedRecord', caller: hr, params: { id, questionId: questions[0].id } };
}

export const surveyCases: AccessCases = {
  'GET /surveys': async ({ hr }) => ({
    scope: 'privateList',
    caller: hr,
    query: { status: 'draft' },
    marker: (await createDraftSurvey(hr)).id,
  }),
  'POST /surveys': ({ hr }) => ({ scope: 'noRecord', caller: hr, body: createSurveyFields() }),
  'GET /surveys/:id': createDraftCase,
  'PATCH /surveys/:id': async (team) => ({ ...(await createDraftCase(team)), body: { title: 'Edited' } }),
  'DELETE /surveys/:id': createDraftCase,
  'POST /surveys/:id/open': createDraftCase,
  'POST /surveys/:id/close': createOpenCase,
  'POST /surveys/:id/answers': async (team) => {
    const { scope, params } = await createOpenCase(team);
    return {
      scope,
      params,
      caller: team.employee,
      body: { answers: [{ questionId: params.questionId, value: 4 }] },
    };
  },
  'GET /surveys/:id/results': createOpenCase,
  'GET /surveys/:id/questions/:questionId/answers': createOpenCase,
};
